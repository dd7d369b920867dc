import { routePlanRequestSchema, routePlanSchema } from '@gabarit/core/schemas/routePlan';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { createCorridorRecordReader } from '../repositories/routeCheckRepository';
import { sendEncodedJson } from '../routing/responseBody';

export function createRoutingEndpoints({ database, routingEngine }: Dependencies): Endpoint[] {
  const planEndpoint = defineEndpoint({
    method: 'post',
    path: '/route',
    summary: 'Plan a route for a convoy and check it for conflicts',
    access: 'user',
    body: routePlanRequestSchema,
    serializedResponse: routePlanSchema,
    handleRequest: async ({ body, user, response }) => {
      const readRecords = createCorridorRecordReader(database, user.id);
      await sendEncodedJson(response, (encoding) => routingEngine.planRoute(body, { encoding, readRecords }));
    },
  });
  return [planEndpoint];
}
