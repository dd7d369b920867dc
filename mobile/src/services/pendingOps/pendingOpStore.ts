import { timestampSchema } from '@gabarit/core/schemas/primitives';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { ReadonlyStore } from '../../stores/persistedStore';
import { logFailure } from '../logFailure';
import { encodeStoredValue, type StoredFormat } from '../storage/storedFormat';
import { readStoredCollection } from '../storage/storedValues';

const pendingOpSchema = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  /** The position in the queue. The clock can move backward, so `createdAt` does not order it. */
  sequenceNumber: z.int(),
  createdAt: timestampSchema,
  attempts: z.int(),
  status: z.enum(['queued', 'failed']),
  errorCode: z.string().nullable(),
});
export type PendingOp = z.infer<typeof pendingOpSchema>;

const FORMAT: StoredFormat<PendingOp> = { name: 'pendingOp', version: 1, schema: pendingOpSchema };
const KEY_PREFIX = 'pendingOps/';

/** Stores each operation under its own key. */
export interface PendingOpStore extends ReadonlyStore<{ operations: PendingOp[] }> {
  hasDamagedOperation: boolean;
  /** The state changes only after the write has succeeded. */
  putOperation(operation: PendingOp): Promise<void>;
  /** For a stored operation's attempts and status. The state changes even on a full disk, so that the queue advances. */
  updateOperation(operation: PendingOp): Promise<void>;
  deleteOperation(id: string): Promise<void>;
}

function sortOperations(operations: PendingOp[]): PendingOp[] {
  return operations.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

export async function loadPendingOpStore(storage: KeyValueStorage): Promise<PendingOpStore> {
  const { values, damagedIds } = await readStoredCollection(storage, KEY_PREFIX, FORMAT);
  const { setState, ...store } = createStore(() => ({ operations: sortOperations(values) }));
  const listOtherOperations = (id: string): PendingOp[] =>
    store.getState().operations.filter((operation) => operation.id !== id);
  const writeOperation = (operation: PendingOp): Promise<void> =>
    storage.setItem(KEY_PREFIX + operation.id, encodeStoredValue(FORMAT, operation));
  const publishOperation = (operation: PendingOp): void =>
    setState({ operations: sortOperations([...listOtherOperations(operation.id), operation]) });

  return {
    ...store,
    hasDamagedOperation: damagedIds.length > 0,
    async putOperation(operation) {
      await writeOperation(operation);
      publishOperation(operation);
    },
    async updateOperation(operation) {
      await logFailure('Updating a pending operation', writeOperation(operation));
      publishOperation(operation);
    },
    async deleteOperation(id) {
      await storage.removeItem(KEY_PREFIX + id);
      setState({ operations: listOtherOperations(id) });
    },
  };
}
