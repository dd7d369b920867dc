import { randomUUID } from 'node:crypto';
import { buildRouteContent, getTimestampInDays } from '@gabarit/core/testing/routeBuilders';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();
const { client: owner } = await api.createUser({ alias: 'Dispatch' });
const content = buildRouteContent({ departureAt: getTimestampInDays(1) });

async function createSharedRoute() {
  const routeId = randomUUID();
  await owner.put(`/routes/${routeId}`).send(content).expect(200);
  const { body } = await owner.post('/share').send({ routeId }).expect(200);
  const { client: importer, user } = await api.createUser();
  return { ...body, routeId, importer, importerId: user.id };
}

test('a code has 8 characters without I, O, 0 and 1', async () => {
  expect((await createSharedRoute()).code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
});

test('a code expires after 30 days', async () => {
  const { expiresAt } = await createSharedRoute();

  expect(Math.round((Date.parse(expiresAt) - Date.now()) / 86_400_000)).toBe(30);
});

test('sharing again on the same day gives the same code', async () => {
  const { routeId, code } = await createSharedRoute();

  const response = await owner.post('/share').send({ routeId });

  expect(response.body.code).toBe(code);
});

test("another account's route cannot be shared", async () => {
  const { routeId, importer } = await createSharedRoute();

  await importer.post('/share').send({ routeId }).expect(404);
});

test('an import copies the points, convoy, geometry and maneuvers', async () => {
  const { code, importer } = await createSharedRoute();

  const response = await importer.post('/import').send({ code });

  const { convoy, geometry, maneuvers } = content;
  const points = content.points.map((point) => ({ ...point, id: expect.any(String) }));
  expect(response.body).toMatchObject({ points, convoy, geometry, maneuvers });
});

test("an imported route is the importer's own saved copy", async () => {
  const { code, importer, importerId } = await createSharedRoute();

  await importer.post('/import').send({ code });

  expect((await importer.get('/routes')).body.routes).toMatchObject([
    { ownerId: importerId, name: 'Transformer to Redon (imported)', status: 'saved', departureAt: null },
  ]);
});

test('an import repeated with one id creates one copy', async () => {
  const { code, importer } = await createSharedRoute();
  const request = { code, id: randomUUID() };
  await importer.post('/import').send(request);

  await importer.post('/import').send(request).expect(200);

  expect((await importer.get('/routes')).body.routes).toHaveLength(1);
});

test("an import cannot take the id of another account's route", async () => {
  const { code, routeId, importer } = await createSharedRoute();

  await importer.post('/import').send({ code, id: routeId }).expect(409);
});

test('a code in lower case with a dash is accepted', async () => {
  const { code, importer } = await createSharedRoute();

  const response = await importer.post('/import/preview').send({ code: code.toLowerCase().replace(/.{4}/, '$&-') });

  expect(response.body).toMatchObject({ name: content.name, ownerAlias: 'Dispatch' });
});

test('a preview creates no route', async () => {
  const { code, importer } = await createSharedRoute();

  await importer.post('/import/preview').send({ code }).expect(200);

  expect((await importer.get('/routes')).body.routes).toEqual([]);
});

test.each(['ZZZZZZZZ', 'ABCD0123', ''])('the unknown code %j is invalid', async (code) => {
  const response = await owner.post('/import').send({ code });

  expect(response.body.error.code).toBe('SHARE_CODE_INVALID');
});

test('an expired code is invalid', async () => {
  const { code, importer } = await createSharedRoute();
  await api.database.query('UPDATE share_codes SET expires_at = now() WHERE code = $1', [code]);

  await importer.post('/import').send({ code }).expect(404);
});

test("a deleted route's code is invalid", async () => {
  const { code, routeId, importer } = await createSharedRoute();
  await owner.delete(`/routes/${routeId}`);

  await importer.post('/import').send({ code }).expect(404);
});

test('after 40 attempts, even a valid code is refused', async () => {
  const { code, importer } = await createSharedRoute();
  await Promise.all(Array.from({ length: 40 }, () => importer.post('/import/preview').send({ code: 'ZZZZZZZZ' })));

  await importer.post('/import').send({ code }).expect(429);
});
