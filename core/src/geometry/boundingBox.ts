import type { BoundingBox, Position } from '../schemas/geometry';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from './distance';

export function getBoundingBox(positions: readonly Position[]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    if (position[0] < box[0]) box[0] = position[0];
    if (position[1] < box[1]) box[1] = position[1];
    if (position[0] > box[2]) box[2] = position[0];
    if (position[1] > box[3]) box[3] = position[1];
  }
  return box;
}

/** Grows a box by at least `paddingM` on every side. */
export function padBoundingBox([west, south, east, north]: BoundingBox, paddingM: number): BoundingBox {
  const latPaddingDeg = paddingM / METERS_PER_LATITUDE_DEGREE;
  const lngPaddingDeg = paddingM / getMetersPerLongitudeDegree(Math.max(Math.abs(south), Math.abs(north)));
  return [west - lngPaddingDeg, south - latPaddingDeg, east + lngPaddingDeg, north + latPaddingDeg];
}

export function getBoundingBoxAround([lng, lat]: Position, radiusM: number): BoundingBox {
  return padBoundingBox([lng, lat, lng, lat], radiusM);
}

export function getBoundingBoxCenter([west, south, east, north]: BoundingBox): Position {
  return [(west + east) / 2, (south + north) / 2];
}

export function containsPosition([west, south, east, north]: BoundingBox, [lng, lat]: Position): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
