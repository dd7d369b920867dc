import { emailSchema } from '@gabarit/core/schemas/user';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { requestSignInCode, type Credentials } from '../../services/account/sessionActions';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RequestErrorNotice } from '../ui/RequestErrorNotice';
import { TextField } from '../ui/TextField';
import type { SentCode } from './CodeForm';
import { getEmailError, getPasswordError } from './fieldErrors';
import { PasswordField } from './PasswordField';

type SignInMethod = 'code' | 'password' | 'passwordReset';

interface CredentialsFormProps {
  /** The address of the account that is open on the phone. It cannot be edited. */
  fixedEmail?: string;
  /** Offers nothing but the reset. */
  isPasswordReset: boolean;
  onCodeSent(sentCode: SentCode): void;
  onSignIn(credentials: Credentials): Promise<void>;
}

export function CredentialsForm({
  fixedEmail,
  isPasswordReset,
  onCodeSent,
  onSignIn,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const passwordInput = useRef<TextInput>(null);
  const [emailText, setEmailText] = useState(fixedEmail ?? '');
  const [password, setPassword] = useState('');
  const [selectedMethod, setSelectedMethod] = useState<SignInMethod>(isPasswordReset ? 'passwordReset' : 'code');
  const [attemptedMethod, setAttemptedMethod] = useState<SignInMethod | null>(null);
  const emailError = getEmailError(emailText, t);
  const passwordError = getPasswordError(password, t);
  const isPasswordShown = selectedMethod === 'password';

  const submission = useMutation({
    async mutationFn(method: SignInMethod) {
      const email = emailSchema.parse(emailText);
      if (method === 'password') return onSignIn({ email, password });
      const resendTimeMs = await requestSignInCode(services, email);
      onCodeSent({ email, resendTimeMs, isPasswordReset: method === 'passwordReset' });
    },
  });

  function submitForm(method: SignInMethod): void {
    setAttemptedMethod(method);
    const isValid = !emailError && (method !== 'password' || !passwordError);
    if (isValid && !submission.isPending) submission.mutate(method);
  }

  function toggleMethod(): void {
    setSelectedMethod(isPasswordShown ? 'code' : 'password');
    setAttemptedMethod(null);
    submission.reset();
  }

  return (
    <Card>
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.example')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={isPasswordShown ? 'next' : 'send'}
        readOnly={fixedEmail !== undefined}
        value={emailText}
        error={attemptedMethod && emailError}
        onChangeText={setEmailText}
        onSubmitEditing={() => (isPasswordShown ? passwordInput.current?.focus() : submitForm(selectedMethod))}
      />
      {isPasswordShown && (
        <PasswordField
          ref={passwordInput}
          label={t('account.password.label')}
          returnKeyType="go"
          value={password}
          error={attemptedMethod === 'password' ? passwordError : null}
          onChangeText={setPassword}
          onSubmitEditing={() => submitForm('password')}
        />
      )}
      <RequestErrorNotice error={submission.error} />
      <Button
        label={t(isPasswordShown ? 'account.signIn.submit' : 'account.signIn.sendCode')}
        isLoading={submission.isPending}
        onPress={() => submitForm(selectedMethod)}
      />
      {!isPasswordReset && (
        <Button
          variant="tinted"
          size="regular"
          label={t(isPasswordShown ? 'account.signIn.useCode' : 'account.signIn.usePassword')}
          disabled={submission.isPending}
          onPress={toggleMethod}
        />
      )}
      {isPasswordShown && (
        <Button
          variant="text"
          size="regular"
          label={t('account.password.forgotten')}
          onPress={() => submitForm('passwordReset')}
        />
      )}
    </Card>
  );
}
