import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorCode } from '../../services/api/RequestError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorCode = getErrorCode(error);
  // Every query is fetched again on reconnection, so this state needs no button.
  if (!isOnline && errorCode === 'NETWORK_ERROR') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={errorCode === 'NETWORK_ERROR' ? 'cloud-offline' : 'alert-circle'}
      tone="neutral"
      title={t('common.loadFailed')}
      message={t(`errors.${errorCode}`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
