import { timestampSchema } from '@gabarit/core/schemas/primitives';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { ReadonlyStore } from '../../stores/persistedStore';
import { decodeStoredValue, encodeStoredValue, type StoredFormat } from '../storage/storedFormat';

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

/** Stores each operation under its own key. The state changes only after the write has succeeded. */
export interface PendingOpStore extends ReadonlyStore<{ operations: PendingOp[] }> {
  putOperation(operation: PendingOp): Promise<void>;
  deleteOperation(id: string): Promise<void>;
}

function sortOperations(operations: PendingOp[]): PendingOp[] {
  return operations.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

export async function loadPendingOpStore(storage: KeyValueStorage): Promise<PendingOpStore> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const texts = await Promise.all(keys.map(storage.getItem));
  const storedOperations = texts.filter((text) => text !== null).map((text) => decodeStoredValue(FORMAT, text));
  const { setState, ...store } = createStore(() => ({ operations: sortOperations(storedOperations) }));
  const listOtherOperations = (id: string): PendingOp[] =>
    store.getState().operations.filter((operation) => operation.id !== id);

  return {
    ...store,
    async putOperation(operation) {
      await storage.setItem(KEY_PREFIX + operation.id, encodeStoredValue(FORMAT, operation));
      setState({ operations: sortOperations([...listOtherOperations(operation.id), operation]) });
    },
    async deleteOperation(id) {
      await storage.removeItem(KEY_PREFIX + id);
      setState({ operations: listOtherOperations(id) });
    },
  };
}
