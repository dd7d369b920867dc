import { areConvoysEqual } from '../convoy/areConvoysEqual';
import { getDistanceM } from '../geometry/distance';
import { getPositionAlong, measureLine } from '../geometry/measuredLine';
import { toLatLng, toPosition } from '../geometry/position';
import type { LatLng, LineString } from '../schemas/geometry';
import type { RouteContent } from '../schemas/route';
import type { RouteCheck, RouteReport, RouteStructure } from '../schemas/routeCheck';

export type RouteHazard = RouteStructure | RouteReport;

export type BypassResult = 'found' | 'foundWithConflict' | 'notFound';

const DUPLICATE_DISTANCE_M = 10;

/** The router avoids a red public limit by itself, once it is given the convoy. */
function isAvoidedByRecomputing(route: RouteContent, hazard: RouteHazard): boolean {
  const hasRedPublicLimit =
    'margins' in hazard && hazard.margins.some((margin) => margin.severity === 'red' && !margin.measurementMethod);
  return hasRedPublicLimit && route.avoidConflicts && !areConvoysEqual(route.convoy, route.routedConvoy);
}

/**
 * The `avoidLocations` of a route that goes round `hazard`. The added location lies halfway through a structure,
 * so that the junctions at its ends stay open.
 */
export function listBypassLocations(route: RouteContent, geometry: LineString, hazard: RouteHazard): LatLng[] {
  const { avoidLocations } = route;
  if (isAvoidedByRecomputing(route, hazard)) return avoidLocations;
  const exitDistanceM = 'exitDistanceAlongM' in hazard ? hazard.exitDistanceAlongM : hazard.distanceAlongM;
  const position = getPositionAlong(measureLine(geometry.coordinates), (hazard.distanceAlongM + exitDistanceM) / 2);
  const isListed = avoidLocations.some(
    (location) => getDistanceM(toPosition(location), position) < DUPLICATE_DISTANCE_M,
  );
  return isListed ? avoidLocations : [...avoidLocations, toLatLng(position)];
}

/** `foundWithConflict`: the only way round `hazard` passes a red conflict that the route did not have. */
export function assessBypass(hazard: RouteHazard, previousCheck: RouteCheck, check: RouteCheck): BypassResult {
  if ([...check.structures, ...check.reports].some(({ id }) => id === hazard.id)) return 'notFound';
  const previousIds = new Set(previousCheck.structures.map(({ id }) => id));
  const hasNewConflict = check.structures.some(({ id, severity }) => severity === 'red' && !previousIds.has(id));
  return hasNewConflict ? 'foundWithConflict' : 'found';
}
