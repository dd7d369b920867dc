import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Says that one part of a screen failed to load. `ErrorState` replaces a whole screen. */
export function RetryNotice({ message, onRetry }: { message: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline"
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
