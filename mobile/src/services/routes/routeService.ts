import type { AccountContext } from '../accountContext';

export type RouteService = object;

export async function createRouteService(_context: AccountContext): Promise<RouteService> {
  return {};
}
