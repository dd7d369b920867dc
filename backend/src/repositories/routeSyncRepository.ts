import type { ChangeSet } from '@gabarit/core/schemas/routeSync';
import type { Queryable } from '../database/database';
import type { RouteKey } from './routeRepository';

/** `revision` is the one that the change set's last applied save produced. */
type AppliedChangeSet = ChangeSet & { revision: number };

export async function findChangeSet(
  database: Queryable,
  routeId: string,
  changeSetId: string,
): Promise<AppliedChangeSet | undefined> {
  const { rows } = await database.query<AppliedChangeSet>(
    'SELECT id, sequence_number AS "sequenceNumber", revision FROM route_change_sets WHERE route_id = $1 AND id = $2',
    [routeId, changeSetId],
  );
  return rows[0];
}

export async function upsertChangeSet(
  database: Queryable,
  routeId: string,
  { id, sequenceNumber, revision }: AppliedChangeSet,
): Promise<void> {
  await database.query(
    `INSERT INTO route_change_sets (route_id, id, sequence_number, revision) VALUES ($1, $2, $3, $4)
     ON CONFLICT (route_id, id) DO UPDATE SET sequence_number = $3, revision = $4, applied_at = now()`,
    [routeId, id, sequenceNumber, revision],
  );
}

export async function deleteOldChangeSets(database: Queryable, retentionDays: number): Promise<void> {
  await database.query('DELETE FROM route_change_sets WHERE applied_at < now() - make_interval(days => $1)', [
    retentionDays,
  ]);
}

export async function insertTombstone(database: Queryable, { id, ownerId }: RouteKey): Promise<void> {
  await database.query('INSERT INTO deleted_routes (id, owner_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    id,
    ownerId,
  ]);
}

export async function hasTombstone(database: Queryable, { id, ownerId }: RouteKey): Promise<boolean> {
  const { rows } = await database.query('SELECT FROM deleted_routes WHERE id = $1 AND owner_id = $2', [id, ownerId]);
  return rows.length > 0;
}

export async function listDeletedRouteIds(database: Queryable, ownerId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>('SELECT id FROM deleted_routes WHERE owner_id = $1', [ownerId]);
  return rows.map(({ id }) => id);
}
