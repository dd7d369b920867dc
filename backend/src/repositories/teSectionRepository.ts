import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { TeCategory, TeSection } from '@gabarit/core/schemas/teSection';
import type { Queryable } from '../database/database';
import { VIEWPORT } from './viewport';

export async function listTeSectionIds(
  database: Queryable,
  boundingBox: BoundingBox,
  categories: readonly TeCategory[],
  maxCount: number,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM te_sections WHERE geometry && ${VIEWPORT} AND category = ANY ($5) LIMIT $6`,
    [...boundingBox, categories, maxCount],
  );
  return rows.map(({ id }) => id);
}

/** `prescription` joins the texts of a section's prescriptions in force, the particular ones first. */
export async function listTeSectionsByIds(database: Queryable, ids: string[]): Promise<TeSection[]> {
  const { rows } = await database.query<TeSection>(
    `SELECT id, category, ST_AsGeoJSON(geometry, 6)::json AS geometry, source_updated_at AS "sourceUpdatedAt",
       (SELECT string_agg(text, E'\\n\\n' ORDER BY kind DESC, id)
        FROM prescriptions_in_force WHERE id = ANY (te_sections.prescription_ids)) AS prescription
     FROM te_sections WHERE id = ANY ($1) ORDER BY id`,
    [ids],
  );
  return rows;
}
