import { randomUUID } from 'node:crypto';
import { offsetPosition } from '@gabarit/core/geometry/distance';
import { expect, test } from 'vitest';
import { expireReportsJob } from '../../src/jobs/expireReportsJob';
import { createIsolatedPosition, postReport } from '../support/reportRequests';
import { startTestApi } from '../support/testApi';

const HEIGHT = { dimension: 'height', valueM: 4.1, method: 'laser' };
const WIDTH = { dimension: 'width', valueM: 3.2, method: 'sign' };

const { database, createUser } = await startTestApi();
const author = await createUser();
const moderator = await createUser({ role: 'moderator' });

async function insertUnderpass({ isActive = true, mergedIntoId = null } = {}) {
  const underpass = { id: randomUUID(), position: createIsolatedPosition() };
  await database.query(
    `INSERT INTO structures (id, type, location, max_height_m, source, is_active, merged_into_id)
     VALUES ($1, 'underpass', ST_SetSRID(ST_Point($2, $3), 4326), 4.3, 'public', $4, $5)`,
    [underpass.id, ...underpass.position, isActive, mergedIntoId],
  );
  return underpass;
}

async function readStructure({ structureId }) {
  const { rows } = await database.query(
    `SELECT source, is_active AS "isActive", max_height_m AS "maxHeightM",
       ARRAY(SELECT value_m FROM latest_measurements WHERE structure_id = $1) AS "valuesM"
     FROM structures WHERE id = $1`,
    [structureId],
  );
  return rows[0];
}

async function expireReport({ id }) {
  await database.query('UPDATE reports SET expires_at = now() WHERE id = $1', [id]);
  await expireReportsJob.executeJob(database);
}

test('a measurement leaves the public limit unchanged', async () => {
  const { id } = await insertUnderpass();

  const report = await postReport(author, { structureId: id, measurements: [HEIGHT] });

  expect(await readStructure(report)).toMatchObject({ maxHeightM: 4.3, valuesM: [4.1] });
});

test('a measurement made earlier and sent later does not replace a newer one', async () => {
  const report = await postReport(author, { measurements: [HEIGHT] });
  const createdAt = new Date(Date.now() - 3_600_000).toISOString();

  await postReport(author, { structureId: report.structureId, createdAt, measurements: [{ ...HEIGHT, valueM: 5 }] });

  expect((await readStructure(report)).valuesM).toEqual([4.1]);
});

test('a measurement 30 m from any structure creates a community structure', async () => {
  const { position } = await insertUnderpass();

  const report = await postReport(author, { position: offsetPosition(position, 30, 0), measurements: [HEIGHT] });

  expect(await readStructure(report)).toEqual({
    source: 'community',
    isActive: true,
    maxHeightM: null,
    valuesM: [4.1],
  });
});

test('a measurement that names no structure joins the only underpass within 25 m', async () => {
  const { id, position } = await insertUnderpass();

  const report = await postReport(author, { position: offsetPosition(position, 20, 0), measurements: [HEIGHT] });

  expect(report.structureId).toBe(id);
});

test('a measurement with a null structureId does not join the nearby underpass', async () => {
  const { position } = await insertUnderpass();

  const report = await postReport(author, { position, structureId: null, measurements: [HEIGHT] });

  expect((await readStructure(report)).source).toBe('community');
});

test('a report without a measurement creates no structure', async () => {
  expect((await postReport(author)).structureId).toBeNull();
});

test('a report on a merged structure goes to its successor', async () => {
  const successor = await insertUnderpass();
  const { id } = await insertUnderpass({ isActive: false, mergedIntoId: successor.id });

  expect((await postReport(author, { structureId: id })).structureId).toBe(successor.id);
});

test('a measurement of a structure that has left the public data still gets an active structure', async () => {
  const { id, position } = await insertUnderpass({ isActive: false });

  const report = await postReport(author, { structureId: id, position, measurements: [HEIGHT] });

  expect(await readStructure(report)).toMatchObject({ isActive: true, valuesM: [4.1] });
});

test('a height outlives its report', async () => {
  const report = await postReport(author, { measurements: [HEIGHT, WIDTH] });

  await expireReport(report);

  expect(await readStructure(report)).toMatchObject({ isActive: true, valuesM: [4.1] });
});

test('a community structure ends with the roadworks whose width it holds', async () => {
  const report = await postReport(author, { type: 'roadworks', measurements: [WIDTH] });

  await expireReport(report);

  expect(await readStructure(report)).toMatchObject({ isActive: false, valuesM: [] });
});

test('a community structure ends when its only measurement is withdrawn', async () => {
  const report = await postReport(author, { measurements: [HEIGHT] });

  await author.client.delete(`/reports/${report.id}`);

  expect((await readStructure(report)).isActive).toBe(false);
});

test('a community structure follows the hiding and restoring of its report', async () => {
  const report = await postReport(author, { measurements: [HEIGHT] });
  const activeStates = [];

  for (const action of ['hide', 'restore']) {
    await moderator.client.post(`/moderation/reports/${report.id}/${action}`);
    activeStates.push((await readStructure(report)).isActive);
  }

  expect(activeStates).toEqual([false, true]);
});
