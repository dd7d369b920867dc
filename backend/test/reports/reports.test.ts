import { randomUUID } from 'node:crypto';
import { reportDetailSchema } from '@gabarit/core/schemas/report';
import { beforeEach, describe, expect, test } from 'vitest';
import { REPORT_THROTTLE, VOTE_THROTTLE } from '../../src/services/reportService';
import { buildNewReport, fetchReport, listReportsAround, postReport, postVote } from '../support/reportRequests';
import { startTestApi } from '../support/testApi';
import { exhaustThrottle } from '../support/throttles';

const HOUR_MS = 3_600_000;
const api = await startTestApi();
const createUsers = (count) => Promise.all(Array.from({ length: count }, () => api.createUser()));
const getTimeFromNow = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
const getLifetimeHours = ({ createdAt, expiresAt }) => (Date.parse(expiresAt) - Date.parse(createdAt)) / HOUR_MS;

let author;
let viewer;
beforeEach(async () => {
  [author, viewer] = await createUsers(2);
});

describe('creating a report', () => {
  test('shows it to other users in its box', async () => {
    const report = await postReport(author, { text: "  Câble à terre'; --  " });

    expect(await listReportsAround(viewer, report)).toMatchObject([
      { id: report.id, text: "Câble à terre'; --", authorAlias: 'Test driver', status: 'active' },
    ]);
  });

  test('answers with the documented fields and no others', async () => {
    const report = await postReport(author, { measurements: [{ dimension: 'width', valueM: 3, method: 'sign' }] });

    expect(reportDetailSchema.parse(report)).toEqual(report);
  });

  test('stores one report when the same request arrives several times at once', async () => {
    const newReport = buildNewReport();

    await Promise.all([1, 2, 3, 4].map(() => author.client.post('/reports').send(newReport).expect(201)));

    expect(await listReportsAround(viewer, newReport)).toHaveLength(1);
  });

  test("refuses the ID of another account's report", async () => {
    const { id } = await postReport(author);

    const response = await viewer.client.post('/reports').send(buildNewReport({ id }));

    expect(response.body.error.code).toBe('ID_CONFLICT');
  });

  test('counts the lifetime from the time at which the report was made', async () => {
    const createdAt = getTimeFromNow(-5 * HOUR_MS);

    const report = await postReport(author, { createdAt });

    expect([report.createdAt, getLifetimeHours(report)]).toEqual([createdAt, 72]);
  });

  test('replaces a creation time in the future with the current time', async () => {
    const report = await postReport(author, { createdAt: getTimeFromNow(100 * HOUR_MS) });

    expect(Date.parse(report.createdAt)).toBeLessThanOrEqual(Date.now());
  });

  test('does not list a report that arrives after its expiry', async () => {
    const report = await postReport(author, { createdAt: getTimeFromNow(-73 * HOUR_MS) });

    expect(await listReportsAround(viewer, report)).toEqual([]);
  });

  const height = { dimension: 'height', valueM: 4, method: 'laser' };
  test.each([
    ['text', { text: 'x'.repeat(501) }],
    ['type', { type: 'accident' }],
    ['measurements.0.valueM', { measurements: [{ ...height, valueM: 10.01 }] }],
    ['measurements', { measurements: [height, height] }],
    ['structureId', { structureId: randomUUID() }],
  ])('names an invalid %s', async (parameter, overrides) => {
    const response = await author.client.post('/reports').send(buildNewReport(overrides)).expect(400);

    expect(response.body.error.message).toContain(`${parameter}:`);
  });

  test('refuses a new report past the rate limit', async () => {
    await exhaustThrottle(api, REPORT_THROTTLE, author);

    const response = await author.client.post('/reports').send(buildNewReport());

    expect(response.body.error.code).toBe('RATE_LIMITED');
  });

  test('accepts a repeated report past the rate limit', async () => {
    const { id } = await postReport(author);
    await exhaustThrottle(api, REPORT_THROTTLE, author);

    expect(await postReport(author, { id })).toMatchObject({ id });
  });
});

describe('voting', () => {
  test('extends the report once for a user who changes their vote back and forth', async () => {
    const report = await postReport(author);

    for (const vote of ['still', 'still', 'gone', 'still']) await postVote(viewer, report, vote).expect(200);

    const votedReport = await fetchReport(viewer, report);
    expect(votedReport).toMatchObject({ confirmations: 1, disputes: 0, viewerVote: 'still' });
    expect(getLifetimeHours(votedReport)).toBe(96);
  });

  test('counts and extends for each of many concurrent votes', async () => {
    const report = await postReport(author);
    const voters = await createUsers(12);

    await Promise.all([...voters, ...voters].map((voter) => postVote(voter, report, 'still').expect(200)));

    const votedReport = await fetchReport(viewer, report);
    expect([votedReport.confirmations, getLifetimeHours(votedReport)]).toEqual([12, 72 + 12 * 24]);
  });

  test('expires the report at exactly the third of many concurrent "gone" votes', async () => {
    const report = await postReport(author);
    const voters = await createUsers(5);

    const responses = await Promise.all(voters.map((voter) => postVote(voter, report, 'gone')));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409]);
    expect(await fetchReport(viewer, report)).toMatchObject({ status: 'expired', disputes: 3 });
  });

  test('accepts a repeat of the vote that expired the report', async () => {
    const report = await postReport(author);
    for (const voter of [...(await createUsers(2)), viewer]) await postVote(voter, report, 'gone');

    expect((await postVote(viewer, report, 'gone')).status).toBe(200);
  });

  test('does not revive a report whose time has passed before the expiry job ran', async () => {
    const report = await postReport(author);
    await api.database.query('UPDATE reports SET expires_at = now() WHERE id = $1', [report.id]);

    expect((await postVote(viewer, report, 'still')).body.error.code).toBe('REPORT_INACTIVE');
  });

  test('refuses a vote past the rate limit', async () => {
    const report = await postReport(author);
    await exhaustThrottle(api, VOTE_THROTTLE, viewer);

    expect((await postVote(viewer, report, 'gone')).body.error.code).toBe('RATE_LIMITED');
  });
});

describe('withdrawing a report', () => {
  test('removes it for other users', async () => {
    const report = await postReport(author);

    await author.client.delete(`/reports/${report.id}`).expect(204);

    expect(await listReportsAround(viewer, report)).toEqual([]);
    expect((await viewer.client.get(`/reports/${report.id}`)).status).toBe(404);
  });

  test('is reserved for its author', async () => {
    const report = await postReport(author);

    expect((await viewer.client.delete(`/reports/${report.id}`)).status).toBe(403);
  });

  test('is not undone by a late repeat of its creation', async () => {
    const { id } = await postReport(author);
    await author.client.delete(`/reports/${id}`);

    expect(await postReport(author, { id })).toMatchObject({ status: 'expired', isWithdrawn: true });
  });
});

test('a box with more than 500 reports returns the newest and says so', async () => {
  await api.database.query(
    `INSERT INTO reports (id, type, location, text, created_at, expires_at)
     SELECT gen_random_uuid(), 'obstacle', ST_SetSRID(ST_Point(-3, 48), 4326), age, now() - make_interval(mins => age),
       now() + interval '1 day'
     FROM generate_series(1, 501) AS age`,
  );

  const { body } = await viewer.client.get('/reports?bbox=-4,47,-2,49');

  expect([body.isTruncated, body.reports.length, body.reports.at(-1).text]).toEqual([true, 500, '500']);
});
