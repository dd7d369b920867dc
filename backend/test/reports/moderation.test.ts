import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, test } from 'vitest';
import { fetchReport, listReportsAround, postPhoto, postReport, postVote } from '../support/reportRequests';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();
const author = await api.createUser({ alias: 'Escort 7' });
const moderator = await api.createUser({ role: 'moderator' });

let viewer;
let report;
beforeEach(async () => {
  viewer = await api.createUser();
  report = await postReport(author, {
    text: 'Insult',
    measurements: [{ dimension: 'height', valueM: 4, method: 'sign' }],
  });
});

const flagReport = ({ client }, reason = 'offensive') =>
  client.post(`/reports/${report.id}/flag`).send({ reason }).expect(204);
const reviewReport = (action) => moderator.client.post(`/moderation/reports/${report.id}/${action}`).expect(204);
const blockAuthor = ({ client }) => client.put(`/blocks/${author.user.id}`).expect(204);

async function findInList(filter) {
  const { body } = await moderator.client.get('/moderation/reports').query({ filter }).expect(200);
  return body.reports.find(({ id }) => id === report.id);
}

describe('flags', () => {
  test('count once for each user in the moderation list', async () => {
    await flagReport(viewer);
    await flagReport(viewer);
    await flagReport(moderator, 'spam');

    expect((await findInList('flagged')).flags).toEqual([
      { reason: 'offensive', count: 1 },
      { reason: 'spam', count: 1 },
    ]);
  });

  test('reach the moderators for an expired report, whose measurement still counts', async () => {
    await api.database.query("UPDATE reports SET status = 'expired' WHERE id = $1", [report.id]);

    await flagReport(viewer, 'wrong_measurement');

    expect(await findInList('flagged')).toBeDefined();
  });

  test('stay dismissed when the same user flags again', async () => {
    await flagReport(viewer);

    await reviewReport('restore');
    await flagReport(viewer);

    expect(await findInList('flagged')).toBeUndefined();
  });
});

describe('a moderator', () => {
  test('hides a report from other users', async () => {
    await reviewReport('hide');

    expect(await listReportsAround(viewer, report)).toEqual([]);
    expect((await viewer.client.get(`/reports/${report.id}`)).status).toBe(404);
  });

  test('finds a hidden report only in the hidden list', async () => {
    await flagReport(viewer);

    await reviewReport('hide');

    const results = await Promise.all(['flagged', 'active', 'hidden'].map(findInList));
    expect(results.map(Boolean)).toEqual([false, false, true]);
  });

  test('restores a hidden report', async () => {
    await reviewReport('hide');

    await reviewReport('restore');

    expect(await listReportsAround(viewer, report)).toHaveLength(1);
  });

  test('does not revive a report that votes had ended', async () => {
    for (const voter of [author, viewer, moderator]) await postVote(voter, report, 'gone');
    await reviewReport('hide');

    await reviewReport('restore');

    expect((await fetchReport(viewer, report)).status).toBe('expired');
  });

  test('reads the text of an author whom they have blocked', async () => {
    await blockAuthor(moderator);

    expect((await findInList('active')).text).toBe('Insult');
  });
});

test.each([
  ['get', '/moderation/reports'],
  ['post', '/moderation/reports/:id/hide'],
  ['post', '/moderation/reports/:id/restore'],
])('%s %s is refused to a user without the role', async (method, path) => {
  expect((await viewer.client[method](path.replace(':id', report.id))).status).toBe(403);
});

describe('blocking an author', () => {
  test('keeps the marker and measurements, and removes the text and photos', async () => {
    await postPhoto(author, report);

    await blockAuthor(viewer);

    expect(await listReportsAround(viewer, report)).toMatchObject([
      { isAuthorBlocked: true, text: null, photos: [], measurements: [{ valueM: 4 }] },
    ]);
  });

  test('changes nothing for other users', async () => {
    await blockAuthor(await api.createUser());

    expect((await fetchReport(viewer, report)).text).toBe('Insult');
  });

  test('lists that author once, by alias only', async () => {
    await blockAuthor(viewer);
    await blockAuthor(viewer);

    const { body } = await viewer.client.get('/blocks');

    expect(body.users).toEqual([{ id: author.user.id, alias: 'Escort 7', blockedAt: expect.any(String) }]);
  });

  test('can be undone', async () => {
    await blockAuthor(viewer);

    await viewer.client.delete(`/blocks/${author.user.id}`).expect(204);

    expect((await fetchReport(viewer, report)).text).toBe('Insult');
  });

  test('is refused for an unknown account', async () => {
    expect((await viewer.client.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });
});

describe('the grant:moderator command', () => {
  const scriptPath = fileURLToPath(new URL('../../src/cli/grantModerator.ts', import.meta.url));
  const runCommand = (email) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, email], {
      env: { ...process.env, DATABASE_URL: api.storage.databaseUrl },
    });

  test('opens the moderation list to an address typed in capitals', async () => {
    await runCommand(viewer.user.email.toUpperCase());

    expect((await viewer.client.get('/moderation/reports')).status).toBe(200);
  });

  test('fails for an address without an account', async () => {
    await expect(runCommand('nobody@example.com')).rejects.toThrow('No account has the address nobody@example.com');
  });
});
