import type { BoundingBox, Position } from '../schemas/geometry';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from './distance';

/** The box of the positions from `startIndex` to `endIndex`, exclusive. */
export function getBoundingBox(
  positions: readonly Position[],
  startIndex = 0,
  endIndex = positions.length,
): BoundingBox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = startIndex; index < endIndex; index++) {
    const position = positions[index];
    if (position[0] < west) west = position[0];
    if (position[1] < south) south = position[1];
    if (position[0] > east) east = position[0];
    if (position[1] > north) north = position[1];
  }
  return [west, south, east, north];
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
