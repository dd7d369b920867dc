import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { createSerialExecutor } from '../services/storage/serialExecutor';
import { decodeStoredValue, encodeStoredValue, type StoredFormat } from '../services/storage/storedFormat';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

/** A zustand store kept under the key `format.name`. */
export interface PersistedStore<State> extends ReadonlyStore<State> {
  loadState(): Promise<void>;
  /** Updates the state at once, and resolves when it is stored. */
  saveState(changes: Partial<State>): Promise<void>;
}

export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  format: StoredFormat<State>,
  initialState: State,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => initialState);
  const runSerially = createSerialExecutor();
  return {
    ...store,
    async loadState() {
      const text = await storage.getItem(format.name);
      if (text !== null) setState(decodeStoredValue(format, text));
    },
    saveState(changes) {
      setState(changes);
      return runSerially(() => storage.setItem(format.name, encodeStoredValue(format, store.getState())));
    },
  };
}
