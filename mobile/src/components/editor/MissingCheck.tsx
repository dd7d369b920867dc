import { hasStartAndEnd } from '@gabarit/core/routes/editPoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { usePlanningState, useRouteEditor, useRouteState } from './editorContext';
import { tabStyles } from './sheetLayout';

/** Stands in the Conflicts and Network tabs while the route has no check. */
export function MissingCheck(): ReactElement {
  const { t } = useTranslation();
  const { planner } = useRouteEditor();
  const isRoutable = useRouteState(({ route }) => hasStartAndEnd(route.points));
  const failure = usePlanningState((state) => state.failure);

  return (
    <ScrollView contentContainerStyle={tabStyles.content}>
      {!isRoutable && (
        <EmptyState icon="git-branch" title={t('conflicts.noRoute.title')} message={t('conflicts.noRoute.message')} />
      )}
      {isRoutable && !failure && <LoadingState />}
      {failure && (
        <EmptyState
          icon="help-circle"
          tone="neutral"
          title={t('common.notChecked')}
          message={t(`errors.${failure.code}`)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void planner.refreshRoute() }}
        />
      )}
    </ScrollView>
  );
}
