// A route in memory. Every change, from the user or from sync, applies to this one state synchronously and is stored
// afterwards, so a slow write or response never overwrites a newer edit.
import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '../logFailure';
import type { PendingOpQueue } from '../pendingOps/PendingOpQueue';
import type { SerialExecutor } from '../storage/serialExecutor';
import { enqueueRouteOperation } from './routeOperations';
import type { RouteStorage } from './routeStorage';
import type { StoredRoute } from './storedRoute';

const AUTOSAVE_DELAY_MS = 2_000;

export interface DocumentDependencies {
  storage: RouteStorage;
  pendingOps: PendingOpQueue;
  runSerially: SerialExecutor;
}

interface DocumentState {
  current: StoredRoute;
  /** The last value written to the phone, or the initial one. */
  stored: StoredRoute;
  hasWriteFailed: boolean;
  remoteChangeCount: number;
}

export class RouteDocument {
  readonly store: StoreApi<DocumentState>;
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    initialValue: StoredRoute,
    private readonly dependencies: DocumentDependencies,
  ) {
    this.store = createStore<DocumentState>(() => ({
      current: initialValue,
      stored: initialValue,
      hasWriteFailed: false,
      remoteChangeCount: 0,
    }));
  }

  getValue(): StoredRoute {
    return this.store.getState().current;
  }

  hasUnstoredChanges(): boolean {
    const { current, stored } = this.store.getState();
    return current !== stored;
  }

  /** A later change does not postpone the autosave, so continuous editing is stored every 2 s. */
  applyChanges(changes: Partial<StoredRoute>): void {
    this.store.setState({ current: { ...this.getValue(), ...changes } });
    this.autosaveTimer ??= setTimeout(() => void this.tryStoreChanges(), AUTOSAVE_DELAY_MS);
  }

  applyRemoteChanges(changes: Partial<StoredRoute>): void {
    this.applyChanges(changes);
    this.store.setState(({ remoteChangeCount }) => ({ remoteChangeCount: remoteChangeCount + 1 }));
  }

  /** Resolves to the value that is now on the phone. */
  storeChanges(): Promise<StoredRoute> {
    this.cancelAutosave();
    return this.dependencies.runSerially(async () => {
      const { current, stored } = this.store.getState();
      if (current !== stored) await this.writeValue(current, current.changeSet !== stored.changeSet);
      return current;
    });
  }

  /** Reports a failure through `hasWriteFailed` only. */
  async tryStoreChanges(): Promise<void> {
    await logFailure('Storing a route', this.storeChanges());
  }

  cancelAutosave(): void {
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = undefined;
  }

  private async writeValue(value: StoredRoute, isEdited: boolean): Promise<void> {
    const { storage, pendingOps } = this.dependencies;
    try {
      // Queued first: after a crash, an operation without an edit is harmless, but an edit without one is never sent.
      if (isEdited && value.changeSet) await enqueueRouteOperation(pendingOps, 'saveRoute', value.route);
      await storage.writeRoute(value);
      this.store.setState({ stored: value, hasWriteFailed: false });
    } catch (error) {
      this.store.setState({ hasWriteFailed: true });
      throw error;
    }
  }
}
