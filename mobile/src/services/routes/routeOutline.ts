import { getBoundingBox, getBoundingBoxCenter } from '@gabarit/core/geometry/boundingBox';
import { RADIANS_PER_DEGREE } from '@gabarit/core/geometry/distance';
import type { Position } from '@gabarit/core/schemas/geometry';

export const OUTLINE_SIZE = 100;
const MAX_SEGMENT_COUNT = 24;

/** A route's rough shape as SVG `points`, north up, centered in a square of `OUTLINE_SIZE`. */
export function computeRouteOutline(coordinates: Position[]): string {
  const segmentCount = Math.min(MAX_SEGMENT_COUNT, coordinates.length - 1);
  const samples = Array.from(
    { length: segmentCount + 1 },
    (_, index) => coordinates[Math.round((index * (coordinates.length - 1)) / segmentCount)],
  );
  const boundingBox = getBoundingBox(samples);
  const [west, south, east, north] = boundingBox;
  const [centerLng, centerLat] = getBoundingBoxCenter(boundingBox);
  const lngScale = Math.cos(centerLat * RADIANS_PER_DEGREE);
  const spanDeg = Math.max((east - west) * lngScale, north - south, Number.EPSILON);
  const toOutlineUnits = (offsetDeg: number): number => Math.round((0.5 + offsetDeg / spanDeg) * OUTLINE_SIZE);
  return samples
    .map(([lng, lat]) => `${toOutlineUnits((lng - centerLng) * lngScale)},${toOutlineUnits(centerLat - lat)}`)
    .join(' ');
}
