// Liang-Barsky clipping of a line to a box.
import { interpolatePosition } from '../geometry/segment';
import type { BoundingBox, Position } from '../schemas/geometry';

/** The part of a segment inside `box`, or null. */
function clipSegment(start: Position, end: Position, box: BoundingBox): [Position, Position] | null {
  let entryRatio = 0;
  let exitRatio = 1;
  for (let axis = 0; axis < 2; axis++) {
    if (Math.max(start[axis], end[axis]) < box[axis] || Math.min(start[axis], end[axis]) > box[axis + 2]) return null;
    const delta = end[axis] - start[axis];
    if (delta === 0) continue;
    const lowRatio = (box[axis] - start[axis]) / delta;
    const highRatio = (box[axis + 2] - start[axis]) / delta;
    entryRatio = Math.max(entryRatio, Math.min(lowRatio, highRatio));
    exitRatio = Math.min(exitRatio, Math.max(lowRatio, highRatio));
  }
  if (entryRatio >= exitRatio) return null;
  return [
    entryRatio === 0 ? start : interpolatePosition(start, end, entryRatio),
    exitRatio === 1 ? end : interpolatePosition(start, end, exitRatio),
  ];
}

/** The stretches of a line inside `box`. */
export function clipLine(coordinates: readonly Position[], box: BoundingBox): Position[][] {
  const stretches: Position[][] = [];
  for (let index = 1; index < coordinates.length; index++) {
    const segment = clipSegment(coordinates[index - 1], coordinates[index], box);
    if (!segment) continue;
    const lastStretch = stretches.at(-1);
    if (lastStretch?.at(-1) === segment[0]) lastStretch.push(segment[1]);
    else stretches.push(segment);
  }
  return stretches;
}
