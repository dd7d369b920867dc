import { createSchedule } from '@gabarit/core/routes/routeStatus';
import type { Route, RouteContent } from '@gabarit/core/schemas/route';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { ReadonlyStore } from '../../stores/persistedStore';
import type { AccountContext } from '../accountContext';
import { fetchDocumentCheck } from './routeChecks';
import type { RouteDocument } from './RouteDocument';
import type { RouteDocumentPool } from './RouteDocumentPool';
import { alignCheck, applyEdit } from './routeEdits';
import { getRouteOperationId } from './routeOperations';

/**
 * `new`: a draft without an edit, which is not stored. `waitingForNetwork`: stored on the phone, not yet on the
 * server. `syncFailed`: stored on the phone, and failed in the queue. `storageFailed`: held in memory only.
 */
export type SaveState = 'new' | 'saving' | 'saved' | 'waitingForNetwork' | 'syncFailed' | 'storageFailed';

export interface OpenRouteState {
  /** After a sync conflict, the user's version continues under a new `id` and `name`. */
  route: Route;
  /** Always refers to `route.geometry` and `route.convoy`. */
  check: RouteCheck | null;
  saveState: SaveState;
  /** Incremented each time another device's version replaces `route`. */
  remoteChangeCount: number;
  isDeleted: boolean;
}

export interface OpenRoute extends ReadonlyStore<OpenRouteState> {
  /** Applies an edit at once and autosaves it. Pass `check` with a new geometry. */
  updateRoute(changes: Partial<RouteContent>, check?: RouteCheck): void;
  /** Stores a check of the current geometry on the phone, without queueing a save. */
  storeCheck(check: RouteCheck): void;
  /** Checks the current geometry again on the server. The result is dropped if the geometry changes meanwhile. */
  recheckRoute(signal?: AbortSignal): Promise<void>;
  /** Resolves once every edit is stored on the phone and queued. */
  flushChanges(): Promise<void>;
  /** Moves a draft to `saved`, and flushes. */
  saveRoute(): Promise<void>;
  /** Sets or clears the departure date, and flushes. */
  scheduleRoute(departureAt: string | null): Promise<void>;
  /** Flushes and releases the route. Later changes are ignored. */
  closeRoute(): Promise<void>;
}

function getSaveState(document: RouteDocument, { pendingOps, connection }: AccountContext): SaveState {
  const { current, stored, hasWriteFailed } = document.store.getState();
  if (hasWriteFailed) return 'storageFailed';
  if (!current.changeSet) return current.route.revision === 0 ? 'new' : 'saved';
  if (current.changeSet !== stored.changeSet) return 'saving';
  const operation = pendingOps.findOperation(getRouteOperationId(current.route.id));
  if (operation?.status === 'failed') return 'syncFailed';
  return connection.getState().canSend && !operation?.attempts ? 'saving' : 'waitingForNetwork';
}

export function createOpenRoute(document: RouteDocument, pool: RouteDocumentPool, context: AccountContext): OpenRoute {
  function computeState(): OpenRouteState {
    const { route, check, isDeleted } = document.getValue();
    const { remoteChangeCount } = document.store.getState();
    return { route, check, isDeleted, remoteChangeCount, saveState: getSaveState(document, context) };
  }

  const { setState, ...store } = createStore(computeState);
  const unsubscribers = [document.store, context.pendingOps.store, context.connection].map((source) =>
    source.subscribe(() => {
      const state = computeState();
      if (!shallow(state, store.getState())) setState(state);
    }),
  );
  let isClosed = false;

  const applyChanges: RouteDocument['applyChanges'] = (changes) => {
    if (isClosed || context.closeSignal.aborted || document.getValue().isDeleted) return;
    document.applyChanges(changes);
    // Android pauses the autosave timer in the background.
    if (!context.platform.deviceStatus.getState().isForeground) void document.tryStoreChanges();
  };

  const openRoute: OpenRoute = {
    ...store,
    updateRoute: (changes, check) => applyChanges(applyEdit(document.getValue(), changes, check)),
    storeCheck: (check) => applyChanges({ check: alignCheck(check, document.getValue().route) }),
    async recheckRoute(signal) {
      const check = await fetchDocumentCheck(context.api, document, signal);
      if (check) openRoute.storeCheck(check);
    },
    async flushChanges() {
      await document.storeChanges();
    },
    saveRoute() {
      if (document.getValue().route.status === 'draft') openRoute.updateRoute({ status: 'saved' });
      return openRoute.flushChanges();
    },
    scheduleRoute(departureAt) {
      openRoute.updateRoute(createSchedule(departureAt));
      return openRoute.flushChanges();
    },
    async closeRoute() {
      if (isClosed) return;
      isClosed = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await pool.releaseDocument(document);
    },
  };
  return openRoute;
}
