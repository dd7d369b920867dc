import type { FlagReason, ModeratedReport, ModerationFilter } from '@gabarit/core/schemas/moderation';
import type { Queryable } from '../database/database';
import { buildReportColumns, IS_ACTIVE_REPORT } from './reportColumns';

const OPEN_FLAGS = 'report_flags WHERE report_id = reports.id AND NOT is_reviewed';

const FILTER_CLAUSES: Record<ModerationFilter, { condition: string; order: string }> = {
  flagged: {
    condition: `withdrawn_at IS NULL AND status <> 'hidden' AND EXISTS (SELECT FROM ${OPEN_FLAGS})`,
    order: `(SELECT count(*) FROM ${OPEN_FLAGS}) DESC, created_at`,
  },
  active: { condition: IS_ACTIVE_REPORT, order: 'created_at DESC' },
  hidden: { condition: "status = 'hidden'", order: 'moderated_at DESC' },
};

/** A user has one flag on a report, so flagging it again does not reopen a reviewed one. */
export async function upsertFlag(
  database: Queryable,
  reportId: string,
  userId: string,
  reason: FlagReason,
): Promise<void> {
  await database.query(
    `INSERT INTO report_flags (report_id, user_id, reason) VALUES ($1, $2, $3)
     ON CONFLICT (report_id, user_id) DO UPDATE SET reason = excluded.reason`,
    [reportId, userId, reason],
  );
}

/** The moderator's own blocks hide nothing here. */
export async function listModeratedReports(
  database: Queryable,
  filter: ModerationFilter,
  offset: number,
  limit: number,
): Promise<ModeratedReport[]> {
  const { condition, order } = FILTER_CLAUSES[filter];
  const { rows } = await database.query<ModeratedReport>(
    `SELECT ${buildReportColumns('NULL')},
       (SELECT coalesce(json_agg(flag ORDER BY count DESC, reason), '[]')
        FROM (SELECT reason, count(*) FROM ${OPEN_FLAGS} GROUP BY reason) AS flag) AS flags
     FROM reports WHERE ${condition} ORDER BY ${order}, id OFFSET $1 LIMIT $2`,
    [offset, limit],
  );
  return rows;
}

/** Hides or shows a report and marks its flags as reviewed. Returns false for an unknown report. */
export async function reviewReport(
  database: Queryable,
  reportId: string,
  moderatorId: string,
  isHidden: boolean,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `WITH reviewed_flags AS (UPDATE report_flags SET is_reviewed = true WHERE report_id = $1)
     UPDATE reports SET moderator_id = $2, moderated_at = now(),
       status = CASE WHEN $3 THEN 'hidden' WHEN expires_at > now() THEN 'active' ELSE 'expired' END
     WHERE id = $1`,
    [reportId, moderatorId, isHidden],
  );
  return rowCount === 1;
}

/** Returns false when no account has this address. */
export async function updateRole(database: Queryable, email: string, role: 'user' | 'moderator'): Promise<boolean> {
  const { rowCount } = await database.query('UPDATE users SET role = $2 WHERE email = $1', [email, role]);
  return rowCount === 1;
}
