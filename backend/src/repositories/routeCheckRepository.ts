import type { Dataset } from '@gabarit/core/schemas/dataSource';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { Measurement } from '@gabarit/core/schemas/measurement';
import type { Report } from '@gabarit/core/schemas/report';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import type { Queryable } from '../database/database';
import { SELECT_DATASETS } from './datasetRepository';
import { buildReportColumns, IS_ACTIVE_REPORT } from './reportColumns';

export interface CorridorQuery {
  boxes: BoundingBox[];
  structureIds: string[];
  prescriptionIds: string[];
  viewerId: string;
}

/** What the database knows about a route's corridor. */
export interface CorridorRecords {
  communityStructures: Pick<Structure, 'id' | 'type' | 'subtype' | 'name' | 'roadName' | 'location' | 'updatedAt'>[];
  measurements: (Measurement & { structureId: string })[];
  reports: Report[];
  /** Only those in force today. */
  prescriptions: Prescription[];
  datasets: Dataset[];
}

const RECORD_QUERIES: Record<keyof CorridorRecords, string> = {
  communityStructures: `
    SELECT id, type, subtype, name, road_name AS "roadName", ST_AsGeoJSON(location)::json AS location,
      updated_at AS "updatedAt"
    FROM structures WHERE id = ANY (ARRAY(TABLE community_structure_ids))`,
  measurements: `
    SELECT structure_id AS "structureId", id, report_id AS "reportId", dimension, value_m AS "valueM", method,
      measured_at AS "measuredAt"
    FROM latest_measurements WHERE structure_id = ANY ($2::uuid[])
    UNION ALL
    SELECT structure_id, measurement.id, report_id, dimension, value_m, method, measured_at
    FROM community_structure_ids AS community,
      LATERAL (SELECT * FROM latest_measurements WHERE structure_id = community.id OFFSET 0) AS measurement`,
  reports: `
    SELECT ${buildReportColumns('$4')} FROM reports
    WHERE id = ANY (ARRAY(
      SELECT id FROM corridor JOIN reports ON location && box WHERE ${IS_ACTIVE_REPORT}
      UNION SELECT id FROM reports WHERE structure_id = ANY ($2) AND ${IS_ACTIVE_REPORT}))`,
  prescriptions: `
    SELECT id, kind, authority, text, max_height_m AS "maxHeightM", max_width_m AS "maxWidthM",
      valid_from AS "validFrom", valid_until AS "validUntil"
    FROM prescriptions_in_force WHERE id = ANY ($3)`,
  datasets: SELECT_DATASETS,
};

const SELECT_CORRIDOR_RECORDS = `
  WITH corridor AS MATERIALIZED (
    SELECT ST_MakeEnvelope((box->0)::float8, (box->1)::float8, (box->2)::float8, (box->3)::float8, 4326) AS box
    FROM jsonb_array_elements($1) AS box
  ), community_structure_ids AS (
    SELECT DISTINCT id FROM corridor JOIN structures ON location && box WHERE is_active AND source = 'community'
  )
  SELECT ${Object.entries(RECORD_QUERIES)
    .map(([name, query]) => `(SELECT coalesce(json_agg(record), '[]') FROM (${query}) AS record) AS "${name}"`)
    .join(',\n')}`;

/** One prepared statement, because every `POST /route` waits for it. */
export async function readCorridorRecords(database: Queryable, query: CorridorQuery): Promise<CorridorRecords> {
  const { rows } = await database.query<CorridorRecords>({
    name: 'readCorridorRecords',
    text: SELECT_CORRIDOR_RECORDS,
    values: [JSON.stringify(query.boxes), query.structureIds, query.prescriptionIds, query.viewerId],
  });
  return rows[0];
}
