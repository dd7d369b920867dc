import type { RouteHazard } from '@gabarit/core/routes/bypass';
import { MAX_AVOID_LOCATION_COUNT } from '@gabarit/core/schemas/routePlan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/Toast';
import { useRouteEditor, useRouteState } from '../editorContext';

/** Disabled offline, where it would only take away a geometry that can still be navigated. */
export function BypassButton({ hazard, style }: { hazard: RouteHazard; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const editor = useRouteEditor();
  const isOnline = useIsOnline();
  const isGeometryStale = useRouteState(({ route }) => route.isGeometryStale);

  async function findBypass(): Promise<void> {
    const outcome = await editor.findBypass(hazard);
    if (outcome === 'interrupted') return;
    const message = t(`conflicts.bypass.${outcome}`, { maxCount: MAX_AVOID_LOCATION_COUNT });
    if (outcome === 'foundWithConflict')
      showToast(message, 'error', { label: t('editor.undo'), onPress: () => editor.undoEdit() });
    else showToast(message, outcome === 'found' ? 'success' : 'warning');
  }

  return (
    <Button
      variant="tinted"
      size="regular"
      icon="git-branch-outline"
      label={t('conflicts.bypass.find')}
      disabled={!isOnline || isGeometryStale}
      style={style}
      onPress={() => void findBypass()}
    />
  );
}
