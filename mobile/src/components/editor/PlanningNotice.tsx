import { hasCurrentGeometry } from '@gabarit/core/routes/routeGeometry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../ui/Notice';
import { usePlanningState, useRouteEditor, useRouteState } from './editorContext';

/** Says why the geometry is out of date, once computing it has failed. */
export function PlanningNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { planner } = useRouteEditor();
  const isOnline = useIsOnline();
  const failure = usePlanningState((state) => state.failure);
  const isGeometryCurrent = useRouteState(({ route }) => hasCurrentGeometry(route));

  if (!failure || isGeometryCurrent) return null;
  if (!isOnline) return <Notice tone="neutral" icon="cloud-offline" message={t('editor.offline')} />;
  const retryAction = { label: t('common.retry'), onPress: () => void planner.refreshRoute() };
  return (
    <Notice tone="error" message={t(`errors.${failure.code}`)} action={failure.pointId ? undefined : retryAction} />
  );
}
