import type { ProProductId } from '@gabarit/core/schemas/entitlement';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Tone } from '../../constants/theme';
import { RECEIPT_OPERATION_KIND } from '../../services/account/entitlementService';
import { RequestError } from '../../services/api/RequestError';
import { useAccount } from '../useServices';

interface Purchases {
  isPurchasing: boolean;
  isRestoring: boolean;
  /** A paid receipt has not reached the server yet. */
  hasQueuedPurchase: boolean;
  /** Why the last action unlocked nothing. Null after a cancellation, which needs no explanation. */
  notice: { message: string; tone: Tone } | null;
  purchaseProduct(productId: ProProductId): void;
  restorePurchases(): void;
}

export function usePurchases(): Purchases {
  const { t } = useTranslation();
  const { entitlements, pendingOps, platform } = useAccount();
  const hasQueuedPurchase = useStore(pendingOps.store, ({ operations }) =>
    operations.some(({ kind }) => kind === RECEIPT_OPERATION_KIND),
  );
  const purchase = useMutation({
    async mutationFn(productId: ProProductId) {
      const receipt = await platform.billing.purchase(productId);
      if (receipt) await entitlements.redeemReceipt(receipt);
    },
  });
  const restore = useMutation({ mutationFn: entitlements.restorePurchases });

  function getNotice(): Purchases['notice'] {
    const error = purchase.error ?? restore.error;
    if (error instanceof RequestError) return { message: t(`errors.${error.code}`), tone: 'error' };
    if (error) return { message: t(purchase.error ? 'store.purchaseFailed' : 'store.unreachable'), tone: 'error' };
    return restore.isSuccess ? { message: t('store.nothingToRestore'), tone: 'neutral' } : null;
  }

  return {
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    hasQueuedPurchase,
    notice: getNotice(),
    purchaseProduct(productId) {
      restore.reset();
      purchase.mutate(productId);
    },
    restorePurchases() {
      purchase.reset();
      restore.mutate();
    },
  };
}
