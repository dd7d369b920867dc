import { randomUUID } from 'node:crypto';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';

/** Inserts an active report. `heightM` adds a laser measurement to it. */
export async function insertReportRow(database, { position, structureId = null, heightM, status = 'active' }) {
  const id = randomUUID();
  await database.query(
    `INSERT INTO reports (id, type, structure_id, location, status, created_at, expires_at)
     VALUES ($1, 'structure_damage', $2, ST_Point($3, $4, 4326), $5, clock_timestamp(), now() + interval '1 day')`,
    [id, structureId, ...position, status],
  );
  if (heightM) {
    const sql = "INSERT INTO measurements (report_id, dimension, value_m, method) VALUES ($1, 'height', $2, 'laser')";
    await database.query(sql, [id, heightM]);
  }
  return id;
}

export async function insertCommunityStructureRow(database, { position, heightM }) {
  const structureId = randomUUID();
  await database.query(
    "INSERT INTO structures (id, type, location, source) VALUES ($1, 'other', ST_Point($2, $3, 4326), 'community')",
    [structureId, ...position],
  );
  await insertReportRow(database, { position, structureId, heightM });
}

export async function insertPassageRow(database, structureId) {
  await database.query(
    "INSERT INTO passage_logs (id, structure_id, passed_at, convoy, direction) VALUES ($1, $2, now(), $3, 'forward')",
    [randomUUID(), structureId, TEST_CONVOY],
  );
}
