import type { BlockedUser } from '@gabarit/core/schemas/moderation';
import type { Queryable } from '../database/database';

/** Returns false when `blockedUserId` names no account. */
export async function upsertBlock(database: Queryable, userId: string, blockedUserId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO user_blocks (user_id, blocked_user_id) SELECT $1, id FROM users WHERE id = $2
     ON CONFLICT (user_id, blocked_user_id) DO UPDATE SET blocked_at = user_blocks.blocked_at`,
    [userId, blockedUserId],
  );
  return rowCount === 1;
}

export async function deleteBlock(database: Queryable, userId: string, blockedUserId: string): Promise<void> {
  await database.query('DELETE FROM user_blocks WHERE user_id = $1 AND blocked_user_id = $2', [userId, blockedUserId]);
}

export async function listBlockedUsers(database: Queryable, userId: string): Promise<BlockedUser[]> {
  const { rows } = await database.query<BlockedUser>(
    `SELECT id, alias, blocked_at AS "blockedAt" FROM user_blocks JOIN users ON id = blocked_user_id
     WHERE user_id = $1 ORDER BY blocked_at DESC`,
    [userId],
  );
  return rows;
}
