import type { Entitlement } from '@gabarit/core/schemas/entitlement';
import type { VerifiedPurchase } from '../adapters/receipts/verifiedPurchase';
import type { Queryable } from '../database/database';

export async function listActiveEntitlements(database: Queryable, userId: string): Promise<Entitlement[]> {
  const { rows } = await database.query<Entitlement>(
    `SELECT product_id AS "productId", active_until AS "activeUntil", source FROM entitlements
     WHERE user_id = $1 AND (active_until IS NULL OR active_until > now())
     ORDER BY active_until DESC NULLS FIRST`,
    [userId],
  );
  return rows;
}

/** Changes nothing when the purchase belongs to another user, or when a newer receipt of it is stored. */
export async function upsertEntitlement(
  database: Queryable,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<void> {
  await database.query(
    `INSERT INTO entitlements (purchase_id, user_id, product_id, active_until, purchased_at, signed_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (purchase_id) DO UPDATE SET product_id = $3, active_until = $4, purchased_at = $5, signed_at = $6
     WHERE entitlements.user_id = $2 AND (entitlements.purchased_at, entitlements.signed_at) < ($5, $6)`,
    [purchase.purchaseId, userId, purchase.productId, purchase.activeUntil, purchase.purchasedAt, purchase.signedAt],
  );
}

export async function findPurchaseOwnerId(database: Queryable, purchaseId: string): Promise<string | null> {
  const { rows } = await database.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM entitlements WHERE purchase_id = $1',
    [purchaseId],
  );
  return rows[0]?.userId ?? null;
}
