import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { createSerialExecutor } from '../services/storage/serialExecutor';
import { encodeStoredValue, type StoredFormat } from '../services/storage/storedFormat';
import { readStoredValue } from '../services/storage/storedValues';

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
      const storedState = await readStoredValue(storage, format.name, format);
      if (storedState) setState(storedState);
    },
    saveState(changes) {
      setState(changes);
      return runSerially(() => storage.setItem(format.name, encodeStoredValue(format, store.getState())));
    },
  };
}
