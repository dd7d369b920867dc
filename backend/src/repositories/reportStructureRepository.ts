import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import type { StructureCandidate } from '@gabarit/core/reports/measuredStructure';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { StructureSubtype } from '@gabarit/core/schemas/structure';
import type { Queryable } from '../database/database';

interface ReportedStructure {
  id: string;
  /** The structure has left the public data, so no route check reads its measurements. */
  isRetired: boolean;
}

/** Follows a merge, because a phone can hold the ID from before an import. */
export async function findReportedStructure(database: Queryable, id: string): Promise<ReportedStructure | null> {
  const { rows } = await database.query<ReportedStructure>(
    `SELECT id, source = 'public' AND NOT is_active AS "isRetired" FROM structures
     WHERE id = (SELECT coalesce(merged_into_id, id) FROM structures WHERE id = $1)`,
    [id],
  );
  return rows[0] ?? null;
}

export async function listStructureCandidates(database: Queryable, position: Position): Promise<StructureCandidate[]> {
  const { rows } = await database.query<StructureCandidate>(
    `SELECT id, type, subtype, source FROM structures
     WHERE is_active AND location && ST_MakeEnvelope($1, $2, $3, $4, 4326)
       AND ST_DistanceSphere(location, ST_SetSRID(ST_Point($5, $6), 4326)) <= $7`,
    [...getBoundingBoxAround(position, STRUCTURE_BUFFER_M), ...position, STRUCTURE_BUFFER_M],
  );
  return rows;
}

export async function insertCommunityStructure(
  transaction: Queryable,
  position: Position,
  subtype: StructureSubtype,
): Promise<string> {
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO structures (id, type, subtype, location, source)
     VALUES (gen_random_uuid(), 'other', $1, ST_SetSRID(ST_Point($2, $3), 4326), 'community') RETURNING id`,
    [subtype, ...position],
  );
  return rows[0].id;
}
