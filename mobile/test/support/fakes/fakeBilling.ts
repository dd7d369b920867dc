export const TEST_RECEIPT = { store: 'appStore', signedTransaction: 'header.payload.signature' };

/** Sells one product, and has no earlier purchase. Replace a method to get another outcome. */
export function createFakeBilling() {
  return {
    listProducts: async () => [{ id: 'gabarit_pro_month', priceText: '€9.99' }],
    purchase: async () => TEST_RECEIPT,
    restore: async () => [],
  };
}
