import type { RouteContent } from '@gabarit/core/schemas/route';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { ApiClient } from '../api/apiClient';
import type { RouteDocument } from './RouteDocument';
import { alignCheck } from './routeEdits';

/** Resolves to null for a route without a geometry. */
export async function fetchRouteCheck(
  api: ApiClient,
  { geometry, convoy }: Pick<RouteContent, 'geometry' | 'convoy'>,
  signal?: AbortSignal,
): Promise<RouteCheck | null> {
  return geometry && api.post<RouteCheck>('/route/check', { geometry, convoy }, { signal });
}

/** Resolves to a check for the document's current convoy, or to null if its geometry changed during the request. */
export async function fetchDocumentCheck(
  api: ApiClient,
  document: RouteDocument,
  signal?: AbortSignal,
): Promise<RouteCheck | null> {
  const checkedRoute = document.getValue().route;
  const check = await fetchRouteCheck(api, checkedRoute, signal);
  const { route } = document.getValue();
  return check && route.geometry === checkedRoute.geometry ? alignCheck(check, route) : null;
}
