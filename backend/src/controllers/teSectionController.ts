import { teLayerQuerySchema, teLayerSchema } from '@gabarit/core/schemas/mapLayers';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { getTeLayer } from '../services/mapLayerService';

export function createTeSectionEndpoints({ database }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'get',
      path: '/te-sections',
      summary: 'List the TE sections of a viewport, or their merged and simplified lines for a zoom',
      access: 'user',
      query: teLayerQuerySchema,
      response: teLayerSchema,
      handleRequest: ({ query }) => getTeLayer(database, query),
    }),
  ];
}
