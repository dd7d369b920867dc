export interface VerifiedPurchase {
  /** Identifies the purchase across renewals and restores. */
  purchaseId: string;
  productId: string;
  activeUntil: string | null;
}

export interface ReceiptVerifier {
  /** Returns null for a receipt that no configured key has signed. */
  verifyReceipt(receipt: unknown): Promise<VerifiedPurchase | null>;
}
