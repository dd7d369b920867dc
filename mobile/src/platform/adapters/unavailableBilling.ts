import type { Billing } from '../billing';

/** For a build without a billing library. Nothing is on sale, so nothing is locked. */
export function createUnavailableBilling(): Billing {
  return {
    listProducts: async () => [],
    purchase: (productId) => Promise.reject(new Error(`Product "${productId}" is not on sale`)),
    restore: async () => [],
  };
}
