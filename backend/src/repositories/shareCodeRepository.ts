import { SHARE_CODE_LIFETIME_DAYS } from '@gabarit/core/routes/shareCode';
import type { ShareCode } from '@gabarit/core/schemas/share';
import type { Queryable } from '../database/database';
import type { RouteKey } from './routeRepository';

export type ShareCodeRow = Pick<ShareCode, 'code' | 'expiresAt'>;

/** The route's code that was issued in the last 24 hours. */
export async function findRecentShareCode(database: Queryable, routeId: string): Promise<ShareCodeRow | undefined> {
  const { rows } = await database.query<ShareCodeRow>(
    `SELECT code, expires_at AS "expiresAt" FROM share_codes
     WHERE route_id = $1 AND expires_at > now() + make_interval(days => $2)`,
    [routeId, SHARE_CODE_LIFETIME_DAYS - 1],
  );
  return rows[0];
}

/** Resolves to undefined when `code` is already in use. */
export async function insertShareCode(
  database: Queryable,
  code: string,
  { id, ownerId }: RouteKey,
): Promise<ShareCodeRow | undefined> {
  const { rows } = await database.query<ShareCodeRow>(
    `INSERT INTO share_codes (code, route_id, created_by, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(days => $4))
     ON CONFLICT DO NOTHING
     RETURNING code, expires_at AS "expiresAt"`,
    [code, id, ownerId, SHARE_CODE_LIFETIME_DAYS],
  );
  return rows[0];
}

export async function findSharedRouteKey(
  database: Queryable,
  code: string,
): Promise<(RouteKey & { ownerAlias: string }) | undefined> {
  const { rows } = await database.query(
    `SELECT route_id AS id, created_by AS "ownerId", alias AS "ownerAlias"
     FROM share_codes JOIN users ON users.id = created_by
     WHERE code = $1 AND expires_at > now()`,
    [code],
  );
  return rows[0];
}

export async function deleteExpiredShareCodes(database: Queryable): Promise<void> {
  await database.query('DELETE FROM share_codes WHERE expires_at <= now()');
}
