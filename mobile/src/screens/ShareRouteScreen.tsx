import { hasCurrentGeometry } from '@gabarit/core/routes/routeGeometry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RouteCard } from '../components/routes/RouteCard';
import { RouteUnavailable } from '../components/routes/RouteUnavailable';
import { ShareCodeCard } from '../components/routes/ShareCodeCard';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useOpenRoute } from '../hooks/useOpenRoute';
import type { ScreenProps } from '../navigators/screenParams';
import type { OpenRoute } from '../services/routes/openRoute';
import { summarizeRoute } from '../services/routes/storedRoute';

function ShareContent({ openRoute }: { openRoute: OpenRoute }): ReactElement {
  const { t } = useTranslation();
  const { route, check, isDeleted } = useStore(openRoute);
  if (isDeleted) return <RouteUnavailable status="missing" />;

  // The importer's phone would route an out-of-date line itself, and could get another road.
  const isShareable = hasCurrentGeometry(route);
  return (
    <>
      {isShareable ? (
        <ShareCodeCard openRoute={openRoute} />
      ) : (
        <EmptyState icon="create" title={t('routes.share.notReady')} message={t('routes.actions.needsGeometry')} />
      )}
      <RouteCard route={summarizeRoute({ route, check })} />
    </>
  );
}

export function ShareRouteScreen({ navigation, route: { params } }: ScreenProps<'ShareRoute'>): ReactElement {
  const { t } = useTranslation();
  const { status, openRoute } = useOpenRoute(params.routeId);
  return (
    <Screen title={t('routes.share.title')} onBack={navigation.goBack}>
      {status === 'ready' ? <ShareContent openRoute={openRoute} /> : <RouteUnavailable status={status} />}
    </Screen>
  );
}
