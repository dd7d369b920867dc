import { randomUUID } from 'node:crypto';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { buildRouteContent, getTimestampInDays } from '@gabarit/core/testing/routeBuilders';
import { expect, test } from 'vitest';
import { archiveRoutesJob } from '../../src/jobs/archiveRoutesJob';
import { runJob } from '../../src/jobs/scheduler';
import { NEW_ROUTE_THROTTLE } from '../../src/services/routeService';
import { startTestApi } from '../support/testApi';
import { exhaustThrottle } from '../support/throttles';

const api = await startTestApi();
const { client } = await api.createUser();
const { client: otherClient } = await api.createUser();
const content = buildRouteContent();

function createRouteFixture() {
  const id = randomUUID();
  const path = `/routes/${id}`;
  return {
    id,
    path,
    putRoute: (fields = {}) => client.put(path).send({ ...content, ...fields }),
    getRoute: async () => (await client.get(path)).body,
  };
}

test('a saved route is read back unchanged', async () => {
  const { id, putRoute, getRoute } = createRouteFixture();

  await putRoute().expect(200);

  expect(await getRoute()).toMatchObject({ ...content, id, revision: 1 });
});

test('a body without points or routing fields is accepted', async () => {
  const { path } = createRouteFixture();
  const fields = { name: 'Crane', status: 'draft', departureAt: null, convoy: TEST_CONVOY, distanceM: null };

  const response = await client.put(path).send({ ...fields, geometry: null });

  expect(response.body).toMatchObject({ ...fields, revision: 1 });
});

test('the order of the points is rewritten from 0', async () => {
  const { putRoute, getRoute } = createRouteFixture();
  const [start, end] = content.points;

  await putRoute({
    points: [
      { ...end, order: 9 },
      { ...start, order: 4 },
    ],
  });

  expect((await getRoute()).points).toEqual([start, end]);
});

test.each([
  ['name', { name: 'x'.repeat(61) }],
  ['convoy.heightM', { convoy: { ...TEST_CONVOY, heightM: 7.5 } }],
  ['points', { points: [content.points[0], content.points[0]] }],
])('an invalid %s is refused by name', async (parameter, fields) => {
  const response = await createRouteFixture().putRoute(fields).expect(400);

  expect(response.body.error.issues[0].parameter).toBe(parameter);
});

test('a save from an old revision is refused', async () => {
  const { putRoute } = createRouteFixture();
  await putRoute();
  await putRoute({ name: 'Second', baseRevision: 1 });

  const response = await putRoute({ name: 'Stale', baseRevision: 1 }).expect(409);

  expect(response.body.error).toMatchObject({ code: 'STALE_REVISION', revision: 2 });
});

test('only one of two simultaneous first saves is accepted', async () => {
  const { putRoute } = createRouteFixture();

  const responses = await Promise.all([putRoute({ name: 'First' }), putRoute({ name: 'Second' })]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a repeated save keeps the revision', async () => {
  const { putRoute } = createRouteFixture();
  await putRoute();

  const response = await putRoute().expect(200);

  expect(response.body.revision).toBe(1);
});

test('a delayed save does not overwrite a later one of its change set', async () => {
  const { putRoute, getRoute } = createRouteFixture();
  const id = randomUUID();
  await putRoute({ name: 'Later', changeSet: { id, sequenceNumber: 2 } });

  await putRoute({ name: 'Earlier', changeSet: { id, sequenceNumber: 1 } }).expect(200);

  expect((await getRoute()).name).toBe('Later');
});

test('a deleted route cannot be saved again', async () => {
  const { path, putRoute } = createRouteFixture();
  await putRoute();
  await client.delete(path).expect(204);

  await putRoute({ baseRevision: 1 }).expect(410);
});

test('a first save that arrives after the deletion is refused', async () => {
  const { path, putRoute } = createRouteFixture();
  await client.delete(path).expect(204);

  await putRoute().expect(410);
});

test.each([
  ['get', 404],
  ['put', 409],
  ['delete', 404],
])("%s on another account's route answers %i and changes nothing", async (method, status) => {
  const { path, putRoute, getRoute } = createRouteFixture();
  await putRoute();

  await otherClient[method](path).send({ name: 'Taken', baseRevision: 1 }).expect(status);

  expect(await getRoute()).toMatchObject({ name: content.name, revision: 1 });
});

test("the list holds no other account's routes", async () => {
  await createRouteFixture().putRoute();

  const response = await otherClient.get('/routes');

  expect(response.body).toEqual({ routes: [], deletedRouteIds: [] });
});

test('a saved route with a future departure becomes scheduled', async () => {
  const response = await createRouteFixture().putRoute({ departureAt: getTimestampInDays(1) });

  expect(response.body.status).toBe('scheduled');
});

test.each([
  [6.9, 'scheduled'],
  [7.1, 'archived'],
])('%d days after departure, the job leaves a route %s at the same revision', async (dayCount, status) => {
  const { id, putRoute, getRoute } = createRouteFixture();
  await putRoute({ departureAt: getTimestampInDays(1) });
  await api.database.query('UPDATE routes SET departure_at = $2 WHERE id = $1', [id, getTimestampInDays(-dayCount)]);

  await runJob(api.database, archiveRoutesJob);

  expect(await getRoute()).toMatchObject({ status, revision: 1 });
});

test.each(['put', 'delete'])("a %s of a new ID past the account's daily limit is refused", async (method) => {
  const account = await api.createUser();
  await exhaustThrottle(api, NEW_ROUTE_THROTTLE, account);

  expect((await account.client[method](`/routes/${randomUUID()}`).send(content)).status).toBe(429);
});
