import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { AppText } from '../ui/AppText';
import { IconDisc } from '../ui/IconDisc';
import { Column } from '../ui/Stack';

/** The address has a line of its own, where a typing mistake is easy to see. */
export function CodeHeading({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Column gap="xs" style={{ alignItems: 'center' }}>
      {!isKeyboardVisible && <IconDisc icon="mail" tone="accent" size={72} />}
      <AppText variant="headline" role="heading" isCentered>
        {t('account.code.title')}
      </AppText>
      <AppText isMuted isCentered>
        {t('account.code.sentTo')}
      </AppText>
      <AppText variant="subtitle" isCentered>
        {email}
      </AppText>
    </Column>
  );
}
