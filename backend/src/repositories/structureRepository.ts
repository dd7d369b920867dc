import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { Report } from '@gabarit/core/schemas/report';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import type { Queryable } from '../database/database';
import { buildReportColumns, IS_ACTIVE_REPORT } from './reportColumns';
import { PRESCRIPTION_COLUMNS, STRUCTURE_COLUMNS, toStructure, type StructureRow } from './structureColumns';
import { VIEWPORT } from './viewport';

/** `name` is that of the prepared statement, which saves more planning time than the query takes to run. */
async function selectStructures(
  database: Queryable,
  name: string,
  condition: string,
  values: unknown[],
): Promise<Structure[]> {
  const text = `SELECT ${STRUCTURE_COLUMNS} FROM structures WHERE ${condition}`;
  const { rows } = await database.query<StructureRow>({ name, text, values });
  return rows.map(toStructure);
}

/** An ID that an import merged into another structure finds that structure. */
export async function findStructure(database: Queryable, id: string): Promise<Structure | undefined> {
  const condition = 'is_active AND id = (SELECT coalesce(merged_into_id, id) FROM structures WHERE id = $1)';
  return (await selectStructures(database, 'findStructure', condition, [id])).at(0);
}

export async function listStructuresByIds(database: Queryable, ids: string[]): Promise<Structure[]> {
  if (ids.length === 0) return [];
  // The subquery hides the array's length, for each of which PostgreSQL would plan the statement anew.
  const condition = 'is_active AND id = ANY ((SELECT $1::uuid[])::uuid[]) ORDER BY id';
  return selectStructures(database, 'listStructuresByIds', condition, [ids]);
}

/** The structures of `ids`, and up to `maxCommunityCount` community structures inside `boundingBox`. */
export function listPinnedStructures(
  database: Queryable,
  ids: string[],
  boundingBox: BoundingBox,
  maxCommunityCount: number,
): Promise<Structure[]> {
  const condition = `is_active AND id = ANY ($5::uuid[] || ARRAY(
    SELECT id FROM structures WHERE is_active AND source = 'community' AND location && ${VIEWPORT} LIMIT $6
  )) ORDER BY id`;
  return selectStructures(database, 'listPinnedStructures', condition, [...boundingBox, ids, maxCommunityCount]);
}

export async function listStructureIds(
  database: Queryable,
  boundingBox: BoundingBox,
  maxCount: number,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM structures WHERE is_active AND location && ${VIEWPORT} LIMIT $5`,
    [...boundingBox, maxCount],
  );
  return rows.map(({ id }) => id);
}

export async function listPrescriptionsInForce(database: Queryable, ids: string[]): Promise<Prescription[]> {
  if (ids.length === 0) return [];
  const { rows } = await database.query<Prescription>(
    `SELECT ${PRESCRIPTION_COLUMNS} FROM prescriptions_in_force WHERE id = ANY ($1) ORDER BY kind DESC, id`,
    [ids],
  );
  return rows;
}

export async function listStructureReports(
  database: Queryable,
  structureId: string,
  viewerId: string,
  maxCount: number,
): Promise<Report[]> {
  const { rows } = await database.query<Report>(
    `SELECT ${buildReportColumns('$2')} FROM reports
     WHERE structure_id = $1 AND ${IS_ACTIVE_REPORT} ORDER BY created_at DESC LIMIT $3`,
    [structureId, viewerId, maxCount],
  );
  return rows;
}
