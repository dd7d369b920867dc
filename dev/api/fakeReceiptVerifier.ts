import type { ReceiptVerifier } from '@gabarit/backend/adapters/receiptVerifier';

export function createFakeReceiptVerifier(): ReceiptVerifier {
  return { verifyReceipt: async () => null };
}
