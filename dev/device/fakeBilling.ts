import type { Receipt } from '@gabarit/core/schemas/entitlement';
import type { Billing, Product } from '@gabarit/mobile/src/platform/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { FAKE_STORE_PACKAGE_NAME } from '../fakeStore';

const RECEIPTS_KEY = 'fakeStoreReceipts';

const PRODUCTS: Product[] = [
  { id: 'gabarit_pro_year', priceText: '89,99\u00A0€' },
  { id: 'gabarit_pro_month', priceText: '9,99\u00A0€' },
];

type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';

interface FakeBilling extends Billing {
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
}

async function readReceipts(): Promise<Receipt[]> {
  return JSON.parse((await AsyncStorage.getItem(RECEIPTS_KEY)) ?? '[]');
}

/** Grants products instantly. Like a store account's, its purchases outlive a sign-out. */
export function createFakeBilling(): FakeBilling {
  let purchaseOutcome: PurchaseOutcome = 'purchased';

  return {
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    listProducts: async () => PRODUCTS,
    async purchase(productId) {
      if (purchaseOutcome === 'cancelled') return null;
      if (purchaseOutcome === 'failed') throw new Error('The fake store declined the payment');
      const purchaseData = JSON.stringify({
        packageName: FAKE_STORE_PACKAGE_NAME,
        productId,
        purchaseToken: randomUUID(),
        purchaseState: 0,
        purchaseTime: Date.now(),
      });
      const receipt: Receipt = { store: 'googlePlay', purchaseData, signature: 'unsigned' };
      await AsyncStorage.setItem(RECEIPTS_KEY, JSON.stringify([...(await readReceipts()), receipt]));
      return receipt;
    },
    restore: readReceipts,
  };
}
