import { getPositionAlong, type MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import { mergeIntervals, type Interval } from '../matching/interval';
import { createIgnStructure } from '../matching/mergedStructure';
import { MAX_RUN_GAP_M } from './routeTeSections';

/** A stretch of the route to which a prescription applies. */
export interface PrescriptionStretch extends Interval {
  roadName: string | null;
}

/** A prescription's limits bind the sections that the route follows and the structures that it passes. */
export function listPrescriptionStretches(
  { teSections, structures }: Pick<RouteCheck, 'teSections' | 'structures'>,
  prescriptionId: string,
): PrescriptionStretch[] {
  const stretches = [...teSections.filter(({ relation }) => relation === 'followed'), ...structures]
    .filter(({ prescriptionIds }) => prescriptionIds?.includes(prescriptionId))
    .map(({ distanceAlongM, exitDistanceAlongM, roadName }) => ({
      startM: distanceAlongM,
      endM: exitDistanceAlongM,
      roadName,
    }));
  return mergeIntervals(stretches, MAX_RUN_GAP_M);
}

/** The limits of a prescription as a structure, which exists only in a route check and not in the database. */
export function createPrescriptionStructure(
  { id, authority, maxHeightM, maxWidthM }: Prescription,
  { startM, roadName }: PrescriptionStretch,
  line: MeasuredLine,
  sourceUpdatedAt: string | null,
): Structure {
  const limits = { maxHeightM, maxWidthM, maxLengthM: null, maxWeightT: null, maxAxleLoadT: null };
  const structure = createIgnStructure(
    'ignTe',
    { id: `prescription:${id}`, limits, sourceUpdatedAt },
    { type: 'other', subtype: 'prescription', name: authority, roadName, prescriptionIds: [id] },
    getPositionAlong(line, startM),
  );
  return { ...structure, source: 'public', measurements: [], updatedAt: new Date().toISOString() };
}
