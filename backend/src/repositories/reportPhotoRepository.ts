import type { ReportPhoto } from '@gabarit/core/schemas/report';
import type { Queryable } from '../database/database';

/** Returns false when another report has a photo with this ID. */
export async function insertPhoto(
  transaction: Queryable,
  reportId: string,
  { id, width, height }: ReportPhoto,
  objectKey: string,
): Promise<boolean> {
  // The update publishes the report's new revision.
  const { rowCount } = await transaction.query(
    `WITH photo AS (
       INSERT INTO report_photos (id, report_id, object_key, width, height) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING RETURNING report_id
     )
     UPDATE reports SET revision = revision + 1 FROM photo WHERE id = photo.report_id`,
    [id, reportId, objectKey, width, height],
  );
  return rowCount === 1;
}

export async function findPhotoKey(database: Queryable, reportId: string, photoId: string): Promise<string | null> {
  const { rows } = await database.query<{ objectKey: string }>(
    'SELECT object_key AS "objectKey" FROM report_photos WHERE report_id = $1 AND id = $2',
    [reportId, photoId],
  );
  return rows[0]?.objectKey ?? null;
}

export async function listPhotoKeys(database: Queryable, reportId: string): Promise<string[]> {
  const { rows } = await database.query<{ objectKey: string }>(
    'SELECT object_key AS "objectKey" FROM report_photos WHERE report_id = $1',
    [reportId],
  );
  return rows.map(({ objectKey }) => objectKey);
}

export async function deletePhotoRow(database: Queryable, reportId: string, objectKey: string): Promise<void> {
  await database.query('DELETE FROM report_photos WHERE report_id = $1 AND object_key = $2', [reportId, objectKey]);
}
