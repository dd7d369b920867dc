import { conflictCountsSchema, countConflicts } from '@gabarit/core/conflicts/conflictCounts';
import { routeSchema } from '@gabarit/core/schemas/route';
import { routeCheckSchema } from '@gabarit/core/schemas/routeCheck';
import { changeSetSchema, routeHeaderSchema } from '@gabarit/core/schemas/routeSync';
import { z } from 'zod';
import type { StoredFormat } from '../storage/storedFormat';
import { storedLineSchema } from '../storage/storedLine';
import { computeRouteOutline } from './routeOutline';

export const localRouteSchema = routeSchema.extend({ geometry: storedLineSchema.nullable() });

const storedRouteSchema = z.object({
  route: localRouteSchema,
  /**
   * The last check of `route.geometry`, assessed for `route.convoy`. One from a newer API can hold a code that this
   * release does not know; the route then opens unchecked.
   */
  check: routeCheckSchema.nullable().catch(null),
  /** Null once the server has acknowledged every edit. */
  changeSet: changeSetSchema.nullable(),
  /** A deleted route stays stored, unlisted, only while it has edits that the user can still recover. */
  isDeleted: z.boolean(),
});
export type StoredRoute = z.infer<typeof storedRouteSchema>;

const routeSummarySchema = routeHeaderSchema.extend({
  isGeometryStale: z.boolean(),
  /** Null means "not checked". */
  conflictCounts: conflictCountsSchema.nullable(),
  /** Null without a geometry. */
  outline: z.string().nullable(),
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export const ROUTE_FORMAT: StoredFormat<StoredRoute> = { name: 'route', version: 1, schema: storedRouteSchema };
export const SUMMARY_FORMAT: StoredFormat<RouteSummary> = {
  name: 'routeSummary',
  version: 1,
  schema: routeSummarySchema,
};

export function summarizeRoute({ route, check }: Pick<StoredRoute, 'route' | 'check'>): RouteSummary {
  return routeSummarySchema.parse({
    ...route,
    conflictCounts: check?.convoy ? countConflicts(check.structures) : null,
    outline: route.geometry && computeRouteOutline(route.geometry.coordinates),
  });
}
