import { z } from 'zod';
import { compareRouteOrder } from '../routes/routeOrder';
import { convoySchema } from '../schemas/convoy';
import { latLngSchema } from '../schemas/geometry';
import type { Route } from '../schemas/route';
import type { RouteCheck } from '../schemas/routeCheck';
import { routePlanSchema } from '../schemas/routePlan';

/** A survey drives the route without the load, so it logs no passage. */
export const TRIP_ROLES = ['convoy', 'escort', 'survey'] as const;
export type TripRole = (typeof TRIP_ROLES)[number];

/** All that guidance needs, copied from the route at departure. Editing or deleting the route does not affect it. */
export const tripSchema = z.object({
  routeName: z.string(),
  role: z.enum(TRIP_ROLES),
  plan: routePlanSchema.extend({ convoy: convoySchema }),
  avoidLocations: z.array(latLngSchema),
});
export type Trip = z.infer<typeof tripSchema>;

/** Null unless the route has a convoy, a current geometry and a check: guidance never runs unchecked. */
export function createTrip(route: Route, check: RouteCheck | null): Trip | null {
  const { convoy, geometry, distanceM, durationS, snappedPoints, maneuvers, avoidedStructures } = route;
  if (!convoy || !geometry || route.isGeometryStale || !check?.convoy) return null;
  return {
    routeName: route.name,
    role: 'convoy',
    plan: {
      ...check,
      convoy,
      geometry,
      distanceM: distanceM ?? 0,
      durationS: durationS ?? 0,
      snappedPoints,
      maneuvers,
      avoidedStructures,
      warnings: [...route.searchWarnings, ...check.warnings].sort(compareRouteOrder),
    },
    avoidLocations: route.avoidLocations,
  };
}
