import { constants } from 'node:zlib';
import { createLogger } from '@gabarit/backend/config/logger';
import { parseInput } from '@gabarit/backend/http/parseInput';
import { createErrorHandler } from '@gabarit/backend/middlewares/errorMiddleware';
import { viewportQuerySchema } from '@gabarit/core/schemas/geometry';
import { createQueryNumberSchema } from '@gabarit/core/schemas/primitives';
import type { RoadGraph } from '@gabarit/routing/graph/roadGraph';
import { readActiveVersion, readRoadGraph } from '@gabarit/routing/snapshot/snapshotStore';
import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';
import type { BaseMapFeature } from './baseMap/baseMapFeature';
import { isDemoGraph, listDemoFeatures } from './baseMap/demoFeatures';
import { listRoadFeatures } from './baseMap/roadFeatures';

const querySchema = z.object({ bbox: viewportQuerySchema, zoom: createQueryNumberSchema(z.number().min(0).max(24)) });

/** Serves the imported roads to the browser preview, which has no access to Google's base map. */
export function createBaseMapRouter(dataDirectory: string): Router {
  let cachedSnapshot: { version: string; graph: RoadGraph } | undefined;

  async function loadActiveGraph(): Promise<RoadGraph | null> {
    const version = await readActiveVersion(dataDirectory);
    if (!version) return null;
    if (cachedSnapshot?.version !== version) {
      cachedSnapshot = { version, graph: await readRoadGraph(dataDirectory, version) };
    }
    return cachedSnapshot.graph;
  }

  return Router()
    .get('/dev/roads', compression({ level: constants.Z_BEST_SPEED }), async (request, response) => {
      const query = parseInput(querySchema, request.query, 'query');
      const graph = await loadActiveGraph();
      response.json({ type: 'FeatureCollection', features: graph ? listFeatures(graph, query) : [] });
    })
    .use(createErrorHandler(createLogger('error')));
}

function listFeatures(graph: RoadGraph, { bbox, zoom }: z.infer<typeof querySchema>): BaseMapFeature[] {
  const roads = listRoadFeatures(graph, bbox, zoom);
  return isDemoGraph(graph) ? [...roads, ...listDemoFeatures(bbox, zoom)] : roads;
}
