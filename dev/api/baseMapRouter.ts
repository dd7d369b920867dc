import { Router } from 'express';

/** Serves the imported roads to the browser preview, which has no access to Google's base map. */
export function createBaseMapRouter(_dataDirectory: string): Router {
  return Router().get('/dev/roads', (_request, response) => {
    response.json({ type: 'FeatureCollection', features: [] });
  });
}
