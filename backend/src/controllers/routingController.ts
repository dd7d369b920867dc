import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import { routePlanRequestSchema, routePlanSchema, type RoutePlan } from '@gabarit/core/schemas/routePlan';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { unpackCoordinates } from '../routing/packedCoordinates';
import { completeRouteCheck } from '../services/routeCheckService';

export function createRoutingEndpoints({ database, routingEngine }: Dependencies): Endpoint[] {
  const planEndpoint = defineEndpoint({
    method: 'post',
    path: '/route',
    summary: 'Plan a route for a convoy and check it for conflicts',
    access: 'user',
    body: routePlanRequestSchema,
    handleRequest: async ({ body, user, response }) => {
      const { packedCoordinates, geometryJson, graphCheck, ...route } = await routingEngine.planRoute(body);
      const coordinates = unpackCoordinates(packedCoordinates);
      const check = await completeRouteCheck(database, graphCheck, coordinates, body.convoy, user.id);
      const warnings = [...route.warnings, ...check.warnings].sort(compareRouteOrder);
      response.type('json').send(serializePlan({ ...route, ...check, warnings }, geometryJson));
    },
  });
  return [{ ...planEndpoint, response: routePlanSchema }];
}

/** Adds the geometry, which a worker has already serialized, as the last property. */
function serializePlan(plan: Omit<RoutePlan, 'geometry'>, geometryJson: Uint8Array): Buffer {
  const openObject = JSON.stringify(plan).slice(0, -1);
  return Buffer.concat([Buffer.from(openObject), Buffer.from(',"geometry":'), geometryJson, Buffer.from('}')]);
}
