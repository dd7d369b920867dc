import { parseGooglePlayPurchase } from '@gabarit/backend/adapters/receipts/googlePlayReceipt';
import type { ReceiptVerifier } from '@gabarit/backend/adapters/receiptVerifier';
import { FAKE_STORE_PACKAGE_NAME } from '../fakeStore';

/** Accepts the receipts of the fake billing, without a signature check. */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      if (receipt.store !== 'googlePlay') throw new Error('Expected a receipt of the fake store');
      return parseGooglePlayPurchase(receipt.purchaseData, FAKE_STORE_PACKAGE_NAME);
    },
  };
}
