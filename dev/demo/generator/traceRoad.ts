import { containsPosition } from '@gabarit/core/geometry/boundingBox';
import type { Position } from '@gabarit/core/schemas/geometry';
import { DEMO_BOUNDING_BOX } from '../demoLocations';
import { movePosition } from './curves';
import type { Random } from './random';
import type { SegmentGrid, SegmentPoint } from './SegmentGrid';

export interface TraceStyle {
  stepM: number;
  maxLengthM: number;
  /** The trace stops when another way is this close on either side. At least `stepM`. */
  sideClearanceM: number;
  /** The largest random change of curvature in one step. */
  bendDeg: number;
}

export interface Trace {
  /** Excludes the starting position. */
  positions: Position[];
  /** Where the trace ends on another road. Null for a dead end. */
  junction: SegmentPoint | null;
}

/** Exceeds 1, so that a road met at an angle is joined before it comes within the side clearance. */
const LOOKAHEAD_FACTOR = 1.5;
const CURVATURE_RETENTION = 0.6;
const DEVIATION_RETENTION = 0.9;

/** A smooth random walk that keeps to `initialBearingDeg` on average and never crosses a way of `grid`. */
export function traceRoad(
  grid: SegmentGrid,
  start: Position,
  initialBearingDeg: number,
  style: TraceStyle,
  random: Random,
): Trace {
  const positions: Position[] = [];
  let position = start;
  let curvatureDeg = 0;
  let deviationDeg = 0;
  while (positions.length * style.stepM < style.maxLengthM) {
    const bearingDeg = initialBearingDeg + deviationDeg;
    const lookahead = movePosition(position, bearingDeg, style.sideClearanceM * LOOKAHEAD_FACTOR);
    const junction = grid.findCrossing(position, lookahead);
    if (junction && !junction.segment.way.isIsolated) return { positions: [...positions, junction.position], junction };
    if (junction || !containsPosition(DEMO_BOUNDING_BOX, lookahead)) break;

    const left = movePosition(position, bearingDeg - 90, style.sideClearanceM);
    const right = movePosition(position, bearingDeg + 90, style.sideClearanceM);
    if (grid.findCrossing(left, right)) break;

    position = movePosition(position, bearingDeg, style.stepM);
    positions.push(position);
    curvatureDeg = curvatureDeg * CURVATURE_RETENTION + random.getNumber(-style.bendDeg, style.bendDeg);
    deviationDeg = deviationDeg * DEVIATION_RETENTION + curvatureDeg;
  }
  return { positions, junction: null };
}
