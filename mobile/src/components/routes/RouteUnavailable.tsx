import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

/** The content of a screen whose route is not open. */
export function RouteUnavailable({ status }: { status: 'loading' | 'missing' | 'unreadable' }): ReactElement {
  const { t } = useTranslation();
  if (status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="neutral"
      title={t('routes.unavailable.title')}
      message={t(`routes.unavailable.${status}`)}
    />
  );
}
