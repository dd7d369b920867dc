import type { Queryable } from '@gabarit/backend/database/database';
import { insertReport } from '@gabarit/backend/repositories/reportRepository';
import { toPoint } from '@gabarit/core/geometry/position';
import { computeExpiry } from '@gabarit/core/reports/expiry';
import { PASSAGES, REPORTS, type DemoPassage, type DemoReport } from './description/communityData';
import { locatePoint } from './description/localPoint';
import { getStructurePosition, type RoadNetwork } from './generator/way';
import { createSeededId } from './installDemoCleanup';

const HOUR_MS = 3_600_000;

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
  const isOnStructure = typeof location === 'string';
  const createdAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
  const { rows: authors } = await database.query<{ id: string }>('SELECT id FROM users WHERE email = $1', [email]);
  await insertReport(database, {
    id: createSeededId(),
    authorId: authors[0]?.id ?? null,
    type,
    structureId: isOnStructure ? await findStructureId(database, network, location) : null,
    location: toPoint(isOnStructure ? getStructurePosition(network, location) : locatePoint(location)),
    text,
    measurements: measurement ? [measurement] : [],
    createdAt,
    expiresAt: computeExpiry(type, createdAt),
  });
}

async function seedPassage(database: Queryable, network: RoadNetwork, passage: DemoPassage): Promise<void> {
  for (const name of passage.structureNames) {
    await database.query(
      `INSERT INTO passage_logs (id, structure_id, user_id, passed_at, convoy, direction)
       VALUES ($1, $2, (SELECT id FROM users WHERE email = $3), now() - make_interval(days => $4), $5, $6)`,
      [
        createSeededId(),
        await findStructureId(database, network, name),
        passage.email,
        passage.ageDays,
        passage.convoy,
        passage.direction,
      ],
    );
  }
}
