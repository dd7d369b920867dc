import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { NewReport, Report, ReportDetail } from '@gabarit/core/schemas/report';
import type { Queryable } from '../database/database';
import { buildReportColumns, IS_ACTIVE_REPORT } from './reportColumns';

export interface ReportChange {
  report: Report;
  /** The users who have blocked the report's author. */
  blockingUserIds: string[];
}

/** Finds a report of any status. */
export async function findReport(database: Queryable, id: string, viewerId: string): Promise<ReportDetail | null> {
  const { rows } = await database.query<ReportDetail>({
    name: 'findReport',
    text: `SELECT ${buildReportColumns('$2')}, withdrawn_at IS NOT NULL AS "isWithdrawn",
             (SELECT vote FROM report_votes WHERE report_id = $1 AND user_id = $2) AS "viewerVote",
             EXISTS (SELECT FROM report_flags WHERE report_id = $1 AND user_id = $2) AS "isFlaggedByViewer"
           FROM reports WHERE id = $1`,
    values: [id, viewerId],
  });
  return rows[0] ?? null;
}

/** Each report as JSON text: decoding and encoding hundreds of them would occupy the main thread for milliseconds. */
export async function listActiveReportsAsJson(
  database: Queryable,
  box: BoundingBox,
  viewerId: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await database.query<{ json: string }>({
    name: 'listActiveReportsAsJson',
    text: `SELECT to_json(report)::text AS json FROM (
       SELECT * FROM reports WHERE ${IS_ACTIVE_REPORT} AND location && ST_MakeEnvelope($1, $2, $3, $4, 4326)
       ORDER BY created_at DESC LIMIT $6
     ) AS reports, LATERAL (SELECT ${buildReportColumns('$5')}) AS report ORDER BY created_at DESC`,
    values: [...box, viewerId, limit],
  });
  return rows.map(({ json }) => json);
}

export async function listReportChanges(database: Queryable, ids: string[]): Promise<ReportChange[]> {
  const { rows } = await database.query<Report & Pick<ReportChange, 'blockingUserIds'>>({
    name: 'listReportChanges',
    text: `SELECT ${buildReportColumns('NULL')},
             ARRAY(SELECT user_id::text FROM user_blocks WHERE blocked_user_id = author_id) AS "blockingUserIds"
           FROM reports WHERE id = ANY ($1::uuid[]) ORDER BY array_position($1::uuid[], id)`,
    values: [ids],
  });
  return rows.map(({ blockingUserIds, ...report }) => ({ report, blockingUserIds }));
}

/** Serializes the transactions that create the same report, which has no row to lock yet. */
export async function lockReportId(transaction: Queryable, id: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [id]);
}

export async function lockReport(transaction: Queryable, id: string): Promise<void> {
  await transaction.query('SELECT FROM reports WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

/** A report that arrives after its expiry is stored as expired, so that its measurements still count. */
export async function insertReport(
  transaction: Queryable,
  report: NewReport & Pick<Report, 'authorId' | 'createdAt' | 'expiresAt'>,
): Promise<void> {
  const { id, authorId, type, structureId, location, text, createdAt, expiresAt, measurements } = report;
  await transaction.query(
    `INSERT INTO reports (id, author_id, type, structure_id, location, text, created_at, expires_at, status)
     VALUES ($1, $2, $3, $4, ST_SetSRID(ST_Point($5, $6), 4326), nullif($7, ''), $8, $9,
       CASE WHEN $9::timestamptz > now() THEN 'active' ELSE 'expired' END)`,
    [id, authorId, type, structureId, ...location.coordinates, text, createdAt, expiresAt],
  );
  for (const { dimension, valueM, method } of measurements) {
    await transaction.query(
      'INSERT INTO measurements (report_id, dimension, value_m, method) VALUES ($1, $2, $3, $4)',
      [id, dimension, valueM, method],
    );
  }
}

export async function markReportWithdrawn(transaction: Queryable, id: string): Promise<void> {
  await transaction.query(
    `UPDATE reports SET withdrawn_at = now(), status = 'expired', expires_at = least(expires_at, now()), text = NULL
     WHERE id = $1 AND withdrawn_at IS NULL`,
    [id],
  );
}
