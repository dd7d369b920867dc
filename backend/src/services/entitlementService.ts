import type { Receipt } from '@gabarit/core/schemas/entitlement';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { findPurchaseOwnerId, upsertEntitlement } from '../repositories/entitlementRepository';

/** Idempotent. A purchase belongs to the first account that presents it, until that account is deleted. */
export async function redeemReceipt(
  { database, receiptVerifier }: Dependencies,
  userId: string,
  receipt: Receipt,
): Promise<void> {
  const purchase = await receiptVerifier.verifyReceipt(receipt).catch((error: Error) => {
    throw new ApiError('INVALID_RECEIPT', error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  });
  await upsertEntitlement(database, userId, purchase);
  if ((await findPurchaseOwnerId(database, purchase.purchaseId)) !== userId) {
    throw new ApiError('RECEIPT_ALREADY_USED', 'The purchase is bound to another account');
  }
}
