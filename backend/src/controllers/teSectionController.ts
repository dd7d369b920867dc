import { teLayerQuerySchema, teLayerSchema } from '@gabarit/core/schemas/mapLayers';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { JsonResponseCache } from '../http/JsonResponseCache';
import { getTeOverviewRevision } from '../repositories/teOverviewRepository';
import { getTeLayer } from '../services/mapLayerService';

/** Phones snap their viewport to a grid, so the wide views, which cost the most to build, are few and often repeated. */
const MAX_CACHED_ZOOM = 9;
const CACHE_SIZE_BYTES = 128_000_000;

export function createTeSectionEndpoints({ database }: Dependencies): Endpoint[] {
  const cache = new JsonResponseCache(CACHE_SIZE_BYTES);
  const layerEndpoint = defineEndpoint({
    method: 'get',
    path: '/te-sections',
    summary: 'List the TE sections of a viewport, or their merged and simplified lines for a zoom',
    access: 'user',
    query: teLayerQuerySchema,
    serializedResponse: teLayerSchema,
    async handleRequest({ query, response }) {
      if (query.zoom === undefined || query.zoom > MAX_CACHED_ZOOM) {
        response.json(await getTeLayer(database, query));
      } else {
        const key = JSON.stringify([await getTeOverviewRevision(database), query]);
        await cache.sendResponse(response, key, () => getTeLayer(database, query));
      }
    },
  });
  return [layerEndpoint];
}
