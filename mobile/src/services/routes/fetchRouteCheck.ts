import type { RouteContent } from '@gabarit/core/schemas/route';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { ApiClient } from '../api/apiClient';

/** Resolves to null for a route without a geometry. */
export async function fetchRouteCheck(
  api: ApiClient,
  { geometry, convoy }: Pick<RouteContent, 'geometry' | 'convoy'>,
  signal?: AbortSignal,
): Promise<RouteCheck | null> {
  return geometry && api.post<RouteCheck>('/route/check', { geometry, convoy }, { signal });
}
