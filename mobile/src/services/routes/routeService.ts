import { appendNameSuffix } from '@gabarit/core/routes/routeName';
import { routeSchema, type Route } from '@gabarit/core/schemas/route';
import type { ImportRequest, ShareCode } from '@gabarit/core/schemas/share';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import type { AccountContext } from '../accountContext';
import { getFormatter } from '../i18n/formatter';
import { logFailure } from '../logFailure';
import { createOpenRoute, type OpenRoute } from './openRoute';
import type { RouteDocument } from './RouteDocument';
import { RouteDocumentPool } from './RouteDocumentPool';
import { RouteDownloader } from './RouteDownloader';
import { createRouteCopy } from './routeEdits';
import { enqueueRouteOperation, getRouteOperationId, listQueuedRouteIds } from './routeOperations';
import { loadRouteStorage, type RouteSummaryStore } from './routeStorage';
import { registerRouteUploads } from './routeUploads';

/** The account's routes. Every read and write goes to the phone first; the server follows through the queue. */
export interface RouteService {
  summaries: RouteSummaryStore;
  /** The name of the copy made by the last sync conflict, until the user has acknowledged it. */
  syncConflict: StoreApi<{ copyName: string | null }>;
  /** A draft with a default name. It is not stored until its first edit. The caller closes it. */
  createDraft(): OpenRoute;
  /** Resolves to null when the phone has no such route. The caller closes it. */
  openRoute(routeId: string): Promise<OpenRoute | null>;
  /** Resolves to the ID of a new draft with the same content. */
  duplicateRoute(routeId: string): Promise<string | null>;
  deleteRoute(routeId: string): Promise<void>;
  /** Stores and queues the edits of every open route. */
  flushChanges(): Promise<void>;
  /** Fetches the routes that other devices have added, changed or deleted. */
  pullRoutes(): Promise<void>;
  /** Resolves once the server and `openRoute` hold the same version. */
  shareRoute(openRoute: OpenRoute): Promise<ShareCode>;
  /** Idempotent for one `routeId`, which becomes the ID of the copy. */
  importRoute(code: string, routeId: string): Promise<void>;
}

function createEmptyRoute({ i18n, settings, userId }: AccountContext): Route {
  const updatedAt = new Date().toISOString();
  const formatter = getFormatter(settings.getState().language);
  const name = i18n.t('routes.defaultName', {
    date: formatter.formatDate(updatedAt),
    time: formatter.formatTime(updatedAt),
  });
  return routeSchema.parse({
    id: randomUUID(),
    ownerId: userId,
    revision: 0,
    name,
    isNameAutomatic: true,
    points: [],
    updatedAt,
  });
}

export async function createRouteService(context: AccountContext): Promise<RouteService> {
  const { api, closeSignal, connection, pendingOps, platform, settings } = context;
  const storage = await loadRouteStorage(context.storage, listQueuedRouteIds(pendingOps, 'saveRoute'));
  const pool = new RouteDocumentPool(storage, pendingOps);
  const downloader = new RouteDownloader(context, pool, storage.summaries);
  const syncConflict: RouteService['syncConflict'] = createStore<{ copyName: string | null }>(() => ({
    copyName: null,
  }));

  /** A failure needs no handling here: My routes pulls again when it is shown, and reports it. */
  function startPull(): void {
    if (connection.getState().canSend) downloader.pullRoutes().catch(() => undefined);
  }

  /** A listed route whose file is damaged is restored from the server. */
  async function acquireOrRestoreDocument(routeId: string): Promise<RouteDocument | null> {
    const summary = storage.summaries.getState().summariesById.get(routeId);
    const document = await pool.acquireDocument(routeId);
    if (document || !summary) return document;
    await downloader.storeRemoteRoute(await api.get<Route>(`/routes/${routeId}`));
    return pool.acquireDocument(routeId);
  }

  /** Unsent edits whose operation is damaged would never be sent, nor replaced by a pull. */
  async function requeueEdits(document: RouteDocument): Promise<void> {
    const { route, changeSet } = document.store.getState().stored;
    const isQueued = pendingOps.findOperation(getRouteOperationId(route.id)) !== undefined;
    if (changeSet && !isQueued) await enqueueRouteOperation(pendingOps, 'saveRoute', route);
  }

  registerRouteUploads(context, {
    pool,
    downloader,
    onConflictCopy: (copyName) => syncConflict.setState({ copyName }),
    startPull,
  });
  startPull();
  connection.subscribeToReconnect(startPull);
  const unsubscribe = platform.deviceStatus.subscribe(({ isForeground }, previousStatus) => {
    if (isForeground === previousStatus.isForeground) return;
    if (isForeground) startPull();
    else pool.listDocuments().forEach((document) => void document.tryStoreChanges());
  });
  closeSignal.addEventListener('abort', () => {
    unsubscribe();
    pool.listDocuments().forEach((document) => document.cancelAutosave());
  });

  return {
    summaries: storage.summaries,
    syncConflict,
    createDraft() {
      const draft = { route: createEmptyRoute(context), check: null, changeSet: null, isDeleted: false };
      return createOpenRoute(pool.createDocument(draft), pool, context);
    },
    async openRoute(routeId) {
      const document = await acquireOrRestoreDocument(routeId);
      if (!document) return null;
      await logFailure('Queueing unsent edits', requeueEdits(document));
      return createOpenRoute(document, pool, context);
    },
    duplicateRoute: (routeId) =>
      pool.runWithDocument(routeId, async (document) => {
        const name = appendNameSuffix(document.getValue().route.name, 'copy', settings.getState().language);
        const copy = createRouteCopy(document.getValue(), { name, status: 'draft', departureAt: null });
        await pool.insertRoute(copy);
        return copy.route.id;
      }),
    async deleteRoute(routeId) {
      downloader.excludeRoute(routeId);
      await pool.runWithDocument(routeId, (document) => {
        document.applyChanges({ isDeleted: true, changeSet: null });
        return enqueueRouteOperation(pendingOps, 'deleteRoute', document.getValue().route);
      });
    },
    async flushChanges() {
      await Promise.all(pool.listDocuments().map((document) => document.storeChanges()));
    },
    pullRoutes: () => downloader.pullRoutes(),
    async shareRoute(openRoute) {
      await openRoute.flushChanges();
      await pendingOps.flushOperation(getRouteOperationId(openRoute.getState().route.id));
      // A conflict during that save moves the user's version to a new ID, with an operation of its own.
      const routeId = openRoute.getState().route.id;
      await pendingOps.flushOperation(getRouteOperationId(routeId));
      const shareCode = await api.post<ShareCode>('/share', { routeId });
      await downloader.pullRouteIfNewer({ id: routeId, revision: shareCode.revision });
      return shareCode;
    },
    async importRoute(code, routeId) {
      const request: ImportRequest = { code, id: routeId, language: settings.getState().language };
      await downloader.storeRemoteRoute(await api.post<Route>('/import', request));
    },
  };
}
