import type { Position } from '@gabarit/core/schemas/geometry';
import type { TFunction } from 'i18next';
import type { MapMarker } from '../../../platform/mapView';
import { RoundPin } from '../../map/RoundPin';

export const PIN_ZOOM = 16;

export function buildPinMarker(position: Position, t: TFunction): MapMarker {
  return {
    id: 'pin',
    position,
    content: <RoundPin tone="warning" icon="megaphone" size={44} />,
    contentKey: 'pin',
    accessibilityLabel: t('reports.position.pin'),
    zIndex: 5,
  };
}
