import type { Passage, PassageHistoryEntry } from '@gabarit/core/schemas/passage';
import type { Queryable } from '../database/database';

/** A convoy and its escorts log the same passage within this interval. */
const GROUPING_INTERVAL = '30 minutes';

/**
 * Stores each passage once, under the structure that absorbed its own if there is one. A time in the future, from a
 * phone with a wrong clock, becomes the present. Returns the structure IDs that do not exist.
 */
export async function insertPassages(database: Queryable, userId: string, passages: Passage[]): Promise<string[]> {
  const { rows } = await database.query<{ structureId: string }>(
    `WITH batch AS (
       SELECT passage.*, coalesce(structures.merged_into_id, structures.id) AS current_structure_id
       FROM jsonb_to_recordset($2)
         AS passage (id uuid, "structureId" uuid, "passedAt" timestamptz, convoy jsonb, direction text)
       LEFT JOIN structures ON structures.id = passage."structureId"
     ), insertion AS (
       INSERT INTO passage_logs (id, structure_id, user_id, passed_at, convoy, direction)
       SELECT id, current_structure_id, $1, least("passedAt", now()), convoy, direction
       FROM batch WHERE current_structure_id IS NOT NULL
       ON CONFLICT (id) DO NOTHING
     )
     SELECT DISTINCT "structureId" FROM batch WHERE current_structure_id IS NULL`,
    [userId, JSON.stringify(passages.map((passage) => ({ ...passage, passedAt: new Date(passage.passedAt) })))],
  );
  return rows.map(({ structureId }) => structureId);
}

/** A structure's convoy history, newest first. Of logs that describe one passage, the earliest stands for all. */
export async function listPassageHistory(
  database: Queryable,
  structureId: string,
  maxEntryCount: number,
): Promise<PassageHistoryEntry[]> {
  const { rows } = await database.query<PassageHistoryEntry>(
    `SELECT id, passed_at AS "passedAt", convoy, direction
     FROM passage_logs AS passage
     WHERE structure_id = $1 AND NOT EXISTS (
       SELECT FROM passage_logs AS earlier
       WHERE earlier.structure_id = $1 AND earlier.convoy = passage.convoy AND earlier.direction = passage.direction
         AND earlier.passed_at BETWEEN passage.passed_at - $2::interval AND passage.passed_at
         AND (earlier.passed_at, earlier.id) < (passage.passed_at, passage.id)
     )
     ORDER BY passed_at DESC, id
     LIMIT $3`,
    [structureId, GROUPING_INTERVAL, maxEntryCount],
  );
  return rows;
}
