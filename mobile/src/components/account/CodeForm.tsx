import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeSchema } from '@gabarit/core/schemas/auth';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { requestSignInCode, type Credentials } from '../../services/account/sessionActions';
import { getErrorCode } from '../../services/api/RequestError';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RequestErrorNotice } from '../ui/RequestErrorNotice';
import { showToast } from '../ui/Toast';
import { CodeField } from './CodeField';
import { CodeHeading } from './CodeHeading';
import { getNewPasswordError } from './fieldErrors';
import { NewPasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';

export interface SentCode {
  email: string;
  resendTimeMs: number;
  isPasswordReset: boolean;
}

interface CodeFormProps {
  sentCode: SentCode;
  onSignIn(credentials: Credentials): Promise<void>;
}

export function CodeForm({ sentCode, onSignIn }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { email, isPasswordReset } = sentCode;
  const [code, setCode] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [resendTimeMs, setResendTimeMs] = useState(sentCode.resendTimeMs);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const isCodeComplete = signInCodeSchema.safeParse(code).success;
  const passwordError = isPasswordReset ? getNewPasswordError(newPassword, t) : null;

  const verification = useMutation({
    mutationFn: onSignIn,
    onError(error) {
      if (getErrorCode(error) === 'INVALID_CREDENTIALS') clearCode();
    },
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(services, email),
    onMutate: () => verification.reset(),
    onSuccess(nextResendTimeMs) {
      setResendTimeMs(nextResendTimeMs);
      clearCode();
      showToast(t('account.code.resent'));
    },
  });

  function clearCode(): void {
    setCode('');
    setAreErrorsShown(false);
  }

  function verifyCode(completeCode: string): void {
    if (verification.isPending) return;
    verification.mutate({ email, code: completeCode, newPassword: isPasswordReset ? newPassword : undefined });
  }

  function handleCodeChange(nextCode: string): void {
    setCode(nextCode);
    if (!isPasswordReset && nextCode !== code && nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode(nextCode);
  }

  function submitForm(): void {
    setAreErrorsShown(true);
    if (isCodeComplete && !passwordError) verifyCode(code);
  }

  return (
    <>
      <CodeHeading email={email} />
      <Card>
        <CodeField
          code={code}
          error={areErrorsShown && !isCodeComplete ? t('account.code.incomplete') : null}
          onChange={handleCodeChange}
        />
        {isPasswordReset && (
          <NewPasswordField
            value={newPassword}
            error={areErrorsShown ? passwordError : null}
            onChangeText={setNewPassword}
            onSubmitEditing={submitForm}
          />
        )}
        <RequestErrorNotice error={verification.error ?? resend.error} />
        <Button
          label={t(isPasswordReset ? 'account.password.save' : 'account.signIn.submit')}
          isLoading={verification.isPending}
          onPress={submitForm}
        />
        <ResendCodeButton
          key={resendTimeMs}
          resendTimeMs={resendTimeMs}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      </Card>
      <AppText variant="detail" isMuted isCentered>
        {t('account.code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </AppText>
    </>
  );
}
