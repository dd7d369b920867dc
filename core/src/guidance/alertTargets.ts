import { LIMIT_FIELDS } from '../conflicts/margin';
import { hasUnknownClearance, STRUCTURE_BUFFER_M } from '../conflicts/severity';
import { compareRouteOrder } from '../routes/routeOrder';
import type { AssessedStructure, Margin, RouteStructure } from '../schemas/routeCheck';

/** A roundabout or an interchange interrupts a road's limit for up to this distance. */
const MAX_LIMIT_GAP_M = 500;

/** A point that the driver is alerted to: the start of a structure, or an underpass or tunnel inside a height limit. */
export interface AlertTarget {
  key: string;
  structure: RouteStructure;
  distanceAlongM: number;
  exitDistanceAlongM: number;
  isInsideLimit: boolean;
}

export function isConflict({ severity }: Pick<RouteStructure, 'severity'>): boolean {
  return severity === 'red' || severity === 'amber';
}

/** Also true for a conflict in another dimension, whose severity would hide that the height is unknown. */
export function hasUnverifiedHeight(structure: AssessedStructure): boolean {
  const hasHeightConflict = structure.margins.some((margin) => margin.dimension === 'height' && isConflict(margin));
  return hasUnknownClearance(structure) && !hasHeightConflict;
}

/** Whether a target is a rule of its road, and no obstacle that the convoy is known to come near. */
function isRoadRule({ structure, isInsideLimit }: AlertTarget): boolean {
  if (isInsideLimit || structure.measurements.length > 0) return false;
  return structure.subtype === 'trafficOrder' || (structure.subtype === 'heightLimit' && !isConflict(structure));
}

/** Whether `target` is the limit of `previous` again. A physical conflict never is: it keeps its own alerts. */
export function resumesLimit(previous: AlertTarget, target: AlertTarget): boolean {
  return (
    isRoadRule(previous) &&
    isRoadRule(target) &&
    target.distanceAlongM - previous.exitDistanceAlongM <= MAX_LIMIT_GAP_M &&
    Object.values(LIMIT_FIELDS).every((field) => target.structure[field] === previous.structure[field])
  );
}

/** The worst red or amber limit of each dimension; for a structure that the convoy clears, its first limit. */
export function listDecisiveMargins({ severity, margins }: RouteStructure): Margin[] {
  if (severity === 'none') return margins.slice(0, 1);
  return margins.filter(
    (margin) => isConflict(margin) && margin === margins.find(({ dimension }) => dimension === margin.dimension),
  );
}

/** Keys each entry of a list in route order by its ID and the number of its pass. */
export function indexByPass<Entry extends { id: string }>(entries: Entry[]): Map<string, Entry> {
  const passCounts = new Map<string, number>();
  return new Map(
    entries.map((entry) => {
      const passNumber = (passCounts.get(entry.id) ?? 0) + 1;
      passCounts.set(entry.id, passNumber);
      return [`${entry.id}:${passNumber}`, entry];
    }),
  );
}

function listPassTargets(passKey: string, structure: RouteStructure): AlertTarget[] {
  const { distanceAlongM, exitDistanceAlongM } = structure;
  const overheadTargets = structure.overheadDistancesAlongM
    .filter((overheadM) => overheadM > distanceAlongM + STRUCTURE_BUFFER_M)
    .map((overheadM, index) => ({
      key: `${passKey}:${index}`,
      structure,
      distanceAlongM: overheadM,
      exitDistanceAlongM: overheadM,
      isInsideLimit: true,
    }));
  return [{ key: passKey, structure, distanceAlongM, exitDistanceAlongM, isInsideLimit: false }, ...overheadTargets];
}

/** In route order. */
export function listAlertTargets(structures: RouteStructure[]): AlertTarget[] {
  return [...indexByPass(structures)]
    .flatMap(([passKey, structure]) => listPassTargets(passKey, structure))
    .sort(compareRouteOrder);
}

/** The red targets, without those that only resume the limit of the one before. */
export function listDistinctRedTargets(targets: AlertTarget[]): AlertTarget[] {
  return targets
    .filter(({ structure }) => structure.severity === 'red')
    .filter((target, index, redTargets) => index === 0 || !resumesLimit(redTargets[index - 1], target));
}
