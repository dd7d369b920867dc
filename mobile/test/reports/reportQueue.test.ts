import { toPoint } from '@gabarit/core/geometry/position';
import { buildPosition, buildReport } from '@gabarit/core/testing/builders';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { createApiError } from '../support/fakes/fakeApi';
import { launchServices, launchSignedInServices } from '../support/testServices';

const NEW_REPORT = { type: 'obstacle', location: toPoint(buildPosition(0)), measurements: [] };

let platform;
let services;
let account;
beforeEach(async () => {
  jest.useFakeTimers();
  ({ platform, services, account } = await launchSignedInServices());
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listOperations = () => account.pendingOps.store.getState().operations;

async function setOnline(isOnline) {
  platform.deviceStatus.setState({ isOnline });
  await flushPromises();
}

test('a report keeps the time at which it was made', async () => {
  await setOnline(false);
  const createdAt = new Date().toISOString();
  await account.reports.submitReport(NEW_REPORT);

  jest.advanceTimersByTime(3_600_000);
  await setOnline(true);

  expect(platform.fakeApi.listRequests('POST /reports')).toMatchObject([{ body: { createdAt } }]);
});

test('a failed upload leaves the report queued, with its photo', async () => {
  platform.fakeApi.setHandler('POST /reports', ({ body }) => buildReport(body));

  await account.reports.submitReport(NEW_REPORT, ['cGhvdG8=']);
  await flushPromises();

  expect(listOperations()).toMatchObject([{ kind: 'report', status: 'queued', attempts: 1 }]);
  expect([...platform.documentFiles.files.values()]).toEqual(['cGhvdG8=']);
});

test('photos whose report was never queued are deleted at the next launch', async () => {
  jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(account.reports.submitReport(NEW_REPORT, ['cGhvdG8='])).rejects.toThrow('Disk full');

  services.closeAccount();
  await launchServices(platform);

  expect(platform.documentFiles.files.size).toBe(0);
});

test('a report withdrawn offline is never sent', async () => {
  platform.fakeApi.setHandler('DELETE /reports/:id', () => Promise.reject(createApiError('NOT_FOUND')));
  await setOnline(false);
  const id = await account.reports.submitReport(NEW_REPORT);

  await account.reports.withdrawReport({ id, type: 'obstacle' });
  await setOnline(true);

  expect([platform.fakeApi.listRequests('POST /reports'), listOperations()]).toEqual([[], []]);
});

test('a vote changed offline is sent once, with its last value', async () => {
  const report = buildReport();
  await setOnline(false);

  for (const vote of ['still', 'gone']) await account.reports.submitVote(report, vote);
  await setOnline(true);

  expect(platform.fakeApi.listRequests('POST /reports/:id/vote')).toMatchObject([{ body: { vote: 'gone' } }]);
});

test('a vote on a report that has ended leaves the queue without a failure', async () => {
  platform.fakeApi.setHandler('POST /reports/:id/vote', () => Promise.reject(createApiError('REPORT_INACTIVE')));

  await account.reports.submitVote(buildReport(), 'still');
  await flushPromises();

  expect(listOperations()).toEqual([]);
});
