// Matching compares millions of short segments, so it works in a local plane instead of on the sphere.
import { METERS_PER_LATITUDE_DEGREE } from '@gabarit/core/geometry/distance';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';

/** A segment in meters east and north: its start, its unit direction and its length. */
export interface PlanarSegment {
  x: number;
  y: number;
  directionX: number;
  directionY: number;
  lengthM: number;
}

/** Two segments are comparable when they have the same `metersPerLongitudeDegree`. One of length 0 points east. */
export function toPlanarSegment(start: Position, end: Position, metersPerLongitudeDegree: number): PlanarSegment {
  const x = start[0] * metersPerLongitudeDegree;
  const y = start[1] * METERS_PER_LATITUDE_DEGREE;
  const deltaX = end[0] * metersPerLongitudeDegree - x;
  const deltaY = end[1] * METERS_PER_LATITUDE_DEGREE - y;
  const lengthM = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  if (lengthM === 0) return { x, y, directionX: 1, directionY: 0, lengthM };
  return { x, y, directionX: deltaX / lengthM, directionY: deltaY / lengthM, lengthM };
}

/** `segment` in the frame whose origin is the start of `axis`, with x along it and y to its left. */
export function toAxisFrame(segment: PlanarSegment, axis: PlanarSegment): PlanarSegment {
  const deltaX = segment.x - axis.x;
  const deltaY = segment.y - axis.y;
  return {
    x: deltaX * axis.directionX + deltaY * axis.directionY,
    y: deltaY * axis.directionX - deltaX * axis.directionY,
    directionX: segment.directionX * axis.directionX + segment.directionY * axis.directionY,
    directionY: segment.directionY * axis.directionX - segment.directionX * axis.directionY,
    lengthM: segment.lengthM,
  };
}

/** Whether the segment's own bounding box intersects `box`. */
export function segmentTouchesBox(start: Position, end: Position, box: BoundingBox): boolean {
  return (
    Math.max(start[0], end[0]) >= box[0] &&
    Math.max(start[1], end[1]) >= box[1] &&
    Math.min(start[0], end[0]) <= box[2] &&
    Math.min(start[1], end[1]) <= box[3]
  );
}
