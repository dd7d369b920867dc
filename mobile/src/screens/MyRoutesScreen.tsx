import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RouteList } from '../components/routes/RouteList';
import { SyncNotices } from '../components/routes/SyncNotices';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { SegmentedTabs } from '../components/ui/SegmentedTabs';
import { SPACING } from '../constants/theme';
import { useRouteGroups } from '../hooks/useRouteGroups';
import { useRoutePull } from '../hooks/useRoutePull';
import { ROUTE_TABS, useRouteTab } from '../hooks/useRouteTab';
import { useAppNavigation } from '../navigators/screenParams';

const EMPTY_STATE_ICONS = { all: 'git-branch', draft: 'create', saved: 'bookmark', scheduled: 'calendar' } as const;

export function MyRoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groups = useRouteGroups();
  const pull = useRoutePull();
  const [selectedTab, selectTab] = useRouteTab(groups);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const tabs = ROUTE_TABS.map((value) => ({ value, label: t(`routes.tabs.${value}`), count: groups[value].length }));
  const emptyScope = tabs.some(({ count }) => count > 0) ? selectedTab : 'all';
  const newRouteAction = {
    icon: 'add' as const,
    label: t('routes.list.newRoute'),
    onPress: () => navigation.navigate('RouteEditor', {}),
  };

  async function refreshRoutes(): Promise<void> {
    setIsRefreshing(true);
    await pull.refetch();
    setIsRefreshing(false);
  }

  const emptyState = (
    <EmptyState
      icon={EMPTY_STATE_ICONS[emptyScope]}
      title={t(`routes.empty.${emptyScope}.title`)}
      message={t(`routes.empty.${emptyScope}.message`)}
      action={emptyScope === 'all' ? { ...newRouteAction, label: t('routes.list.createRoute') } : undefined}
    />
  );
  const archiveLink = (
    <Button
      variant="text"
      icon="archive"
      label={`${t('routes.archive.title')} · ${groups.archived.length}`}
      onPress={() => navigation.navigate('ArchivedRoutes')}
    />
  );
  const importButton = (
    <Button
      variant="tinted"
      size="regular"
      icon="qr-code"
      label={t('routes.list.importCode')}
      onPress={() => navigation.navigate('ImportRoute')}
    />
  );

  return (
    <Screen title={t('routes.list.title')} action={newRouteAction} footer={importButton} isScrollable={false}>
      <View style={styles.tabs}>
        <SegmentedTabs tabs={tabs} selectedValue={selectedTab} onSelect={selectTab} />
      </View>
      <RouteList
        key={selectedTab}
        data={groups[selectedTab]}
        refreshing={isRefreshing}
        onRefresh={refreshRoutes}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<SyncNotices pull={pull} />}
        ListEmptyComponent={emptyScope === 'all' && pull.isLoading ? <LoadingState /> : emptyState}
        ListFooterComponent={groups.archived.length > 0 ? archiveLink : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: 6 },
  list: { flexGrow: 1 },
});
