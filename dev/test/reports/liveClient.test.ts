import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { buildPosition, buildReport } from '@gabarit/core/testing/builders';
import { beforeEach, expect, test, vi } from 'vitest';
import { startFakeLiveServer } from '../../live/fakeLiveServer';
import { createPhonePlatform, launchReportService } from '../support/reportingPhone';

const USER = { id: 'driver', disclaimerAcceptedAt: '2026-12-01T08:00:00.000Z' };
const TOKEN = 'accepted-token';
const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

let server;
beforeEach(async () => {
  server = await startFakeLiveServer(TOKEN);
  return server.stopServer;
});

async function watchOrigin(token = TOKEN) {
  const phone = await launchReportService(createPhonePlatform(server.apiUrl), { user: USER, token });
  phone.reports.watchArea().updateArea(getBoundingBoxAround(buildPosition(0), 1_000));
  return phone;
}

/** Publishes `report` to a subscribed phone. Resolves to a function that lists the phone's reports. */
async function watchReport(report) {
  const { store } = (await watchOrigin()).reports;
  const listReports = () => [...store.getState().reportsById.values()];
  await vi.waitUntil(() => server.getSubscriberCount() === 1, POLL_OPTIONS);
  server.publishReport(report);
  await vi.waitUntil(() => listReports().length === 1, POLL_OPTIONS);
  return listReports;
}

test('report.created adds a report', async () => {
  const report = buildReport();

  const listReports = await watchReport(report);

  expect(listReports()).toEqual([report]);
});

test('report.updated replaces a report', async () => {
  const report = buildReport();
  const listReports = await watchReport(report);

  server.publishReport({ ...report, confirmations: 2, revision: 1 });

  await expect.poll(listReports, POLL_OPTIONS).toMatchObject([{ confirmations: 2 }]);
});

test('report.removed removes a report', async () => {
  const report = buildReport();
  const listReports = await watchReport(report);

  server.removeReport(report);

  await expect.poll(listReports, POLL_OPTIONS).toEqual([]);
});

test('after a drop, the phone reconnects and fetches what it missed', async () => {
  const [removedReport, missedReport] = [buildReport(), buildReport()];
  const listReports = await watchReport(removedReport);

  server.dropSockets();
  server.removeReport(removedReport);
  server.publishReport(missedReport);

  await expect.poll(listReports, POLL_OPTIONS).toEqual([missedReport]);
});

test('a refused token expires the session', async () => {
  const { session } = await watchOrigin('revoked-token');

  await expect.poll(() => session.getState().token, POLL_OPTIONS).toBeNull();
});
