import { routePlanRequestSchema, routePlanSchema } from '@gabarit/core/schemas/routePlan';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { createCorridorRecordReader } from '../repositories/routeCheckRepository';

export function createRoutingEndpoints({ database, routingEngine }: Dependencies): Endpoint[] {
  const planEndpoint = defineEndpoint({
    method: 'post',
    path: '/route',
    summary: 'Plan a route for a convoy and check it for conflicts',
    access: 'user',
    body: routePlanRequestSchema,
    handleRequest: async ({ body, user, response }) => {
      const planJson = await routingEngine.planRoute(body, createCorridorRecordReader(database, user.id));
      response.type('json').send(planJson);
    },
  });
  return [{ ...planEndpoint, response: routePlanSchema }];
}
