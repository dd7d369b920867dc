import type { Margin } from '@gabarit/core/schemas/routeCheck';
import type { Theme } from '../../../constants/theme';

export const DRAWING_SIZE = { width: 220, height: 140 };
export const DRAWING_VIEW_BOX = `0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`;
export const LOAD_OPACITY = 0.45;

type DrawingPart = 'structure' | 'ground' | 'water' | 'vehicle' | 'glass' | 'tire' | 'mark';

/** The severities color the part of the convoy that exceeds, or nearly reaches, a limit. */
export function getDrawingColors({ colors, tones, map }: Theme): Record<DrawingPart | Margin['severity'], string> {
  return {
    structure: map.railway,
    ground: colors.mutedText,
    water: map.water,
    vehicle: map.route,
    glass: tones.brand.tint,
    tire: tones.neutral.solid,
    mark: colors.text,
    red: tones.error.solid,
    amber: tones.warning.solid,
    none: map.route,
  };
}
