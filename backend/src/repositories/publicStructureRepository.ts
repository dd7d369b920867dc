import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import type { MergedStructure } from '@gabarit/routing/matching/mergedStructure';
import type { Queryable } from '../database/database';
import { insertInBatches } from './insertInBatches';
import { refreshStructurePins } from './structurePinRepository';

const DATA_COLUMNS = `type, subtype, name, road_name, location, max_height_m, max_width_m, max_length_m, max_weight_t,
  max_axle_load_t, is_below_signing_height, lane_heights_m, exemption, sources, prescription_ids, source, is_active,
  merged_into_id`;

/** More than `STRUCTURE_BUFFER_M` anywhere in France. It lets the spatial index narrow a search in meters. */
const BUFFER_DEG = 0.0005;

function qualifyDataColumns(tableName: string): string {
  return DATA_COLUMNS.replace(/\w+/g, `${tableName}.$&`);
}

async function stageStructures(transaction: Queryable, structures: MergedStructure[]): Promise<void> {
  await transaction.query(`
    CREATE TEMPORARY TABLE imported ON COMMIT DROP AS
    SELECT id, ${DATA_COLUMNS}, NULL::uuid[] AS absorbed_ids, true AS is_new FROM structures LIMIT 0`);
  await insertInBatches(
    transaction,
    `INSERT INTO imported
     SELECT id, type, subtype, name, "roadName", ST_GeomFromGeoJSON(location), "maxHeightM", "maxWidthM", "maxLengthM",
       "maxWeightT", "maxAxleLoadT", coalesce("isBelowSigningHeight", false), "laneHeightsM", exemption, sources,
       coalesce("prescriptionIds", '{}'), 'public', true, NULL, "absorbedIds",
       (SELECT is_active FROM structures WHERE structures.id = record.id) IS NOT TRUE
     FROM json_to_recordset($1) AS record (
       id uuid, type text, subtype text, name text, "roadName" text, location json, "maxHeightM" float8,
       "maxWidthM" float8, "maxLengthM" float8, "maxWeightT" float8, "maxAxleLoadT" float8,
       "isBelowSigningHeight" boolean, "laneHeightsM" jsonb, exemption text, sources jsonb, "prescriptionIds" text[],
       "absorbedIds" uuid[])`,
    structures.map(({ structure, absorbedIds }) => ({ absorbedIds, ...structure })),
  );
  await transaction.query('CREATE INDEX ON imported USING gist (location) WHERE is_new; ANALYZE imported');
}

/** An unchanged row keeps its `updated_at`. */
const UPSERT_STRUCTURES = `
  INSERT INTO structures (id, ${DATA_COLUMNS}) SELECT id, ${DATA_COLUMNS} FROM imported
  ON CONFLICT (id) DO UPDATE SET (${DATA_COLUMNS}, updated_at) = (${qualifyDataColumns('excluded')}, now())
  WHERE (${qualifyDataColumns('structures')}) IS DISTINCT FROM (${qualifyDataColumns('excluded')})`;

const MERGE_ABSORBED_STRUCTURES = `
  UPDATE structures SET is_active = false, merged_into_id = imported.id
  FROM imported, unnest(imported.absorbed_ids) AS absorbed_id
  WHERE structures.id = absorbed_id`;

/** A source can give the same structure a new identifier: a new one of the same kind in the same place succeeds it. */
const DEACTIVATE_MISSING_STRUCTURES = `
  UPDATE structures SET is_active = false, merged_into_id = (
    SELECT id FROM imported
    WHERE is_new AND (imported.type, imported.subtype) IS NOT DISTINCT FROM (structures.type, structures.subtype)
      AND ST_DWithin(imported.location, structures.location, ${BUFFER_DEG})
      AND ST_DistanceSphere(imported.location, structures.location) <= ${STRUCTURE_BUFFER_M}
    ORDER BY ST_DistanceSphere(imported.location, structures.location), id LIMIT 1)
  WHERE is_active AND source = 'public' AND NOT EXISTS (SELECT FROM imported WHERE imported.id = structures.id)`;

const SHORTEN_MERGE_CHAINS = `
  UPDATE structures SET merged_into_id = successor.merged_into_id
  FROM structures AS successor
  WHERE successor.id = structures.merged_into_id AND successor.merged_into_id IS NOT NULL`;

const MOVE_HISTORY = ['reports', 'passage_logs'].map(
  (tableName) => `
    UPDATE ${tableName} SET structure_id = structures.merged_into_id
    FROM structures WHERE structures.id = ${tableName}.structure_id AND structures.merged_into_id IS NOT NULL`,
);

/** A measured clearance must go on warning convoys after its structure has left the public data. */
const KEEP_MEASURED_STRUCTURES = `
  UPDATE structures SET is_active = true, source = 'community', sources = '[]', prescription_ids = '{}',
    max_height_m = NULL, max_width_m = NULL, max_length_m = NULL, max_weight_t = NULL, max_axle_load_t = NULL,
    is_below_signing_height = false, lane_heights_m = NULL, exemption = NULL, updated_at = now()
  WHERE NOT is_active AND source = 'public' AND id IN (SELECT structure_id FROM latest_measurements)`;

/** Makes `structures` the active public structures. It deletes no structure, report, measurement or passage. */
export async function syncPublicStructures(transaction: Queryable, structures: MergedStructure[]): Promise<void> {
  await stageStructures(transaction, structures);
  const statements = [
    UPSERT_STRUCTURES,
    MERGE_ABSORBED_STRUCTURES,
    DEACTIVATE_MISSING_STRUCTURES,
    SHORTEN_MERGE_CHAINS,
    ...MOVE_HISTORY,
    KEEP_MEASURED_STRUCTURES,
    'ANALYZE structures',
  ];
  for (const statement of statements) await transaction.query(statement);
  await refreshStructurePins(transaction);
}
