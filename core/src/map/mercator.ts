// Web Mercator with 256 px tiles, as in Google Maps. Pixel coordinates grow eastward and northward from 0° N, 0° E.
import { getMetersPerLongitudeDegree, RADIANS_PER_DEGREE } from '../geometry/distance';
import type { BoundingBox, Position } from '../schemas/geometry';

const TILE_SIZE_PX = 256;
const MAX_LATITUDE = 85;

type Pixel = [x: number, y: number];

export function getDegreesPerPixel(zoom: number): number {
  return 360 / (TILE_SIZE_PX * 2 ** zoom);
}

export function getMetersPerPixel(lat: number, zoom: number): number {
  return getDegreesPerPixel(zoom) * getMetersPerLongitudeDegree(lat);
}

export function projectPosition([lng, lat]: Position, zoom: number): Pixel {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const mercatorLat = Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const degreesPerPixel = getDegreesPerPixel(zoom);
  return [lng / degreesPerPixel, mercatorLat / degreesPerPixel];
}

export function unprojectPixel([x, y]: Pixel, zoom: number): Position {
  const degreesPerPixel = getDegreesPerPixel(zoom);
  return [x * degreesPerPixel, Math.atan(Math.sinh(y * degreesPerPixel * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE];
}

/** The fractional zoom at which a box just fits in `widthPx` by `heightPx`. */
export function getFittingZoom([west, south, east, north]: BoundingBox, widthPx: number, heightPx = widthPx): number {
  const [westX, southY] = projectPosition([west, south], 0);
  const [eastX, northY] = projectPosition([east, north], 0);
  return Math.log2(Math.min(widthPx / (eastX - westX), heightPx / (northY - southY)));
}
