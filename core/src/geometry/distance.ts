// Distance and bearing on Turf's sphere. The router and guidance call these per vertex, where Turf's
// allocation per call dominates. Every `distanceAlongM` on the server and on the phone derives from them.
import type { Position } from '../schemas/geometry';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Up to this length, in France, the plane is within a micrometer of the sphere, with a fifth of the trigonometry. */
const MAX_PLANAR_DISTANCE_M = 500;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

function getHaversineDistanceM([startLng, startLat]: Position, [endLng, endLat]: Position): number {
  const latSine = Math.sin(((endLat - startLat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((endLng - startLng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(startLat * RADIANS_PER_DEGREE) * Math.cos(endLat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latSine * latSine + cosineProduct * lngSine * lngSine);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function getDistanceM(start: Position, end: Position): number {
  const eastM = (end[0] - start[0]) * getMetersPerLongitudeDegree((start[1] + end[1]) / 2);
  const northM = (end[1] - start[1]) * METERS_PER_LATITUDE_DEGREE;
  const planarDistanceM = Math.sqrt(eastM * eastM + northM * northM);
  return planarDistanceM <= MAX_PLANAR_DISTANCE_M ? planarDistanceM : getHaversineDistanceM(start, end);
}

/** The bearing of a short segment, in [0, 360), clockwise from north. */
export function getBearingDeg(start: Position, end: Position): number {
  const eastM = (end[0] - start[0]) * getMetersPerLongitudeDegree((start[1] + end[1]) / 2);
  const northM = (end[1] - start[1]) * METERS_PER_LATITUDE_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The turn from one bearing to another, in [-180, 180). Positive is to the right. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((toBearingDeg - fromBearingDeg + 540) % 360) - 180;
}

export function offsetPosition([lng, lat]: Position, eastM: number, northM: number): Position {
  return [lng + eastM / getMetersPerLongitudeDegree(lat), lat + northM / METERS_PER_LATITUDE_DEGREE];
}
