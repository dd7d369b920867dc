import type { Prescription } from '@gabarit/core/schemas/teSection';
import type { IgnData, IgnRoadLimit, IgnTeSection, IgnTeStructure } from '@gabarit/routing/matching/ignData';
import type { Queryable } from '../database/database';
import { insertInBatches } from './insertInBatches';
import { refreshTeOverview } from './teOverviewRepository';

const LINE_FROM_COORDINATES = `ST_GeomFromGeoJSON(json_build_object('type', 'LineString', 'coordinates', coordinates))`;

export async function replaceTeData(
  transaction: Queryable,
  data: Pick<IgnData, 'teSections' | 'teStructures'> & { prescriptions: Prescription[] },
): Promise<void> {
  // TRUNCATE would block the API's reads until the import commits.
  await transaction.query('DELETE FROM te_sections; DELETE FROM ign_te_structures; DELETE FROM prescriptions');
  await insertInBatches(
    transaction,
    `INSERT INTO prescriptions (id, kind, authority, text, max_height_m, max_width_m, valid_from, valid_until)
     SELECT * FROM json_to_recordset($1) AS record (
       id text, kind text, authority text, text text, "maxHeightM" float8, "maxWidthM" float8,
       "validFrom" date, "validUntil" date)`,
    data.prescriptions,
  );
  await insertInBatches(
    transaction,
    `INSERT INTO te_sections (id, category, road_name, geometry, prescription_ids, source_updated_at)
     SELECT id, category, "roadName", ${LINE_FROM_COORDINATES}, "prescriptionIds", "sourceUpdatedAt"
     FROM json_to_recordset($1) AS record (
       id text, category text, "roadName" text, coordinates json, "prescriptionIds" text[], "sourceUpdatedAt" date)`,
    data.teSections,
  );
  await insertInBatches(
    transaction,
    `INSERT INTO ign_te_structures
       (id, type, subtype, name, road_name, location, limits, prescription_ids, source_updated_at)
     SELECT id, type, subtype, name, "roadName", ST_SetSRID(ST_Point("position"[1], "position"[2]), 4326), limits,
       "prescriptionIds", "sourceUpdatedAt"
     FROM json_to_recordset($1) AS record (
       id text, type text, subtype text, name text, "roadName" text, "position" float8[], limits jsonb,
       "prescriptionIds" text[], "sourceUpdatedAt" date)`,
    data.teStructures,
  );
  await refreshTeOverview(transaction);
}

function insertRoadLimits(transaction: Queryable, roadLimits: IgnRoadLimit[]): Promise<void> {
  return insertInBatches(
    transaction,
    `INSERT INTO ign_road_limits
       (id, road_number, road_name, level, is_local_road, is_one_way, geometry, limits, source_updated_at)
     SELECT id, "roadNumber", "roadName", level, "isLocalRoad", "isOneWay", ${LINE_FROM_COORDINATES}, limits,
       "sourceUpdatedAt"
     FROM json_to_recordset($1) AS record (
       id text, "roadNumber" text, "roadName" text, level integer, "isLocalRoad" boolean, "isOneWay" boolean,
       coordinates json, limits jsonb, "sourceUpdatedAt" date)`,
    roadLimits,
  );
}

export async function replaceAllRoadLimits(transaction: Queryable, roadLimits: IgnRoadLimit[]): Promise<void> {
  await transaction.query('DELETE FROM ign_road_limits');
  await insertRoadLimits(transaction, roadLimits);
}

/** Replaces the limits of the BD TOPO sections in `sectionIds`, including their further parts (`ID#2`). */
export async function replaceSectionRoadLimits(
  transaction: Queryable,
  sectionIds: string[],
  roadLimits: IgnRoadLimit[],
): Promise<void> {
  await transaction.query(`DELETE FROM ign_road_limits WHERE split_part(id, '#', 1) = ANY($1)`, [sectionIds]);
  await insertRoadLimits(transaction, roadLimits);
}

export async function readIgnData(database: Queryable): Promise<IgnData> {
  const teSections = await database.query<IgnTeSection>(
    `SELECT id, category, road_name AS "roadName", ST_AsGeoJSON(geometry)::json -> 'coordinates' AS coordinates,
       prescription_ids AS "prescriptionIds", source_updated_at AS "sourceUpdatedAt"
     FROM te_sections ORDER BY id COLLATE "C"`,
  );
  const teStructures = await database.query<IgnTeStructure>(
    `SELECT id, type, subtype, name, road_name AS "roadName", ARRAY[ST_X(location), ST_Y(location)] AS position,
       limits, prescription_ids AS "prescriptionIds", source_updated_at AS "sourceUpdatedAt"
     FROM ign_te_structures ORDER BY id COLLATE "C"`,
  );
  const roadLimits = await database.query<IgnRoadLimit>(
    `SELECT id, road_number AS "roadNumber", road_name AS "roadName", level, is_local_road AS "isLocalRoad",
       is_one_way AS "isOneWay", ST_AsGeoJSON(geometry)::json -> 'coordinates' AS coordinates, limits,
       source_updated_at AS "sourceUpdatedAt"
     FROM ign_road_limits ORDER BY id COLLATE "C"`,
  );
  return { teSections: teSections.rows, teStructures: teStructures.rows, roadLimits: roadLimits.rows };
}
