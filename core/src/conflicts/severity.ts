import type { Convoy } from '../schemas/convoy';
import { DIMENSIONS, SEVERITIES, type Margin, type Severity } from '../schemas/routeCheck';
import type { Limits, Structure, StructureSubtype } from '../schemas/structure';
import { computeMargin, LIMIT_FIELDS } from './margin';

/** A structure known only as a point governs every road within this distance. */
export const STRUCTURE_BUFFER_M = 25;

/** France signs a clearance only below this height (IISR, article 61). */
export const SIGNING_HEIGHT_M = 4.3;

/** Up to this convoy height, unknown clearances on motorways are neither penalized nor announced one by one. */
export const MOTORWAY_CLEARANCE_M = 4.5;

const OVERHEAD_SUBTYPES: (StructureSubtype | null)[] = ['heightLimit', 'heightBarrier', 'gantry', 'overheadLine'];

export type AssessableStructure = Limits &
  Pick<Structure, 'type' | 'subtype' | 'isBelowSigningHeight' | 'laneHeightsM'> &
  Partial<Pick<Structure, 'measurements'>>;

export interface Assessment {
  severity: Severity;
  margins: Margin[];
}

export function isOverheadStructure({ type, subtype }: Pick<Structure, 'type' | 'subtype'>): boolean {
  return type === 'underpass' || type === 'tunnel' || OVERHEAD_SUBTYPES.includes(subtype);
}

/** Sorts the worse severity first. */
export function compareSeverities(left: Severity, right: Severity): number {
  return SEVERITIES.indexOf(left) - SEVERITIES.indexOf(right);
}

/** The one severity rule, shared by the router, the conflict check and the phone. */
export function assessStructure(structure: AssessableStructure, convoy: Convoy | null): Assessment {
  const margins = convoy ? listMargins(structure, convoy) : [];
  const worstSeverity = margins[0]?.severity ?? 'none';
  const severity = worstSeverity === 'none' && hasUnknownClearance(structure) ? 'unknown' : worstSeverity;
  return { severity, margins };
}

/** Only public data makes a clearance known: a measurement never improves a severity. */
export function hasUnknownClearance(structure: AssessableStructure): boolean {
  const hasAllLaneHeights = structure.laneHeightsM !== undefined && !structure.laneHeightsM.includes(null);
  return isOverheadStructure(structure) && structure.maxHeightM === null && !hasAllLaneHeights;
}

function listMargins(structure: AssessableStructure, convoy: Convoy): Margin[] {
  const margins: Margin[] = [];
  for (const dimension of DIMENSIONS) {
    const limit = structure[LIMIT_FIELDS[dimension]];
    if (limit !== null) margins.push(computeMargin(dimension, limit, convoy));
  }
  if (structure.isBelowSigningHeight) margins.push(computeUpperBoundMargin(convoy));
  if (structure.laneHeightsM?.some((heightM) => heightM !== null)) {
    margins.push(computeLaneMargin(structure.laneHeightsM, convoy));
  }
  for (const { dimension, valueM, method } of structure.measurements ?? []) {
    margins.push({ ...computeMargin(dimension, valueM, convoy), measurementMethod: method });
  }
  return margins.sort(compareMargins);
}

function compareMargins(left: Margin, right: Margin): number {
  return (
    compareSeverities(left.severity, right.severity) ||
    DIMENSIONS.indexOf(left.dimension) - DIMENSIONS.indexOf(right.dimension) ||
    left.margin - right.margin
  );
}

function computeUpperBoundMargin(convoy: Convoy): Margin {
  const margin = computeMargin('height', SIGNING_HEIGHT_M, convoy);
  return { ...margin, severity: margin.margin <= 0 ? 'red' : 'amber', isUpperBound: true };
}

/** Red on the highest lane when every lane fails. Otherwise the lowest lane's margin, amber at worst. */
function computeLaneMargin(laneHeightsM: (number | null)[], convoy: Convoy): Margin {
  const signedHeightsM = laneHeightsM.filter((heightM) => heightM !== null);
  const failingLanes = laneHeightsM.flatMap((heightM, index) =>
    heightM !== null && computeMargin('height', heightM, convoy).severity === 'red' ? [index + 1] : [],
  );
  if (failingLanes.length === laneHeightsM.length) return computeMargin('height', Math.max(...signedHeightsM), convoy);
  const lowestLaneMargin = computeMargin('height', Math.min(...signedHeightsM), convoy);
  return failingLanes.length === 0 ? lowestLaneMargin : { ...lowestLaneMargin, severity: 'amber', failingLanes };
}
