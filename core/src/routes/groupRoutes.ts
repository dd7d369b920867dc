import type { Route, RouteStatus } from '../schemas/route';
import { getRouteStatus } from './routeStatus';

type ListedRoute = Pick<Route, 'status' | 'departureAt' | 'updatedAt'>;

/** Ascending: the next departure, the last departure, or else the last edit comes first. */
function getSortKey({ departureAt, updatedAt }: ListedRoute, status: RouteStatus): number {
  if (departureAt && status === 'scheduled') return Date.parse(departureAt);
  return -Date.parse(departureAt && status === 'archived' ? departureAt : updatedAt);
}

/** Groups routes by their status at `nowMs`, each group in display order. */
export function groupRoutes<Item extends ListedRoute>(routes: Item[], nowMs: number): Record<RouteStatus, Item[]> {
  const entries = routes.map((route) => {
    const status = getRouteStatus(route, nowMs);
    return { route, status, sortKey: getSortKey(route, status) };
  });
  const groups: Record<RouteStatus, Item[]> = { draft: [], saved: [], scheduled: [], archived: [] };
  for (const { route, status } of entries.sort((left, right) => left.sortKey - right.sortKey)) {
    groups[status].push(route);
  }
  return groups;
}
