import type { Dataset } from '@gabarit/core/schemas/dataSource';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { Measurement } from '@gabarit/core/schemas/measurement';
import type { Report } from '@gabarit/core/schemas/report';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import type { Queryable } from '../database/database';
import { SELECT_DATASETS } from './datasetRepository';
import { buildReportColumns, IS_ACTIVE_REPORT } from './reportColumns';
import { MEASUREMENT_COLUMNS, PRESCRIPTION_COLUMNS, STRUCTURE_COLUMNS, type StructureRow } from './structureColumns';

/** An absent list selects nothing. */
export interface CorridorQuery {
  boxes?: BoundingBox[];
  structureIds?: string[];
  prescriptionIds?: string[];
}

/** What the database knows about a route's corridor. */
export interface CorridorRecords {
  communityStructures: StructureRow[];
  measurements: (Measurement & { structureId: string })[];
  reports: Report[];
  /** Only those in force today. */
  prescriptions: Prescription[];
  datasets: Dataset[];
}

export type CorridorRecordReader = (query: CorridorQuery) => Promise<CorridorRecords>;

const RECORD_QUERIES: Record<keyof CorridorRecords, string> = {
  communityStructures: `
    SELECT ${STRUCTURE_COLUMNS} FROM structures
    WHERE id = ANY (ARRAY(
      SELECT id FROM corridor JOIN structures ON location && box WHERE is_active AND source = 'community'))`,
  measurements: `
    SELECT structure_id AS "structureId", ${MEASUREMENT_COLUMNS}
    FROM latest_measurements WHERE structure_id = ANY ($2)`,
  reports: `
    SELECT ${buildReportColumns('$4')} FROM reports
    WHERE id = ANY (ARRAY(
      SELECT id FROM corridor JOIN reports ON location && box WHERE ${IS_ACTIVE_REPORT}
      UNION SELECT id FROM reports WHERE structure_id = ANY ($2) AND ${IS_ACTIVE_REPORT}))`,
  prescriptions: `SELECT ${PRESCRIPTION_COLUMNS} FROM prescriptions_in_force WHERE id = ANY ($3)`,
  datasets: SELECT_DATASETS,
};

/** The boxes are JSON: given an array, whose length it can read, PostgreSQL plans the statement anew on every call. */
const SELECT_CORRIDOR_RECORDS = `
  WITH corridor AS MATERIALIZED (
    SELECT ST_MakeEnvelope((box->0)::float8, (box->1)::float8, (box->2)::float8, (box->3)::float8, 4326) AS box
    FROM jsonb_array_elements($1) AS box
  )
  SELECT ${Object.entries(RECORD_QUERIES)
    .map(([name, query]) => `(SELECT coalesce(json_agg(record), '[]') FROM (${query}) AS record) AS "${name}"`)
    .join(',\n')}`;

/** One prepared statement, because every `POST /route` waits for it. */
export function createCorridorRecordReader(database: Queryable, viewerId: string): CorridorRecordReader {
  return async ({ boxes = [], structureIds = [], prescriptionIds = [] }) => {
    const { rows } = await database.query<CorridorRecords>({
      name: 'readCorridorRecords',
      text: SELECT_CORRIDOR_RECORDS,
      values: [JSON.stringify(boxes), structureIds, prescriptionIds, viewerId],
    });
    return rows[0];
  };
}
