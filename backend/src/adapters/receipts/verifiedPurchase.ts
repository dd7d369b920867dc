import type { ProProductId } from '@gabarit/core/schemas/entitlement';

export interface VerifiedPurchase {
  /** Identifies the purchase across renewals and restores. */
  purchaseId: string;
  productId: ProProductId;
  /** The start of the paid period. */
  purchasedAt: Date;
  signedAt: Date;
  activeUntil: Date;
}
