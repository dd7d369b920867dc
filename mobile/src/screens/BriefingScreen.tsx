import { createTrip } from '@gabarit/core/guidance/trip';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CheckStatus } from '../components/guidance/briefing/CheckStatus';
import { RecomputeNotice } from '../components/guidance/briefing/RecomputeNotice';
import { TripBriefing } from '../components/guidance/briefing/TripBriefing';
import { RouteUnavailable } from '../components/routes/RouteUnavailable';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorState } from '../components/ui/ErrorState';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import type { ScreenHeaderProps } from '../components/ui/ScreenHeader';
import { useOpenRoute } from '../hooks/useOpenRoute';
import type { ScreenProps } from '../navigators/screenParams';
import type { OpenRoute } from '../services/routes/openRoute';

function RouteBriefing({ openRoute, header }: { openRoute: OpenRoute; header: ScreenHeaderProps }): ReactElement {
  const { t } = useTranslation();
  const { route, check } = useStore(openRoute);
  const [previousCheck] = useState(check);
  const recheck = useQuery({
    queryKey: ['departureCheck', route.id],
    queryFn: ({ signal }) => openRoute.recheckRoute(signal).then(() => null),
    staleTime: 0,
    gcTime: 0,
    retry: false,
  });
  const trip = createTrip(route, check);

  if (trip) {
    return (
      <TripBriefing
        header={{ ...header, subtitle: route.name }}
        trip={trip}
        checkStatus={
          <>
            <CheckStatus recheck={recheck} previousCheck={previousCheck} check={trip.plan} />
            <RecomputeNotice route={route} check={trip.plan} />
          </>
        }
        isChecking={recheck.isFetching}
      />
    );
  }
  return (
    <Screen {...header} subtitle={route.name}>
      {recheck.isPending && <LoadingState />}
      {recheck.isError && <ErrorState error={recheck.error} onRetry={recheck.refetch} />}
      {recheck.isSuccess && (
        <EmptyState icon="create" title={t('guidance.briefing.notReady')} message={t('guidance.briefing.incomplete')} />
      )}
    </Screen>
  );
}

export function BriefingScreen({ route: { params }, navigation }: ScreenProps<'Briefing'>): ReactElement {
  const { t } = useTranslation();
  const { status, openRoute } = useOpenRoute(params.routeId);
  const header = { title: t('guidance.briefing.title'), onBack: navigation.goBack };
  if (status === 'ready') return <RouteBriefing openRoute={openRoute} header={header} />;
  return (
    <Screen {...header}>
      <RouteUnavailable status={status} />
    </Screen>
  );
}
