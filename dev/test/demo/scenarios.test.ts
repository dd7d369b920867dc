import { join } from 'node:path';
import { importRoads } from '@gabarit/backend/importers/roads/importRoads';
import { insertReportRow } from '@gabarit/backend/testing/communityRows';
import { startTestApi } from '@gabarit/backend/testing/testApi';
import { getDistanceM } from '@gabarit/core/geometry/distance';
import { toLatLng } from '@gabarit/core/geometry/position';
import { TE_CATEGORIES } from '@gabarit/core/schemas/teSection';
import { readActiveVersion } from '@gabarit/routing/snapshot/snapshotStore';
import { writeAsciiMapPbf } from '@gabarit/routing/testing/asciiMap';
import express from 'express';
import supertest from 'supertest';
import { beforeAll, describe, expect, test } from 'vitest';
import { createBaseMapRouter } from '../../api/baseMapRouter';
import { seedTestLogins } from '../../api/seedTestLogins';
import {
  DEMO_BOUNDING_BOX,
  DEMO_CONVOY,
  LOW_BRIDGE_SCENARIO,
  LOW_BRIDGE_VIA_POSITIONS,
  SHOWCASE_SCENARIO,
  SINGLE_ACCESS_SCENARIO,
} from '../../demo/demoLocations';
import { generateRoadNetwork } from '../../demo/generator/generateRoadNetwork';
import { loadDemoRegion } from '../../demo/loadDemoRegion';
import { seedCommunityData } from '../../demo/seedCommunityData';

const { database, dependencies, storage, createUser } = await startTestApi();
await seedTestLogins(database);
await loadDemoRegion(database, storage.dataDirectory);
await dependencies.routingEngine.reloadSnapshot();
const { client } = await createUser();

async function planRoute({ start, end }, convoy, vias = []) {
  const points = [start, ...vias, end].map(toLatLng);
  return (await client.post('/route').send({ points, convoy }).expect(200)).body;
}

async function queryColumn(sql) {
  return (await database.query({ text: sql, rowMode: 'array' })).rows.flat();
}

describe('the low bridge scenario', () => {
  test('is 3 km long with one right turn', async () => {
    const route = await planRoute(LOW_BRIDGE_SCENARIO, null);

    expect(route.distanceM / 1_000).toBeCloseTo(3.1, 1);
    expect(route.maneuvers).toMatchObject([
      { type: 'depart' },
      { type: 'turn', direction: 'right' },
      { type: 'arrive' },
    ]);
  });

  test('meets only the 4.30 m bridge, after 1.6 km', async () => {
    const { structures } = await planRoute(LOW_BRIDGE_SCENARIO, null);

    expect(structures).toMatchObject([{ name: LOW_BRIDGE_SCENARIO.structureName, type: 'underpass', maxHeightM: 4.3 }]);
    expect(structures[0].distanceAlongM / 1_000).toBeCloseTo(1.6, 1);
    expect(getDistanceM(structures[0].location.coordinates, LOW_BRIDGE_SCENARIO.structurePosition)).toBeLessThan(20);
  });

  test('detours a 4.50 m convoy', async () => {
    const route = await planRoute(LOW_BRIDGE_SCENARIO, DEMO_CONVOY);

    expect(route.structures).toEqual([]);
    expect(route.avoidedStructures).toMatchObject([{ name: LOW_BRIDGE_SCENARIO.structureName, severity: 'red' }]);
  });

  test('has each of its points on a different road', async () => {
    const { snappedPoints } = await planRoute(LOW_BRIDGE_SCENARIO, null, LOW_BRIDGE_VIA_POSITIONS);

    expect(new Set(snappedPoints.map(({ roadName }) => roadName)).size).toBe(5);
  });
});

test('the single access scenario keeps its bridge red', async () => {
  const { structures } = await planRoute(SINGLE_ACCESS_SCENARIO, DEMO_CONVOY);

  expect(structures).toMatchObject([{ name: SINGLE_ACCESS_SCENARIO.structureName, maxHeightM: 4.3, severity: 'red' }]);
});

describe('the showcase scenario', () => {
  const planShowcase = () => planRoute(SHOWCASE_SCENARIO, DEMO_CONVOY);

  test('is about 41 km long', async () => {
    const { distanceM } = await planShowcase();

    expect(Math.abs(distanceM - 41_000)).toBeLessThan(2_000);
  });

  test('meets an amber limit and unknown clearances, and nothing red', async () => {
    const { structures } = await planShowcase();

    expect(new Set(structures.map(({ severity }) => severity))).toEqual(new Set(['amber', 'unknown', 'none']));
  });

  test('passes a level crossing', async () => {
    const { structures } = await planShowcase();

    expect(structures.map(({ subtype }) => subtype)).toContain('levelCrossing');
  });

  test('takes a roundabout and the motorway', async () => {
    const { maneuvers } = await planShowcase();

    expect(maneuvers.map(({ type }) => type)).toEqual(expect.arrayContaining(['roundabout', 'onRamp', 'offRamp']));
  });

  test('lists the prescriptions of its TE networks', async () => {
    const { prescriptions } = await planShowcase();

    expect(prescriptions.map(({ id }) => id)).toEqual(expect.arrayContaining(['marketDay', 'motorwayNotice']));
  });
});

describe('loadDemoRegion', () => {
  test('imports all five TE networks', async () => {
    expect(new Set(await queryColumn('SELECT category FROM te_sections'))).toEqual(new Set(TE_CATEGORIES));
  });

  test('labels the three datasets as demo data', async () => {
    expect(await queryColumn('SELECT label FROM datasets')).toEqual(['Demo data', 'Demo data', 'Demo data']);
  });

  test('seeds a measurement on the low bridge', async () => {
    const { structures } = await planRoute(LOW_BRIDGE_SCENARIO, null);

    expect(structures[0].measurements).toMatchObject([{ valueM: 4.46, method: 'laser' }]);
  });

  test('keeps an existing graph', async () => {
    const expectedVersion = await readActiveVersion(storage.dataDirectory);

    await loadDemoRegion(database, storage.dataDirectory);

    expect(await readActiveVersion(storage.dataDirectory)).toBe(expectedVersion);
  });

  test('loads the region into a new directory for a database that already holds it', async () => {
    const dataDirectory = join(storage.dataDirectory, 'second-clone');

    await loadDemoRegion(database, dataDirectory);

    expect(await readActiveVersion(dataDirectory)).not.toBeNull();
  });

  test('gives the base map a river, a railway and towns', async () => {
    const baseMapClient = supertest(express().use(createBaseMapRouter(storage.dataDirectory)));

    const { body } = await baseMapClient.get(`/dev/roads?bbox=${DEMO_BOUNDING_BOX}&zoom=8`);

    const roadClasses = body.features.map(({ properties }) => properties.roadClass);
    expect(roadClasses).toEqual(expect.arrayContaining(['river', 'railway', 'town']));
  });
});

test('seedCommunityData adds no report to a database that it has seeded', async () => {
  const expectedCount = await queryColumn('SELECT count(*) FROM reports');

  await seedCommunityData(database, generateRoadNetwork());

  expect(await queryColumn('SELECT count(*) FROM reports')).toEqual(expectedCount);
});

// This block replaces the demo region, so it comes last.
describe('an import of real roads', () => {
  beforeAll(async () => {
    await insertReportRow(database, { position: LOW_BRIDGE_SCENARIO.start });
    const pbfPath = join(storage.dataDirectory, 'real.osm.pbf');
    await writeAsciiMapPbf(pbfPath, { map: 'A--B', ways: { AB: { maxheight: '3.1' } } });
    await importRoads({ database, dataDirectory: storage.dataDirectory, pbfPath });
  });

  test.each([
    'te_sections',
    'te_overview_lines',
    'prescriptions',
    'ign_te_structures',
    'ign_road_limits',
    'measurements',
    'passage_logs',
  ])("deletes the demo's rows from %s", async (tableName) => {
    expect(await queryColumn(`SELECT 1 FROM ${tableName} LIMIT 1`)).toEqual([]);
  });

  test('leaves only its own structures active', async () => {
    expect(await queryColumn('SELECT max_height_m FROM structures WHERE is_active')).toEqual([3.1]);
  });

  test('leaves only its own dataset', async () => {
    expect(await queryColumn('SELECT provider FROM datasets')).toEqual(['osm']);
  });

  test('is not replaced by the demo when its directory is missing', async () => {
    await expect(loadDemoRegion(database, join(storage.dataDirectory, 'missing'))).rejects.toThrow('holds real roads');
  });

  test('keeps only the report that a user wrote', async () => {
    expect(await queryColumn('SELECT id FROM reports')).toHaveLength(1);
  });
});
