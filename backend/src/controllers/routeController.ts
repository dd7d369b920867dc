import { routeSchema } from '@gabarit/core/schemas/route';
import { assessedStructureSchema } from '@gabarit/core/schemas/routeCheck';
import { routeHeaderSchema, routeListSchema, routeSaveSchema } from '@gabarit/core/schemas/routeSync';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { createListTruncator, truncateInvalidGeometry } from '../http/listTruncation';
import { deleteRoute, getRoute, listRoutes, saveRoute } from '../services/routeService';

/** Admits a geometry of the maximum vertex count, with its maneuvers. */
const MAX_ROUTE_BODY_BYTES = 6_000_000;

const routeParamsSchema = routeSchema.pick({ id: true });

const truncateInvalidStructures = createListTruncator(assessedStructureSchema);
const saveBodySchema = routeSaveSchema.extend({
  geometry: z.preprocess(truncateInvalidGeometry, routeSaveSchema.shape.geometry).default(null),
  avoidedStructures: z.preprocess(truncateInvalidStructures, routeSaveSchema.shape.avoidedStructures).default([]),
});

export function createRouteEndpoints({ database }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'get',
      path: '/routes',
      summary: "List the account's routes and the IDs of its deleted routes",
      access: 'user',
      response: routeListSchema,
      handleRequest: ({ user }) => listRoutes(database, user.id),
    }),
    defineEndpoint({
      method: 'get',
      path: '/routes/:id',
      summary: 'Read a route with its points, geometry and maneuvers',
      access: 'user',
      params: routeParamsSchema,
      response: routeSchema,
      handleRequest: ({ params, user }) => getRoute(database, { id: params.id, ownerId: user.id }),
    }),
    defineEndpoint({
      method: 'put',
      path: '/routes/:id',
      summary: 'Create or replace a route',
      access: 'user',
      params: routeParamsSchema,
      body: saveBodySchema,
      maxBodyBytes: MAX_ROUTE_BODY_BYTES,
      response: routeHeaderSchema,
      handleRequest: ({ params, user, body }) => saveRoute(database, { id: params.id, ownerId: user.id }, body),
    }),
    defineEndpoint({
      method: 'delete',
      path: '/routes/:id',
      summary: 'Delete a route and its share codes',
      access: 'user',
      params: routeParamsSchema,
      handleRequest: ({ params, user }) => deleteRoute(database, { id: params.id, ownerId: user.id }),
    }),
  ];
}
