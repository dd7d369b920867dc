import { getDistanceM } from '../geometry/distance';
import { measureLine, sliceLine } from '../geometry/measuredLine';
import { toPosition } from '../geometry/position';
import { projectOntoSegment } from '../geometry/segment';
import type { LatLng, Position } from '../schemas/geometry';
import type { RouteContent } from '../schemas/route';

export type RouteShape = Pick<RouteContent, 'points' | 'geometry' | 'isGeometryStale' | 'snappedPoints'>;

/** Legs that meet at a via, or share a road, are equally near. */
const TIE_TOLERANCE_M = 1;

/** The drawn line between each pair of consecutive points; a straight line while the geometry is out of date. */
function listLegs({ points, geometry, isGeometryStale, snappedPoints }: RouteShape): Position[][] {
  if (!geometry || isGeometryStale || snappedPoints.length !== points.length) {
    return points.slice(1).map((point, index) => [toPosition(points[index]), toPosition(point)]);
  }
  const line = measureLine(geometry.coordinates);
  return snappedPoints
    .slice(1)
    .map((point, index) => sliceLine(line, snappedPoints[index].distanceAlongM, point.distanceAlongM));
}

function getOffsetM(leg: Position[], position: Position): number {
  let offsetM = Infinity;
  for (let index = 1; index < leg.length; index++) {
    offsetM = Math.min(offsetM, projectOntoSegment(position, leg[index - 1], leg[index]).offsetM);
  }
  return offsetM;
}

/** The index of the point at which the nearest leg starts. Among equally near legs, the shortest detour wins. */
export function findNearestLegIndex(route: RouteShape, location: LatLng): number {
  const position = toPosition(location);
  const offsetsM = listLegs(route).map((leg) => getOffsetM(leg, position));
  const maxOffsetM = Math.min(...offsetsM) + TIE_TOLERANCE_M;
  const detoursM = offsetsM.map((offsetM, index) => {
    if (offsetM > maxOffsetM) return Infinity;
    const [start, end] = route.points.slice(index, index + 2).map(toPosition);
    return getDistanceM(start, position) + getDistanceM(position, end) - getDistanceM(start, end);
  });
  return detoursM.indexOf(Math.min(...detoursM));
}
