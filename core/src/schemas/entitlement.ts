import { z } from 'zod';
import { timestampSchema } from './primitives';

/** The products of Gabarit Pro, under the same IDs in both stores, with the months that each one covers. */
export const PRO_PRODUCT_MONTH_COUNTS = { gabarit_pro_month: 1, gabarit_pro_year: 12 } as const;
export type ProProductId = keyof typeof PRO_PRODUCT_MONTH_COUNTS;
export const proProductIdSchema = z.enum(Object.keys(PRO_PRODUCT_MONTH_COUNTS) as ProProductId[]);

const appStoreReceiptSchema = z.object({
  store: z.literal('appStore'),
  /** The JWS representation of a StoreKit transaction. */
  signedTransaction: z.string().min(1).max(16_384),
});
export type AppStoreReceipt = z.infer<typeof appStoreReceiptSchema>;

const googlePlayReceiptSchema = z.object({
  store: z.literal('googlePlay'),
  /** The purchase's original JSON text, byte for byte. */
  purchaseData: z.string().min(1).max(4_096),
  /** Base64. */
  signature: z.string().min(1).max(1_024),
});
export type GooglePlayReceipt = z.infer<typeof googlePlayReceiptSchema>;

export const receiptSchema = z.discriminatedUnion('store', [appStoreReceiptSchema, googlePlayReceiptSchema]);
export type Receipt = z.infer<typeof receiptSchema>;

const entitlementSchema = z.object({
  productId: z.string(),
  /** Null for a purchase that never expires. */
  activeUntil: timestampSchema.nullable(),
  source: z.literal('store'),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The longest-lasting entitlement comes first. */
export const entitlementListSchema = z.object({ entitlements: z.array(entitlementSchema) });
export type EntitlementList = z.infer<typeof entitlementListSchema>;

export function findProEntitlement({ entitlements }: EntitlementList, nowMs: number): Entitlement | undefined {
  return entitlements.find(
    ({ productId, activeUntil }) =>
      productId in PRO_PRODUCT_MONTH_COUNTS && (activeUntil === null || Date.parse(activeUntil) > nowMs),
  );
}
