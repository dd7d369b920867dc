import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import { selectMeasuredStructure } from '@gabarit/core/reports/measuredStructure';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { NewMeasurement } from '@gabarit/core/schemas/measurement';
import type { Structure } from '@gabarit/core/schemas/structure';
import { useState } from 'react';
import { useNearbyStructures } from '../../../hooks/map/useNearbyStructures';

const OFFER_RADIUS_M = 150;
const MAX_OFFERED_COUNT = 3;

export interface StructureChoice {
  structures: (Structure & { distanceM?: number })[];
  /** As `NewReport.structureId`: null once the user has declined a structure, and undefined while undecided. */
  structureId: string | null | undefined;
  selectStructure(structureId: string | null): void;
}

/** Until the user chooses, the selection is the structure to which the API would attach the measurements. */
export function useStructureChoice(
  initialStructure: Structure | undefined,
  initialId: StructureChoice['structureId'],
  position: Position | null,
  measurements: NewMeasurement[],
): StructureChoice {
  const [chosenId, selectStructure] = useState<StructureChoice['structureId']>(initialId);
  const nearbyStructures = useNearbyStructures(position, OFFER_RADIUS_M).filter(
    ({ id, subtype }) => id !== initialStructure?.id && subtype !== 'trafficOrder',
  );
  const structures = [...(initialStructure ? [initialStructure] : []), ...nearbyStructures].slice(0, MAX_OFFERED_COUNT);
  if (chosenId === null) return { structures, structureId: null, selectStructure };

  const candidates = nearbyStructures.filter(({ distanceM }) => distanceM <= STRUCTURE_BUFFER_M);
  const measuredId = measurements.length > 0 ? selectMeasuredStructure(candidates, measurements)?.id : undefined;
  const structureId = [chosenId, measuredId].find((id) => structures.some((structure) => structure.id === id));
  return { structures, structureId, selectStructure };
}
