// Brings other devices' routes and deletions to the phone. Invariant: a route with unsent edits is never replaced;
// its own upload finds the conflict and keeps both versions.
import type { Route } from '@gabarit/core/schemas/route';
import type { RouteHeader, RouteList } from '@gabarit/core/schemas/routeSync';
import type { AccountContext } from '../accountContext';
import { getErrorCode, RequestError } from '../api/RequestError';
import { createSerialExecutor } from '../storage/serialExecutor';
import { fetchDocumentCheck, fetchRouteCheck } from './routeChecks';
import type { RouteDocumentPool } from './RouteDocumentPool';
import { listQueuedRouteIds } from './routeOperations';
import type { RouteSummaryStore } from './routeStorage';

export class RouteDownloader {
  private readonly runSerially = createSerialExecutor();
  /** Outlives the deletion's operation, because a response that was already in flight can still hold the route. */
  private readonly deletedRouteIds: Set<string>;

  constructor(
    private readonly context: AccountContext,
    private readonly pool: RouteDocumentPool,
    private readonly summaries: RouteSummaryStore,
  ) {
    this.deletedRouteIds = new Set(listQueuedRouteIds(context.pendingOps, 'deleteRoute'));
  }

  excludeRoute(routeId: string): void {
    this.deletedRouteIds.add(routeId);
  }

  includeRoute(routeId: string): void {
    this.deletedRouteIds.delete(routeId);
  }

  pullRoutes(): Promise<void> {
    return this.runSerially(async () => {
      const { routes, deletedRouteIds } = await this.context.api.get<RouteList>('/routes');
      const { summariesById } = this.summaries.getState();
      for (const routeId of deletedRouteIds) {
        if (summariesById.has(routeId)) await this.applyRemoteDeletion(routeId);
      }
      await this.pullNewerRoutes(routes);
      await this.fetchMissingChecks();
    });
  }

  async pullRouteIfNewer({ id, revision }: Pick<RouteHeader, 'id' | 'revision'>): Promise<void> {
    const localRevision = this.summaries.getState().summariesById.get(id)?.revision ?? 0;
    if (revision <= localRevision || this.deletedRouteIds.has(id)) return;
    try {
      await this.storeRemoteRoute(await this.context.api.get<Route>(`/routes/${id}`));
    } catch (error) {
      if (getErrorCode(error) !== 'ROUTE_DELETED') throw error;
      await this.applyRemoteDeletion(id);
    }
  }

  /** Stores the server's version with a fresh check. If the check fails, the next pull repeats it. */
  async storeRemoteRoute(route: Route): Promise<void> {
    const check = route.status === 'archived' ? null : await fetchRouteCheck(this.context.api, route).catch(() => null);
    const isKnownRoute = await this.pool.runWithDocument(route.id, (document) => {
      const local = document.getValue();
      if (!local.changeSet && route.revision > local.route.revision) document.applyRemoteChanges({ route, check });
      return true;
    });
    if (isKnownRoute || this.deletedRouteIds.has(route.id)) return;
    await this.pool.insertRoute({ route, check, changeSet: null, isDeleted: false });
  }

  /** A route that cannot be read or stored does not hold back the others. A failed request ends the pull. */
  private async pullNewerRoutes(headers: RouteHeader[]): Promise<void> {
    let storageError: unknown;
    for (const header of headers) {
      await this.pullRouteIfNewer(header).catch((error: unknown) => {
        if (error instanceof RequestError) throw error;
        storageError = error;
      });
    }
    if (storageError) throw storageError;
  }

  /** Guidance works offline only with a stored check. A failure leaves the route "not checked". */
  private async fetchMissingChecks(): Promise<void> {
    const uncheckedRoutes = [...this.summaries.getState().summariesById.values()].filter(
      ({ status, convoy, outline, conflictCounts }) => status !== 'archived' && convoy && outline && !conflictCounts,
    );
    for (const { id } of uncheckedRoutes) {
      await this.pool.runWithDocument(id, async (document) => {
        const check = await fetchDocumentCheck(this.context.api, document).catch(() => null);
        if (check) document.applyChanges({ check });
      });
    }
  }

  private async applyRemoteDeletion(routeId: string): Promise<void> {
    await this.pool.runWithDocument(routeId, (document) => document.applyChanges({ isDeleted: true }));
  }
}
