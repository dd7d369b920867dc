import { z } from 'zod';
import { convoyInputSchema, convoySchema } from './convoy';
import { latLngSchema, lineStringSchema } from './geometry';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { assessedStructureSchema, routeWarningSchema } from './routeCheck';
import { MAX_AVOID_LOCATION_COUNT, MAX_POINT_COUNT, maneuverSchema, snappedPointSchema } from './routePlan';

export const MAX_ROUTE_NAME_LENGTH = 60;
export const MAX_POINT_LABEL_LENGTH = 60;
const MAX_ROUTE_LIST_LENGTH = 5_000;

export const ROUTE_STATUSES = ['draft', 'saved', 'scheduled', 'archived'] as const;
export type RouteStatus = (typeof ROUTE_STATUSES)[number];

export const routePointSchema = latLngSchema.extend({
  id: idSchema,
  order: z.int().min(0).max(MAX_POINT_COUNT),
  kind: z.enum(['start', 'via', 'end']),
  /** The user's own name for the point. Without one, it shows its snapped road. */
  label: createTextSchema(0, MAX_POINT_LABEL_LENGTH).nullable().default(null),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

/** What the owner edits, and what a share code copies. */
export const routeContentSchema = z.object({
  name: createTextSchema(1, MAX_ROUTE_NAME_LENGTH),
  /** The user has not named the route, so the editor names it after its start and its end. */
  isNameAutomatic: z.boolean().default(false),
  status: z.enum(ROUTE_STATUSES).default('draft'),
  departureAt: timestampSchema.nullable().default(null),
  points: z.array(routePointSchema).max(MAX_POINT_COUNT),
  convoy: convoySchema.nullable().default(null),
  /** The form's text while it is not yet a valid convoy. */
  incompleteConvoy: convoyInputSchema.nullable().default(null),
  avoidConflicts: z.boolean().default(true),
  avoidLocations: z.array(latLngSchema).max(MAX_AVOID_LOCATION_COUNT).default([]),
  geometry: lineStringSchema.nullable().default(null),
  /** The points or the routing options changed after `geometry` was computed. */
  isGeometryStale: z.boolean().default(false),
  /** The convoy for which `geometry` was computed. */
  routedConvoy: convoySchema.nullable().default(null),
  distanceM: z.int32().min(0).nullable().default(null),
  durationS: z.int32().min(0).nullable().default(null),
  snappedPoints: z.array(snappedPointSchema).max(MAX_POINT_COUNT).default([]),
  maneuvers: z.array(maneuverSchema).max(MAX_ROUTE_LIST_LENGTH).default([]),
  avoidedStructures: z.array(assessedStructureSchema).max(MAX_ROUTE_LIST_LENGTH).default([]),
  searchWarnings: z.array(routeWarningSchema).max(MAX_ROUTE_LIST_LENGTH).default([]),
});
export type RouteContent = z.infer<typeof routeContentSchema>;

export const routeSchema = routeContentSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  /** Incremented by the server on each save; 0 before the first. */
  revision: z.int32().min(0),
  updatedAt: timestampSchema,
});
export type Route = z.infer<typeof routeSchema>;
