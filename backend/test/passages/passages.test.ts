import { randomUUID } from 'node:crypto';
import { MAX_PASSAGE_BATCH_SIZE } from '@gabarit/core/schemas/passage';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { expect, test } from 'vitest';
import { PASSAGE_BATCH_THROTTLE } from '../../src/controllers/passageController';
import { listPassageHistory } from '../../src/repositories/passageRepository';
import { startTestApi } from '../support/testApi';
import { exhaustThrottle } from '../support/throttles';

const api = await startTestApi();
const driver = await api.createUser();
const escort = await api.createUser();

async function insertStructure(mergedIntoId = null) {
  const id = randomUUID();
  await api.database.query(
    `INSERT INTO structures (id, type, location, source, merged_into_id)
     VALUES ($1, 'underpass', ST_Point(2, 47, 4326), 'public', $2)`,
    [id, mergedIntoId],
  );
  return id;
}

function buildPassage(structureId, overrides = {}) {
  const passedAt = '2026-03-02T08:00:00.000Z';
  return { id: randomUUID(), structureId, passedAt, convoy: TEST_CONVOY, direction: 'forward', ...overrides };
}

function postPassages({ client }, ...passages) {
  return client.post('/passages').send({ passages });
}

function getHistory(structureId) {
  return listPassageHistory(api.database, structureId, 50);
}

test('a passage appears in the history with its convoy and without its author', async () => {
  const { structureId, ...expectedEntry } = buildPassage(await insertStructure());

  await postPassages(driver, { ...expectedEntry, structureId });

  expect(await getHistory(structureId)).toEqual([expectedEntry]);
});

test('a batch sent twice is stored once', async () => {
  const passage = buildPassage(await insertStructure());
  await postPassages(driver, passage);

  const response = await postPassages(driver, passage);

  expect(response.status).toBe(200);
  const logs = await api.database.query('SELECT FROM passage_logs WHERE structure_id = $1', [passage.structureId]);
  expect(logs.rowCount).toBe(1);
});

test('an unknown structure does not lose the rest of its batch', async () => {
  const [structureId, unknownStructureId] = [await insertStructure(), randomUUID()];

  const response = await postPassages(driver, buildPassage(unknownStructureId), buildPassage(structureId));

  expect(response.body).toEqual({ unknownStructureIds: [unknownStructureId] });
  expect(await getHistory(structureId)).toHaveLength(1);
});

test('a passage through an absorbed structure counts for the one that absorbed it', async () => {
  const structureId = await insertStructure();

  await postPassages(driver, buildPassage(await insertStructure(structureId)));

  expect(await getHistory(structureId)).toHaveLength(1);
});

test.each([
  ['at the same instant', {}, 1],
  ['30 minutes later', { passedAt: '2026-03-02T08:30:00.000Z' }, 1],
  ['31 minutes later', { passedAt: '2026-03-02T08:31:00.000Z' }, 2],
  ['in the other direction', { direction: 'reverse' }, 2],
  ['with another convoy', { convoy: { ...TEST_CONVOY, heightM: 4.2 } }, 2],
])("an escort's log %s (%j) gives %i history entries", async (_description, overrides, expectedEntryCount) => {
  const structureId = await insertStructure();
  await postPassages(driver, buildPassage(structureId));

  await postPassages(escort, buildPassage(structureId, overrides));

  expect(await getHistory(structureId)).toHaveLength(expectedEntryCount);
});

test('the history lists the newest passage first', async () => {
  const structureId = await insertStructure();
  const newestPassage = buildPassage(structureId, { passedAt: '2026-04-01T08:00:00.000Z' });

  await postPassages(driver, buildPassage(structureId), newestPassage);

  expect((await getHistory(structureId))[0].id).toBe(newestPassage.id);
});

test('a passage dated in the future is stored at the present time', async () => {
  const structureId = await insertStructure();

  await postPassages(driver, buildPassage(structureId, { passedAt: '2999-01-01T00:00:00+23:00' }));

  expect(new Date((await getHistory(structureId))[0].passedAt).getFullYear()).toBeLessThan(2998);
});

test.each([
  [MAX_PASSAGE_BATCH_SIZE, 200],
  [MAX_PASSAGE_BATCH_SIZE + 1, 400],
])('a batch of %i passages gets status %i', async (passageCount, expectedStatus) => {
  const structureId = await insertStructure();

  const response = await postPassages(driver, ...Array.from({ length: passageCount }, () => buildPassage(structureId)));

  expect(response.status).toBe(expectedStatus);
});

test("a batch past the account's daily limit is refused", async () => {
  const account = await api.createUser();
  await exhaustThrottle(api, PASSAGE_BATCH_THROTTLE, account);

  expect((await postPassages(account, buildPassage(await insertStructure()))).status).toBe(429);
});
