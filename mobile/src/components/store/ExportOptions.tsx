import { hasCurrentGeometry } from '@gabarit/core/routes/routeGeometry';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import type { OpenRoute } from '../../services/routes/openRoute';
import { getCheckSummary, joinDetails } from '../conflicts/conflictWording';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { RetryNotice } from '../ui/RetryNotice';
import { SectionCard } from '../ui/SectionCard';
import { ExportCard } from './ExportCard';

/** Checks the route again, so that the files carry today's limits and reports. Offline, the stored check serves. */
export function ExportOptions({ openRoute }: { openRoute: OpenRoute }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { route, check } = useStore(openRoute);
  const geometry = hasCurrentGeometry(route) ? route.geometry : null;
  const recheck = useQuery({
    queryKey: ['exportCheck', route.id],
    queryFn: ({ signal }) => openRoute.recheckRoute(signal).then(() => null),
    enabled: geometry !== null,
    gcTime: 0,
  });

  if (!geometry) {
    return (
      <EmptyState icon="git-branch" title={t('store.export.notReady')} message={t('routes.actions.needsGeometry')} />
    );
  }

  const exportableRoute = check && { route, check, geometry };
  const recheckFailureText = check?.checkedAt
    ? t('store.export.storedCheck', { date: formatter.formatDateTime(check.checkedAt) })
    : t('store.export.missingCheck');

  return (
    <>
      <SectionCard
        icon="git-branch"
        tone="accent"
        title={route.name}
        subtitle={joinDetails([
          route.distanceM !== null && formatter.formatDistance(route.distanceM),
          route.convoy && formatter.formatConvoy(route.convoy),
        ])}
      >
        <Notice {...getCheckSummary(check, t)} />
        {recheck.isError && <RetryNotice message={recheckFailureText} onRetry={recheck.refetch} />}
      </SectionCard>
      <ExportCard format="pdf" exportableRoute={exportableRoute} />
      <ExportCard format="gpx" exportableRoute={exportableRoute} />
    </>
  );
}
