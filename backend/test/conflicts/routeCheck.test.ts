import { join } from 'node:path';
import { toLineString } from '@gabarit/core/geometry/position';
import { routeCheckRequestSchema, routeCheckSchema } from '@gabarit/core/schemas/routeCheck';
import { buildPosition, TEST_CONVOY } from '@gabarit/core/testing/builders';
import { writeAsciiMapPbf } from '@gabarit/routing/testing/asciiMap';
import { beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { importRoads } from '../../src/importers/roads/importRoads';
import { insertCommunityStructureRow, insertReportRow } from '../support/communityRows';
import { startTestApi } from '../support/testApi';

const { database, storage, dependencies, createUser } = await startTestApi();
const { client } = await createUser();
const pbfPath = join(storage.dataDirectory, 'map.osm.pbf');
const positions = await writeAsciiMapPbf(pbfPath, {
  map: 'A    BC    D',
  ways: { AB: {}, BC: { maxheight: '4.3' }, CD: {} },
});
await importRoads({ database, dataDirectory: storage.dataDirectory, pbfPath, label: 'Test map' });
await dependencies.routingEngine.reloadSnapshot();

const LOW_CONVOY = { ...TEST_CONVOY, heightM: 4 };
const [{ id: bridgeId }] = (await database.query('SELECT id FROM structures')).rows;

async function checkRoute(nodes, convoy = LOW_CONVOY) {
  const geometry = toLineString([...nodes].map((node) => positions[node]));
  const response = await client.post('/route/check').send({ geometry, convoy }).expect(200);
  return routeCheckSchema.parse(response.body);
}

beforeEach(() => database.query("DELETE FROM reports; DELETE FROM structures WHERE source = 'community'"));

test('a 4.30 m bridge is red for a convoy 4.50 m high, with its margin', async () => {
  expect((await checkRoute('ABCD', TEST_CONVOY)).structures).toMatchObject([
    { id: bridgeId, severity: 'red', distanceAlongM: 500, margins: [{ dimension: 'height', margin: -0.2 }] },
  ]);
});

test('GET /datasets lists the imported data', async () => {
  expect((await client.get('/datasets')).body).toMatchObject({ datasets: [{ provider: 'osm', label: 'Test map' }] });
});

describe('community measurements', () => {
  const measureBridge = (heightM, status) =>
    insertReportRow(database, { position: positions.B, structureId: bridgeId, heightM, status });

  test('a lower measurement worsens the severity and leaves the public limit', async () => {
    await measureBridge(3.9);

    expect((await checkRoute('ABCD')).structures).toMatchObject([
      { severity: 'red', maxHeightM: 4.3, measurements: [{ valueM: 3.9, method: 'laser' }] },
    ]);
  });

  test('a higher measurement does not improve the severity', async () => {
    await measureBridge(5);

    expect((await checkRoute('ABCD', TEST_CONVOY)).structures).toMatchObject([{ severity: 'red' }]);
  });

  test('only the latest measurement counts', async () => {
    await measureBridge(3.9);
    await measureBridge(4.4);

    expect((await checkRoute('ABCD')).structures).toMatchObject([{ severity: 'none' }]);
  });

  test('a hidden measurement does not count', async () => {
    await measureBridge(3.9, 'hidden');

    expect((await checkRoute('ABCD')).structures).toMatchObject([{ severity: 'none', measurements: [] }]);
  });

  test('a community structure 24.9 m away is a conflict on each pass', async () => {
    await insertCommunityStructureRow(database, { position: buildPosition(200, 24.9), heightM: 3.5 });

    expect((await checkRoute('ABA')).structures).toMatchObject([
      { source: 'community', severity: 'red', distanceAlongM: 200 },
      { source: 'community', severity: 'red', distanceAlongM: 800 },
    ]);
  });

  test('a community structure 25.1 m away is not listed', async () => {
    await insertCommunityStructureRow(database, { position: buildPosition(200, 25.1), heightM: 3.5 });

    expect((await checkRoute('AB')).structures).toEqual([]);
  });
});

describe('reports', () => {
  test('those on the route are listed in route order', async () => {
    await insertReportRow(database, { position: buildPosition(900, 10) });
    await insertReportRow(database, { position: buildPosition(100) });
    await insertReportRow(database, { position: buildPosition(300, 200) });

    expect((await checkRoute('ABCD')).reports).toMatchObject([{ distanceAlongM: 100 }, { distanceAlongM: 900 }]);
  });

  test('an expired one is not listed', async () => {
    await insertReportRow(database, { position: buildPosition(100), status: 'expired' });

    expect((await checkRoute('ABCD')).reports).toEqual([]);
  });

  test('one made away from the road is listed at its structure', async () => {
    await insertReportRow(database, { position: buildPosition(300, 200), structureId: bridgeId });

    expect((await checkRoute('ABCD')).reports).toMatchObject([{ distanceAlongM: 500 }]);
  });
});

test('zod can compile the request schema', () => {
  expect(() => z.compile(routeCheckRequestSchema, { strict: true })).not.toThrow();
});

test.each([
  ['a point', { type: 'Point', coordinates: positions.A }],
  ['one position', toLineString([positions.A])],
  ['no coordinates', { type: 'LineString' }],
  ['text for a position', toLineString([positions.A, '2,47'])],
  ['projected coordinates', toLineString([positions.A, [652_000, 6_862_000]])],
  ['latitude before longitude', toLineString([positions.A.toReversed(), positions.D.toReversed()])],
  ['a length of half the globe', toLineString([positions.A, [170, -45]])],
  ['100,001 positions', toLineString(Array(100_001).fill(positions.A))],
])('a geometry with %s gets a 400 that names the parameter', async (_, geometry) => {
  const response = await client.post('/route/check').send({ geometry, convoy: TEST_CONVOY });

  expect(response).toMatchObject({ status: 400, body: { error: { message: expect.stringMatching(/^geometry/) } } });
});

test('a geometry is validated only up to its first invalid position', async () => {
  const geometry = toLineString([positions.A, [181, 47], [182, 47]]);

  const { body } = await client.post('/route/check').send({ geometry, convoy: TEST_CONVOY });

  expect(body.error.issues).toMatchObject([{ parameter: 'geometry.coordinates.1.0' }]);
});
