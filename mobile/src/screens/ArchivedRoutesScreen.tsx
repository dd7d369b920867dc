import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteList } from '../components/routes/RouteList';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { SPACING } from '../constants/theme';
import { useRouteGroups } from '../hooks/useRouteGroups';
import type { ScreenProps } from '../navigators/screenParams';

export function ArchivedRoutesScreen({ navigation }: ScreenProps<'ArchivedRoutes'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { archived } = useRouteGroups();

  return (
    <Screen title={t('routes.archive.title')} onBack={navigation.goBack} isScrollable={archived.length === 0}>
      {archived.length === 0 ? (
        <EmptyState icon="archive" title={t('routes.archive.emptyTitle')} message={t('routes.archive.explanation')} />
      ) : (
        <RouteList
          data={archived}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
          ListHeaderComponent={<Notice icon="archive" message={t('routes.archive.explanation')} />}
          ListHeaderComponentStyle={styles.header}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: 6 },
});
