import { toLatLng } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import { MAX_VIA_COUNT } from '@gabarit/core/schemas/routePlan';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { showToast } from '../ui/Toast';
import { useRouteEditor } from './editorContext';

/** Returns a function that adds a point to the edited route, or says why it cannot. */
export function useAddPoint(): (position: Position) => void {
  const { t } = useTranslation();
  const editor = useRouteEditor();
  return (position) => {
    if (editor.addPoint(toLatLng(position))) void impactAsync(ImpactFeedbackStyle.Medium);
    else showToast(t('editor.points.viaLimit', { maxCount: MAX_VIA_COUNT }), 'warning');
  };
}
