import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../services/api/RequestError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const errorCode = getErrorCode(error);
  return (
    <EmptyState
      icon={errorCode === 'NETWORK_ERROR' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={t('common.loadFailed')}
      message={t(`errors.${errorCode}`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
