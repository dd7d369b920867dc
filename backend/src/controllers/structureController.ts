import { layerQuerySchema, structureLayerSchema } from '@gabarit/core/schemas/mapLayers';
import { idSchema } from '@gabarit/core/schemas/primitives';
import { structureDetailSchema } from '@gabarit/core/schemas/structureDetail';
import { structureSearchQuerySchema, structureSearchResultSchema } from '@gabarit/core/schemas/structureSearch';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { getStructureLayer } from '../services/mapLayerService';
import { getStructureDetail, searchStructures } from '../services/structureService';

export function createStructureEndpoints({ database }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'get',
      path: '/structures',
      summary: 'List the structures of a viewport, clustered where their pins would overlap',
      access: 'user',
      query: layerQuerySchema,
      response: structureLayerSchema,
      handleRequest: ({ query }) => getStructureLayer(database, query),
    }),
    defineEndpoint({
      method: 'get',
      path: '/structures/search',
      summary: 'Find the nearest structures by minimum height, width and weight',
      access: 'user',
      query: structureSearchQuerySchema,
      response: structureSearchResultSchema,
      handleRequest: ({ query }) => searchStructures(database, query),
    }),
    defineEndpoint({
      method: 'get',
      path: '/structures/:id',
      summary: 'Read a structure with its prescriptions, active reports and convoy history',
      access: 'user',
      params: z.object({ id: idSchema }),
      response: structureDetailSchema,
      handleRequest: ({ params, user }) => getStructureDetail(database, params.id, user.id),
    }),
  ];
}
