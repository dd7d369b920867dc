import type { Route } from '@gabarit/core/schemas/route';
import type { PendingOpQueue } from '../pendingOps/PendingOpQueue';

type RouteOperationKind = 'saveRoute' | 'deleteRoute';

/** The payload only names the route. Its content is read from the route's file when the operation is sent. */
export interface RouteOperationPayload {
  routeId: string;
  name: string;
}

/** A route has at most one operation: saves coalesce, and a deletion replaces a pending save. */
export function getRouteOperationId(routeId: string): string {
  return `route/${routeId}`;
}

export function enqueueRouteOperation(
  pendingOps: PendingOpQueue,
  kind: RouteOperationKind,
  { id, name }: Pick<Route, 'id' | 'name'>,
): Promise<void> {
  const payload: RouteOperationPayload = { routeId: id, name };
  return pendingOps.enqueueOperation({ id: getRouteOperationId(id), kind, payload });
}

export function listQueuedRouteIds(pendingOps: PendingOpQueue, kind: RouteOperationKind): string[] {
  const operations = pendingOps.store.getState().operations.filter((operation) => operation.kind === kind);
  return operations.map(({ payload }) => (payload as RouteOperationPayload).routeId);
}
