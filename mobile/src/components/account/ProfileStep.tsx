import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useUser';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAccount, useServices } from '../../hooks/useServices';
import { signOut } from '../../services/account/sessionActions';
import { LanguageChoice } from '../settings/LanguageChoice';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { SectionCard } from '../ui/SectionCard';
import { AliasField } from './AliasField';
import { getAliasError } from './fieldErrors';

export function ProfileStep({ onContinue }: { onContinue(alias: string): void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const user = useUser();
  const showErrorToast = useErrorToast();
  const [alias, setAlias] = useState(user.alias);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const aliasError = getAliasError(alias, t);

  function submitForm(): void {
    setIsErrorShown(true);
    if (!aliasError) onContinue(alias);
  }

  return (
    <Screen
      title={t('account.onboarding.welcome')}
      subtitle={t('account.onboarding.step', { number: 1, total: 2 })}
      footer={<Button label={t('account.onboarding.continue')} onPress={submitForm} />}
    >
      <SectionCard icon="person" title={t('account.onboarding.profile')} subtitle={user.email}>
        <AliasField value={alias} error={isErrorShown ? aliasError : null} onChangeText={setAlias} />
      </SectionCard>
      <SectionCard
        icon="language"
        tone="accent"
        title={t('settings.language.title')}
        subtitle={t('settings.language.scope')}
      >
        <LanguageChoice />
      </SectionCard>
      <Button
        variant="text"
        size="regular"
        label={t('account.onboarding.changeAddress')}
        onPress={() => signOut(services, account).catch(showErrorToast)}
      />
    </Screen>
  );
}
