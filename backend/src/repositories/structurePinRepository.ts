import { buildPinHierarchy } from '@gabarit/core/map/pinHierarchy';
import type { MapArea } from '@gabarit/core/map/mapArea';
import type { StructureCluster } from '@gabarit/core/schemas/mapLayers';
import type { Queryable } from '../database/database';
import { insertInBatches } from './insertInBatches';
import { VIEWPORT } from './viewport';

/** Clusters the active public structures for every zoom. An import calls it before it commits. */
export async function refreshStructurePins(transaction: Queryable): Promise<void> {
  const { rows } = await transaction.query<{ id: string; lng: number; lat: number }>(
    `SELECT id, ST_X(location) AS lng, ST_Y(location) AS lat
     FROM structures WHERE is_active AND source = 'public' ORDER BY id`,
  );
  await transaction.query('DELETE FROM structure_pins');
  await insertInBatches(
    transaction,
    `INSERT INTO structure_pins (zooms, location, structure_count, structure_id)
     SELECT int4range("minZoom", "maxZoom", '[]'), ST_SetSRID(ST_Point("position"[1], "position"[2]), 4326), count,
       "structureId"
     FROM json_to_recordset($1) AS record (
       "minZoom" integer, "maxZoom" integer, "position" float8[], count integer, "structureId" uuid)`,
    buildPinHierarchy(rows.map(({ id, lng, lat }) => ({ id, position: [lng, lat] }))),
  );
  await transaction.query('ANALYZE structure_pins');
}

type PinRow = StructureCluster & { structureId: string | null };

export async function listStructurePins(database: Queryable, { boundingBox, zoom }: MapArea): Promise<PinRow[]> {
  const { rows } = await database.query<PinRow>({
    name: 'listStructurePins',
    text: `SELECT ST_AsGeoJSON(location, 6)::json AS location, structure_count AS count, upper(zooms) AS "expansionZoom",
       structure_id AS "structureId"
     FROM structure_pins WHERE zooms @> $5::integer AND location && ${VIEWPORT}`,
    values: [...boundingBox, zoom],
  });
  return rows;
}
