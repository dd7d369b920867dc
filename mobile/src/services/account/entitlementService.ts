import { entitlementListSchema, type EntitlementList, type Receipt } from '@gabarit/core/schemas/entitlement';
import { randomUUID } from 'expo-crypto';
import { createPersistedStore, type ReadonlyStore } from '../../stores/persistedStore';
import type { AccountContext } from '../accountContext';
import { getErrorCode } from '../api/RequestError';
import { createSerialExecutor } from '../storage/serialExecutor';
import type { StoredFormat } from '../storage/storedFormat';
import { scheduleRefresh } from './scheduleRefresh';

const FORMAT: StoredFormat<EntitlementList> = { name: 'entitlements', version: 1, schema: entitlementListSchema };
export const RECEIPT_OPERATION_KIND = 'verifyReceipt';

export interface EntitlementService {
  /** The server's last answer. It is kept on the phone, so that Pro works offline until it expires. */
  store: ReadonlyStore<EntitlementList>;
  /** Rejects when the server refuses the receipt. One that cannot reach the server is queued, since it is paid for. */
  redeemReceipt(receipt: Receipt): Promise<void>;
  /** Verifies every receipt that the app store holds, then rejects with the first failure, if any. */
  restorePurchases(): Promise<void>;
}

function isReceiptRefusal(error: unknown): boolean {
  return ['INVALID_INPUT', 'INVALID_RECEIPT', 'RECEIPT_ALREADY_USED'].includes(getErrorCode(error));
}

export async function createEntitlementService(context: AccountContext): Promise<EntitlementService> {
  const { api, i18n, pendingOps, platform, storage } = context;
  const store = createPersistedStore(storage.keyValues, FORMAT, { entitlements: [] });
  await store.loadState();
  const runSerially = createSerialExecutor();

  /** One request at a time, so that a slow refresh cannot undo a purchase. */
  function storeEntitlements(fetchEntitlements: () => Promise<EntitlementList>): Promise<void> {
    return runSerially(async () => store.saveState(entitlementListSchema.parse(await fetchEntitlements())));
  }

  function verifyReceipt(receipt: Receipt): Promise<void> {
    return storeEntitlements(() => api.post('/entitlements/verify', receipt));
  }

  async function restorePurchases(): Promise<void> {
    const receipts = await platform.billing.restore();
    const results = await Promise.allSettled(receipts.map(verifyReceipt));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function refreshEntitlements(): Promise<void> {
    const hadEntitlement = store.getState().entitlements.length > 0;
    await storeEntitlements(() => api.get('/entitlements'));
    // The server learns of a renewal only from its receipt.
    if (hadEntitlement && store.getState().entitlements.length === 0) await restorePurchases();
  }

  pendingOps.registerHandler<Receipt>(RECEIPT_OPERATION_KIND, {
    sendPayload: verifyReceipt,
    describePayload: () => ({ title: i18n.t('store.queuedPurchase') }),
  });
  scheduleRefresh(context, refreshEntitlements);

  return {
    store,
    async redeemReceipt(receipt) {
      try {
        await verifyReceipt(receipt);
      } catch (error) {
        if (isReceiptRefusal(error)) throw error;
        await pendingOps.enqueueOperation({ id: randomUUID(), kind: RECEIPT_OPERATION_KIND, payload: receipt });
      }
    },
    restorePurchases,
  };
}
