import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { useCountdown } from '../../hooks/account/useCountdown';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface ResendCodeButtonProps {
  resendTimeMs: number;
  isLoading: boolean;
  onPress(): void;
}

/** A countdown until `resendTimeMs`, then the button. */
export function ResendCodeButton({ resendTimeMs, ...buttonProps }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingS = useCountdown(resendTimeMs);
  return remainingS > 0 ? (
    <AppText isMuted isCentered style={{ paddingVertical: SPACING.md }}>
      {t('account.code.resendIn', { seconds: remainingS })}
    </AppText>
  ) : (
    <Button variant="tinted" size="regular" label={t('account.code.resend')} {...buttonProps} />
  );
}
