import { randomUUID } from 'node:crypto';
import type { Queryable } from '@gabarit/backend/database/database';
import { PASSAGES, REPORTS, type DemoPassage, type DemoReport } from './description/communityData';
import { locatePoint } from './description/localPoint';
import { getStructurePosition, type RoadNetwork } from './generator/way';

/** Expects the test logins and the imported structures of `network`. */
export async function seedCommunityData(database: Queryable, network: RoadNetwork): Promise<void> {
  // The database outlives a deleted data directory, and may hold the rows of an earlier load.
  const { rowCount } = await database.query('SELECT 1 FROM reports WHERE text = $1', [REPORTS[0].text]);
  if (rowCount) return;
  for (const report of REPORTS) await seedReport(database, network, report);
  for (const passage of PASSAGES) await seedPassage(database, network, passage);
}

async function findStructureId(database: Queryable, network: RoadNetwork, name: string): Promise<string> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM structures WHERE is_active ORDER BY location <-> ST_SetSRID(ST_Point($1, $2), 4326) LIMIT 1',
    getStructurePosition(network, name),
  );
  return rows[0].id;
}

async function seedReport(database: Queryable, network: RoadNetwork, report: DemoReport): Promise<void> {
  const { email, type, location, text, ageHours, measurement } = report;
  const id = randomUUID();
  const isOnStructure = typeof location === 'string';
  const [lng, lat] = isOnStructure ? getStructurePosition(network, location) : locatePoint(location);
  const structureId = isOnStructure ? await findStructureId(database, network, location) : null;
  const lifetimeHours = type === 'roadworks' ? 336 : 72;
  await database.query(
    `INSERT INTO reports (id, author_id, type, structure_id, location, text, created_at, expires_at)
     VALUES ($1, (SELECT id FROM users WHERE email = $2), $3, $4, ST_SetSRID(ST_Point($5, $6), 4326), $7,
       now() - make_interval(hours => $8), now() + make_interval(hours => $9))`,
    [id, email, type, structureId, lng, lat, text, ageHours, lifetimeHours - ageHours],
  );
  if (!measurement) return;
  await database.query('INSERT INTO measurements (report_id, dimension, value_m, method) VALUES ($1, $2, $3, $4)', [
    id,
    measurement.dimension,
    measurement.valueM,
    measurement.method,
  ]);
}

async function seedPassage(database: Queryable, network: RoadNetwork, passage: DemoPassage): Promise<void> {
  for (const name of passage.structureNames) {
    await database.query(
      `INSERT INTO passage_logs (id, structure_id, user_id, passed_at, convoy, direction)
       VALUES (gen_random_uuid(), $1, (SELECT id FROM users WHERE email = $2), now() - make_interval(days => $3), $4, $5)`,
      [
        await findStructureId(database, network, name),
        passage.email,
        passage.ageDays,
        passage.convoy,
        passage.direction,
      ],
    );
  }
}
