// When a route's geometry is out of date, and how the response of `POST /route` replaces it.
import type { RouteContent, RoutePoint } from '../schemas/route';
import { SEARCH_WARNING_CODES, type RouteCheck, type RouteWarning } from '../schemas/routeCheck';
import type { RoutePlan, RoutePlanRequest, SnappedPoint } from '../schemas/routePlan';
import { hasStartAndEnd } from './editPoints';

const NO_GEOMETRY = {
  geometry: null,
  isGeometryStale: false,
  routedConvoy: null,
  distanceM: null,
  durationS: null,
  snappedPoints: [],
  maneuvers: [],
  avoidedStructures: [],
  searchWarnings: [],
} satisfies Partial<RouteContent>;

/** What the user edits that the geometry depends on. The convoy is not part of it: changing it only re-checks. */
export type RoutingInput = Pick<RouteContent, 'points' | 'avoidConflicts' | 'avoidLocations'>;
export type RoutingResult = Pick<RouteContent, keyof typeof NO_GEOMETRY>;

export type NavigationBlocker = 'missingPoints' | 'invalidConvoy' | 'staleGeometry';

export function hasCurrentGeometry(route: RouteContent): boolean {
  return route.geometry !== null && !route.isGeometryStale;
}

export function getNavigationBlocker(route: RouteContent): NavigationBlocker | null {
  if (!hasStartAndEnd(route.points)) return 'missingPoints';
  if (!route.convoy) return 'invalidConvoy';
  return hasCurrentGeometry(route) ? null : 'staleGeometry';
}

/** Keeps one snapped point per point, so that a point that has not moved keeps its road name until the next plan. */
function alignSnappedPoints(route: RouteContent, points: RoutePoint[]): SnappedPoint[] {
  return points.map(({ lat, lng }) => {
    const previousIndex = route.points.findIndex((point) => point.lat === lat && point.lng === lng);
    return route.snappedPoints[previousIndex] ?? { lat, lng, roadName: null, distanceAlongM: 0 };
  });
}

/** The previous geometry stays, marked as stale, unless the route has lost its start or its end. */
export function applyRoutingInput(route: RouteContent, input: Partial<RoutingInput>): Partial<RouteContent> {
  const points = input.points ?? route.points;
  const geometryChanges = hasStartAndEnd(points) ? { isGeometryStale: true } : NO_GEOMETRY;
  return { ...input, ...geometryChanges, snappedPoints: alignSnappedPoints(route, points) };
}

export function buildPlanRequest({ points, convoy, avoidConflicts, avoidLocations }: RouteContent): RoutePlanRequest {
  return { points: points.map(({ lat, lng }) => ({ lat, lng })), convoy, avoidConflicts, avoidLocations };
}

function isSearchWarning({ code }: RouteWarning): boolean {
  return SEARCH_WARNING_CODES.some((searchCode) => searchCode === code);
}

/** The search's warnings go with the route, because a later check of the same geometry would not repeat them. */
export function splitRoutePlan(plan: RoutePlan): { result: RoutingResult; check: RouteCheck } {
  const { geometry, distanceM, durationS, snappedPoints, maneuvers, avoidedStructures, warnings, ...check } = plan;
  return {
    result: {
      geometry,
      isGeometryStale: false,
      routedConvoy: plan.convoy,
      distanceM: Math.round(distanceM),
      durationS: Math.round(durationS),
      snappedPoints,
      maneuvers,
      avoidedStructures,
      searchWarnings: warnings.filter(isSearchWarning),
    },
    check: { ...check, warnings: warnings.filter((warning) => !isSearchWarning(warning)) },
  };
}
