import { datasetSchema } from '@gabarit/core/schemas/dataSource';
import { MAX_LINE_VERTEX_COUNT } from '@gabarit/core/schemas/geometry';
import { routeCheckRequestSchema, routeCheckSchema } from '@gabarit/core/schemas/routeCheck';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { listDatasets } from '../repositories/datasetRepository';
import { completeRouteCheck } from '../services/routeCheckService';

/** A position with two numbers at full precision takes about 40 bytes of JSON. */
const MAX_CHECK_BODY_BYTES = MAX_LINE_VERTEX_COUNT * 50;

function createUncoveredGeometryError(): ApiError {
  const message = 'Expected [longitude, latitude] positions inside the area of the imported roads';
  return new ApiError('INVALID_INPUT', `geometry: ${message}`, { issues: [{ parameter: 'geometry', message }] });
}

export function createRouteCheckEndpoints({ database, routingEngine }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'post',
      path: '/route/check',
      summary: 'Check an existing geometry for conflicts with a convoy',
      access: 'user',
      body: routeCheckRequestSchema,
      response: routeCheckSchema,
      maxBodyBytes: MAX_CHECK_BODY_BYTES,
      handleRequest: async ({ body: { geometry, convoy }, user }) => {
        const graphCheck = await routingEngine.checkGeometry(geometry.coordinates, convoy);
        if (!graphCheck.isCovered) throw createUncoveredGeometryError();
        return completeRouteCheck(database, graphCheck, geometry.coordinates, convoy, user.id);
      },
    }),
    defineEndpoint({
      method: 'get',
      path: '/datasets',
      summary: 'List the imported public data, with its editions',
      access: 'session',
      response: z.object({ datasets: z.array(datasetSchema) }),
      handleRequest: async () => ({ datasets: await listDatasets(database) }),
    }),
  ];
}
