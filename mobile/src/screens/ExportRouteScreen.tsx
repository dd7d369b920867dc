import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteUnavailable } from '../components/routes/RouteUnavailable';
import { ExportOptions } from '../components/store/ExportOptions';
import { ProFeaturesCard } from '../components/store/ProFeaturesCard';
import { Button } from '../components/ui/Button';
import { LoadingState } from '../components/ui/LoadingState';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { useProAccess } from '../hooks/account/useProAccess';
import { useOpenRoute } from '../hooks/useOpenRoute';
import type { ScreenProps } from '../navigators/screenParams';

export function ExportRouteScreen({ navigation, route }: ScreenProps<'ExportRoute'>): ReactElement {
  const { t } = useTranslation();
  const { entitlement, productsQuery, isFree } = useProAccess();
  const { status, openRoute } = useOpenRoute(route.params.routeId);
  const canExport = Boolean(entitlement) || isFree;

  function renderContent(): ReactElement {
    if (status !== 'ready') return <RouteUnavailable status={status} />;
    if (canExport) return <ExportOptions openRoute={openRoute} />;
    if (productsQuery.isPending) return <LoadingState />;
    return (
      <>
        <Notice tone="accent" icon="lock-closed" message={t('store.export.locked')} />
        <ProFeaturesCard />
      </>
    );
  }

  return (
    <Screen
      title={t('store.export.title')}
      footer={
        status === 'ready' &&
        !canExport &&
        !productsQuery.isPending && (
          <Button label={t('store.export.seeOffers')} onPress={() => navigation.navigate('Store')} />
        )
      }
      onBack={navigation.goBack}
    >
      {renderContent()}
    </Screen>
  );
}
