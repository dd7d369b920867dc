import { datasetSchema } from '@gabarit/core/schemas/dataSource';
import { MAX_LINE_VERTEX_COUNT } from '@gabarit/core/schemas/geometry';
import { routeCheckRequestSchema, routeCheckSchema } from '@gabarit/core/schemas/routeCheck';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { truncateInvalidGeometry } from '../http/listTruncation';
import { listDatasets } from '../repositories/datasetRepository';
import { createCorridorRecordReader } from '../repositories/routeCheckRepository';
import { sendEncodedJson } from '../routing/responseBody';

/** A position with two numbers at full precision takes about 40 bytes of JSON. */
const MAX_CHECK_BODY_BYTES = MAX_LINE_VERTEX_COUNT * 50;

const checkBodySchema = routeCheckRequestSchema.extend({
  geometry: z.preprocess(truncateInvalidGeometry, routeCheckRequestSchema.shape.geometry),
});

export function createRouteCheckEndpoints({ database, routingEngine }: Dependencies): Endpoint[] {
  const checkEndpoint = defineEndpoint({
    method: 'post',
    path: '/route/check',
    summary: 'Check an existing geometry for conflicts with a convoy',
    access: 'user',
    body: checkBodySchema,
    serializedResponse: routeCheckSchema,
    maxBodyBytes: MAX_CHECK_BODY_BYTES,
    handleRequest: async ({ body, user, response }) => {
      const readRecords = createCorridorRecordReader(database, user.id);
      await sendEncodedJson(response, (encoding) => routingEngine.checkRoute(body, { encoding, readRecords }));
    },
  });
  return [
    checkEndpoint,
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
