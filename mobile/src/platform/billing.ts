import type { ProProductId, Receipt } from '@gabarit/core/schemas/entitlement';

export interface Product {
  id: ProProductId;
  /** As the store writes it, with its currency. */
  priceText: string;
}

/** The billing of the phone's app store. */
export interface Billing {
  listProducts(): Promise<Product[]>;
  /** Resolves to null when the user cancels, and rejects when the payment fails. */
  purchase(productId: ProProductId): Promise<Receipt | null>;
  /** The current receipts of the store account. It must show no prompt, because it also runs when Pro expires. */
  restore(): Promise<Receipt[]>;
}
