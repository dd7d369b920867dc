import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeading } from '../components/account/BrandHeading';
import { CodeForm, type SentCode } from '../components/account/CodeForm';
import { CredentialsForm } from '../components/account/CredentialsForm';
import { SignInLayout } from '../components/account/SignInLayout';
import { LanguageButton } from '../components/settings/LanguageButton';
import { AppText } from '../components/ui/AppText';
import { showToast } from '../components/ui/Toast';
import { SPACING } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';
import { STACK_OPTIONS } from '../navigators/stackOptions';
import { signIn, type Credentials } from '../services/account/sessionActions';

/** As a stack, the steps keep their text and follow the back button and gesture. */
const Steps = createStackNavigator<{ Credentials: undefined; Code: SentCode }>();

/** As `RenewSession` it opens over the app, for the same address, and closes on success. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn' | 'RenewSession'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isRenewal = route.name === 'RenewSession';
  const isPasswordReset = route.params?.isPasswordReset ?? false;
  const [isLanguageChosen, setIsLanguageChosen] = useState(isRenewal);

  async function handleSignIn(credentials: Credentials): Promise<void> {
    await signIn(services, credentials, isLanguageChosen);
    if (isRenewal && navigation.isFocused()) navigation.goBack();
    if (isPasswordReset) showToast(t('account.password.saved'));
  }

  function getExplanation(): string {
    if (isPasswordReset) return t('account.signIn.resetHint');
    return t(isRenewal ? 'account.signIn.renewalHint' : 'account.signIn.newAccountHint');
  }

  return (
    <Steps.Navigator screenOptions={STACK_OPTIONS}>
      <Steps.Screen name="Credentials">
        {(step) => (
          <SignInLayout
            action={<LanguageButton onSelect={() => setIsLanguageChosen(true)} />}
            onBack={isRenewal ? navigation.goBack : undefined}
          >
            <BrandHeading />
            <CredentialsForm
              fixedEmail={isRenewal ? services.session.getState().user?.email : undefined}
              isPasswordReset={isPasswordReset}
              onCodeSent={(sentCode) => step.navigation.navigate('Code', sentCode)}
              onSignIn={handleSignIn}
            />
            <AppText variant="detail" isMuted isCentered style={{ flexGrow: 1, paddingHorizontal: SPACING.lg }}>
              {getExplanation()}
            </AppText>
          </SignInLayout>
        )}
      </Steps.Screen>
      <Steps.Screen name="Code">
        {(step) => (
          <SignInLayout onBack={step.navigation.goBack}>
            <CodeForm sentCode={step.route.params} onSignIn={handleSignIn} />
          </SignInLayout>
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
