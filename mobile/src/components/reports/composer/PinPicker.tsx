import type { Position } from '@gabarit/core/schemas/geometry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyStructures } from '../../../hooks/map/useNearbyStructures';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAccount } from '../../../hooks/useServices';
import type { MapMarker } from '../../../platform/mapView';
import { NO_PADDING } from '../../map/camera';
import { buildStructureMarker } from '../../map/StructurePin';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { FullScreenModal } from '../FullScreenModal';
import { buildPinMarker, PIN_ZOOM } from './pinMarker';

const STRUCTURE_RADIUS_M = 1_000;
const MAX_STRUCTURE_COUNT = 30;

/** Keeps the map provider's logo clear of the controls. */
const MAP_PADDING = { ...NO_PADDING, bottom: 160 };

interface PinPickerProps {
  initialPosition: Position | null;
  onConfirm(position: Position): void;
  onClose(): void;
}

export function PinPicker({ initialPosition, onConfirm, onClose }: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { platform, mapPreferences } = useAccount();
  const [position, setPosition] = useState(initialPosition);
  const structures = useNearbyStructures(position, STRUCTURE_RADIUS_M).slice(0, MAX_STRUCTURE_COUNT);
  const markers: MapMarker[] = structures.map((structure) => ({
    ...buildStructureMarker(structure, t, formatter),
    onPress: () => setPosition(structure.location.coordinates),
  }));
  if (position) markers.push({ ...buildPinMarker(position, t), onDragEnd: setPosition });

  function confirmPosition(): void {
    if (position) onConfirm(position);
    onClose();
  }

  return (
    <FullScreenModal
      onClose={onClose}
      controls={
        <Column gap="sm">
          <Notice icon="hand-left" message={t('reports.position.hint')} />
          <Button
            icon="checkmark"
            label={t('reports.position.confirm')}
            disabled={!position}
            onPress={confirmPosition}
          />
        </Column>
      }
    >
      <platform.MapView
        initialCamera={initialPosition ? { center: initialPosition, zoom: PIN_ZOOM } : mapPreferences.getState().camera}
        lines={[]}
        markers={markers}
        padding={MAP_PADDING}
        onPress={setPosition}
        onLongPress={setPosition}
      />
    </FullScreenModal>
  );
}
