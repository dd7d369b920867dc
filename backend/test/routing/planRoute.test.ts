import { join } from 'node:path';
import { toLatLng } from '@gabarit/core/geometry/position';
import { routePlanRequestSchema, routePlanSchema } from '@gabarit/core/schemas/routePlan';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { writeAsciiMapPbf } from '@gabarit/routing/testing/asciiMap';
import { createDetourMap } from '@gabarit/routing/testing/testRouter';
import { describe, expect, test } from 'vitest';
import { importRoads } from '../../src/importers/roads/importRoads';
import { createCorridorRecordReader } from '../../src/repositories/routeCheckRepository';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();
const { routingEngine } = api.dependencies;
const { dataDirectory } = api.storage;
const { client } = await api.createUser();
const pbfPath = join(dataDirectory, 'roads.osm.pbf');
const positions = await writeAsciiMapPbf(
  pbfPath,
  createDetourMap({ maxheight: '4.3' }, { ways: { CD: { hgv: 'destination' } } }),
);
await importRoads({ database: api.database, dataDirectory, pbfPath, label: 'Test roads' });
await routingEngine.reloadSnapshot();

const locatePoints = (names) => [...names].map((name) => toLatLng(positions[name]));
const request = routePlanRequestSchema.parse({ points: locatePoints('AD'), convoy: TEST_CONVOY });
const context = { encoding: 'gzip', readRecords: createCorridorRecordReader(api.database, crypto.randomUUID()) };
const postRoute = (overrides) => client.post('/route').send({ ...request, ...overrides });

test('the response is exactly a route plan of the shared schema', async () => {
  const { body } = await postRoute().expect(200).expect('content-type', /json/);

  expect(routePlanSchema.parse(body)).toEqual(body);
});

test('a detour comes with the structure that it avoids', async () => {
  const { body } = await postRoute();

  expect(body.geometry.coordinates).toEqual([...'ABEFCD'].map((name) => positions[name]));
  expect(body.avoidedStructures).toMatchObject([{ maxHeightM: 4.3, severity: 'red', margins: [{ margin: -0.2 }] }]);
});

test('a route that ignores limits still has them flagged', async () => {
  const { body } = await postRoute({ avoidConflicts: false });

  expect(body.structures).toMatchObject([{ maxHeightM: 4.3, severity: 'red', distanceAlongM: 300 }]);
});

test('the warnings of the search and of the check are merged in route order', async () => {
  const { body } = await postRoute({ points: locatePoints('FDF') });

  expect(body.warnings.slice(0, 2)).toMatchObject([{ code: 'DESTINATION_ONLY' }, { code: 'FORCED_U_TURN' }]);
});

test("the response credits the data with the import's label", async () => {
  expect((await postRoute()).body.datasets).toMatchObject([{ provider: 'osm', label: 'Test roads' }]);
});

test('a point far from any road gets a 422 that names it', async () => {
  const { body } = await postRoute({ points: [...locatePoints('A'), { lat: 90, lng: 180 }] }).expect(422);

  expect(body.error).toMatchObject({ code: 'POINT_OFF_ROAD', pointIndex: 1 });
});

test.each([
  ['one point', { points: locatePoints('A') }],
  ['26 vias', { points: locatePoints('AD'.repeat(14)) }],
  ['a latitude of 91', { points: [{ lat: 91, lng: 2 }, ...locatePoints('A')] }],
  ['a convoy of 251 t', { convoy: { ...TEST_CONVOY, weightT: 251 } }],
  ['no convoy field', { convoy: undefined }],
])('a request with %s gets a 400', async (_name, overrides) => {
  expect((await postRoute(overrides).expect(400)).body.error.code).toBe('INVALID_INPUT');
});

test('a request without a session gets a 401', async () => {
  expect((await api.anonymousClient.post('/route').send(request)).status).toBe(401);
});

test('a burst beyond the queue is refused with a 503, and the rest is served', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 100 }, () => routingEngine.planRoute(request, context)),
  );

  expect(results[0]).toMatchObject({ status: 'fulfilled' });
  expect(results.at(-1)).toMatchObject({ reason: { status: 503, message: expect.stringContaining('queue is full') } });
});

test('a task that throws in the worker leaves it serving', async () => {
  await expect(routingEngine.planRoute({ ...request, points: null }, context)).rejects.toThrow();

  expect((await postRoute()).status).toBe(200);
});

describe('a failed database read', () => {
  const error = new Error('Connection terminated');
  const failingContext = { ...context, readRecords: () => Promise.reject(error) };

  test('rejects the plan with its own error', async () => {
    await expect(routingEngine.planRoute(request, failingContext)).rejects.toBe(error);
  });

  test('leaves the worker serving', async () => {
    await Promise.allSettled([routingEngine.planRoute(request, failingContext)]);

    expect((await postRoute()).status).toBe(200);
  });
});

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['deflate', 'deflate'],
  ['gzip;q=0', undefined],
  ['identity', undefined],
])('a client that accepts "%s" reads a plan with the encoding %s', async (acceptedEncodings, expectedEncoding) => {
  const { headers, body } = await postRoute().set('Accept-Encoding', acceptedEncodings);

  expect([headers['content-encoding'], body.geometry.type]).toEqual([expectedEncoding, 'LineString']);
});
