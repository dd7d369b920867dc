import type { Position } from '../schemas/geometry';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from './distance';

export interface SegmentProjection {
  /** 0 at the segment's start, 1 at its end. */
  ratio: number;
  /** The distance from the projected position to the segment. */
  offsetM: number;
}

/** Finds the nearest point of a segment, in a planar projection centered on `position`. */
export function projectOntoSegment(position: Position, start: Position, end: Position): SegmentProjection {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(position[1]);
  const startX = (start[0] - position[0]) * metersPerLongitudeDegree;
  const startY = (start[1] - position[1]) * METERS_PER_LATITUDE_DEGREE;
  const deltaX = (end[0] - start[0]) * metersPerLongitudeDegree;
  const deltaY = (end[1] - start[1]) * METERS_PER_LATITUDE_DEGREE;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const ratio =
    squaredLength === 0 ? 0 : Math.max(0, Math.min(1, -(startX * deltaX + startY * deltaY) / squaredLength));
  const nearestX = startX + ratio * deltaX;
  const nearestY = startY + ratio * deltaY;
  return { ratio, offsetM: Math.sqrt(nearestX * nearestX + nearestY * nearestY) };
}

export function interpolatePosition(start: Position, end: Position, ratio: number): Position {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}
