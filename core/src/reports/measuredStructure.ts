import { isOverheadStructure } from '../conflicts/severity';
import type { NewMeasurement } from '../schemas/measurement';
import type { Structure, StructureSubtype } from '../schemas/structure';

export type StructureCandidate = Pick<Structure, 'id' | 'type' | 'subtype' | 'source'>;

function hasHeight(measurements: NewMeasurement[]): boolean {
  return measurements.some(({ dimension }) => dimension === 'height');
}

function isMeasurable(structure: StructureCandidate, measurements: NewMeasurement[]): boolean {
  if (structure.source === 'community' || isOverheadStructure(structure)) return true;
  return !hasHeight(measurements) && (structure.type === 'bridge' || structure.subtype === 'narrowing');
}

/**
 * The only one of `nearbyStructures` that the measurements can describe. With several, a guess could put the limit on
 * the wrong road, whereas a new community structure warns every road around it.
 */
export function selectMeasuredStructure(
  nearbyStructures: StructureCandidate[],
  measurements: NewMeasurement[],
): StructureCandidate | null {
  const candidates = nearbyStructures.filter((structure) => isMeasurable(structure, measurements));
  return candidates.length === 1 ? candidates[0] : null;
}

export function getCommunitySubtype(measurements: NewMeasurement[]): StructureSubtype {
  return hasHeight(measurements) ? 'heightLimit' : 'narrowing';
}
