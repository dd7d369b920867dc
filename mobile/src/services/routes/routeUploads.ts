import { appendNameSuffix } from '@gabarit/core/routes/routeName';
import type { Route } from '@gabarit/core/schemas/route';
import type { RouteHeader, RouteSave } from '@gabarit/core/schemas/routeSync';
import type { AccountContext } from '../accountContext';
import { getErrorCode } from '../api/RequestError';
import type { RouteDocument } from './RouteDocument';
import type { RouteDocumentPool } from './RouteDocumentPool';
import type { RouteDownloader } from './RouteDownloader';
import { createRouteCopy } from './routeEdits';
import type { RouteOperationPayload } from './routeOperations';

/** A long route's geometry can take longer than the default timeout on a rural uplink. */
const SAVE_TIMEOUT_MS = 60_000;

interface UploadDependencies {
  pool: RouteDocumentPool;
  downloader: RouteDownloader;
  onConflictCopy(copyName: string): void;
  startPull(): void;
}

/** Registers the queue's handlers for saving and deleting a route. */
export function registerRouteUploads(
  { api, i18n, pendingOps, settings }: AccountContext,
  { pool, downloader, onConflictCopy, startPull }: UploadDependencies,
): void {
  /** The version that reached the server first keeps the ID. An open editor follows the local one to its new ID. */
  async function keepBothVersions(document: RouteDocument): Promise<void> {
    const remoteRoute = await api.get<Route>(`/routes/${document.getValue().route.id}`);
    const local = document.getValue();
    if (!local.changeSet) return;
    const name = appendNameSuffix(local.route.name, 'otherVersion', settings.getState().language);
    document.applyChanges(createRouteCopy(local, { name }));
    await document.storeChanges();
    await pool.runWithDocument(remoteRoute.id, (original) =>
      original.applyChanges({ route: remoteRoute, check: null, changeSet: null }),
    );
    onConflictCopy(name);
    // The pull fetches the check of the server's version.
    startPull();
  }

  async function uploadRoute(document: RouteDocument): Promise<void> {
    // Only a stored value is sent, so that a sequence number never names two contents after a crash.
    const { route, changeSet } = await document.storeChanges();
    if (!changeSet) return;
    try {
      const body: RouteSave = { ...route, baseRevision: route.revision, changeSet };
      const { revision } = await api.put<RouteHeader>(`/routes/${route.id}`, body, { timeout: SAVE_TIMEOUT_MS });
      const latest = document.getValue();
      // Edits discarded during the request are replaced by the next pull.
      if (latest.changeSet?.id !== changeSet.id) return;
      document.applyChanges({
        route: { ...latest.route, revision },
        changeSet: latest.changeSet === changeSet ? null : latest.changeSet,
      });
    } catch (error) {
      if (getErrorCode(error) === 'STALE_REVISION') return keepBothVersions(document);
      if (getErrorCode(error) === 'ROUTE_DELETED') document.applyChanges({ isDeleted: true });
      throw error;
    }
  }

  /** Revision 0 makes the next pull restore the server's version. A route without one is removed. */
  function discardEdits(document: RouteDocument): void {
    const { route, isDeleted } = document.getValue();
    document.applyChanges({
      route: { ...route, revision: 0 },
      changeSet: null,
      isDeleted: isDeleted || route.revision === 0,
    });
  }

  pendingOps.registerHandler<RouteOperationPayload>('saveRoute', {
    async sendPayload({ routeId }) {
      await pool.runWithDocument(routeId, uploadRoute);
    },
    describePayload: ({ name }) => ({ title: name, subtitle: i18n.t('routes.queue.saveRoute') }),
    async discardPayload({ routeId }) {
      await pool.runWithDocument(routeId, discardEdits);
      startPull();
    },
  });

  pendingOps.registerHandler<RouteOperationPayload>('deleteRoute', {
    sendPayload: ({ routeId }) => api.delete(`/routes/${routeId}`),
    describePayload: ({ name }) => ({ title: name, subtitle: i18n.t('routes.queue.deleteRoute') }),
    async discardPayload({ routeId }) {
      downloader.includeRoute(routeId);
      startPull();
    },
  });
}
