import { DELETED_ALIAS } from '@gabarit/core/schemas/user';

/** The expiry job runs at intervals, so reads also compare the time. */
export const IS_ACTIVE_REPORT = "reports.status = 'active' AND reports.expires_at > now()";

/** Formats a timestamp as the pool's type parser does, for values that travel inside JSON. */
function formatTimestamp(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * The columns of a `Report`, for a query on `reports`. `viewerIdSql` is a placeholder, such as `$2`. A report whose
 * author that user has blocked keeps its marker and measurements, and loses its text and photos.
 */
export function buildReportColumns(viewerIdSql: string): string {
  const isAuthorBlocked = `EXISTS (
    SELECT FROM user_blocks WHERE user_id = ${viewerIdSql}::uuid AND blocked_user_id = reports.author_id)`;
  return `
    reports.id, reports.author_id AS "authorId",
    coalesce((SELECT alias FROM users WHERE users.id = reports.author_id), '${DELETED_ALIAS}') AS "authorAlias",
    reports.type, reports.structure_id AS "structureId", ST_AsGeoJSON(reports.location)::json AS location,
    CASE WHEN NOT ${isAuthorBlocked} THEN reports.text END AS text,
    CASE WHEN reports.status = 'active' AND reports.expires_at <= now() THEN 'expired' ELSE reports.status END AS status,
    reports.confirmations, reports.disputes,
    (SELECT coalesce(json_agg(json_build_object('id', id, 'width', width, 'height', height) ORDER BY created_at), '[]')
     FROM report_photos WHERE report_id = reports.id AND NOT ${isAuthorBlocked}) AS photos,
    (SELECT coalesce(json_agg(json_build_object(
       'id', id, 'reportId', report_id, 'dimension', dimension, 'valueM', value_m, 'method', method,
       'measuredAt', ${formatTimestamp('reports.created_at')}) ORDER BY dimension), '[]')
     FROM measurements WHERE report_id = reports.id) AS measurements,
    ${formatTimestamp('reports.created_at')} AS "createdAt", ${formatTimestamp('reports.expires_at')} AS "expiresAt",
    reports.revision, ${isAuthorBlocked} AS "isAuthorBlocked"`;
}
