// Offline verification of a Google Play purchase: JSON text signed with the app's licensing key, by RSA over SHA-1.
import { verify, type KeyObject } from 'node:crypto';
import {
  PRO_PRODUCT_MONTH_COUNTS,
  proProductIdSchema,
  type GooglePlayReceipt,
} from '@gabarit/core/schemas/entitlement';
import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import type { VerifiedPurchase } from './verifiedPurchase';

const PURCHASED_STATE = 0;

const purchaseDataSchema = z.object({
  packageName: z.string(),
  productId: proProductIdSchema,
  purchaseToken: z.string(),
  purchaseState: z.literal(PURCHASED_STATE),
  /** Milliseconds since the epoch. */
  purchaseTime: z.number(),
});

/** The signed text states no expiry, so a purchase covers its product's period once. */
export function parseGooglePlayPurchase(purchaseData: string, packageName: string): VerifiedPurchase {
  const purchase = purchaseDataSchema.parse(JSON.parse(purchaseData));
  if (purchase.packageName !== packageName) throw new Error(`Expected the packageName ${packageName}`);
  const purchasedAt = new Date(purchase.purchaseTime);
  return {
    purchaseId: `googlePlay:${purchase.purchaseToken}`,
    productId: purchase.productId,
    purchasedAt,
    signedAt: purchasedAt,
    activeUntil: addMonths(purchasedAt, PRO_PRODUCT_MONTH_COUNTS[purchase.productId]),
  };
}

export function verifyGooglePlayReceipt(
  { purchaseData, signature }: GooglePlayReceipt,
  { publicKey, packageName }: { publicKey: KeyObject; packageName: string },
): VerifiedPurchase {
  if (!verify('sha1', Buffer.from(purchaseData), publicKey, Buffer.from(signature, 'base64'))) {
    throw new Error('signature does not match purchaseData');
  }
  return parseGooglePlayPurchase(purchaseData, packageName);
}
