import { z } from 'zod';
import { idSchema } from './primitives';
import { routeContentSchema, routeSchema } from './route';

/**
 * Identifies a device's run of edits since its last acknowledged save. `sequenceNumber` grows with each edit, so the
 * server can tell a repeated or delayed request from an edit made on another device.
 */
export const changeSetSchema = z.object({ id: idSchema, sequenceNumber: z.int32().positive() });
export type ChangeSet = z.infer<typeof changeSetSchema>;

export const routeSaveSchema = routeContentSchema.extend({
  points: routeContentSchema.shape.points
    .refine(
      (points) => new Set(points.map(({ order }) => order)).size === points.length,
      'Expected a distinct order for each point',
    )
    .default([]),
  /** The revision that the edits start from; 0 for a new route. */
  baseRevision: routeSchema.shape.revision.default(0),
  changeSet: changeSetSchema.optional(),
});
export type RouteSave = z.infer<typeof routeSaveSchema>;

/** A route without its points and geometry. */
export const routeHeaderSchema = routeSchema.pick({
  id: true,
  ownerId: true,
  name: true,
  status: true,
  departureAt: true,
  convoy: true,
  distanceM: true,
  revision: true,
  updatedAt: true,
});
export type RouteHeader = z.infer<typeof routeHeaderSchema>;

export const routeListSchema = z.object({ routes: z.array(routeHeaderSchema), deletedRouteIds: z.array(idSchema) });
export type RouteList = z.infer<typeof routeListSchema>;
