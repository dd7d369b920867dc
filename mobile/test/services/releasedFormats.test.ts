// The fixture is a phone's storage as release 1.0 wrote it. Never edit or regenerate it: see docs/stored-data.md.
import { beforeEach, expect, test } from '@jest/globals';
import { createReportDraftStorage } from '../../src/services/reports/reportDraftStorage';
import FIXTURE from '../fixtures/storage-1.0.json';
import { createTestPlatform } from '../support/testPlatform';
import { launchServices } from '../support/testServices';
import { flushPromises } from '../support/trips';

function listStoredValues(keyPattern) {
  return Object.entries({ ...FIXTURE.keyValues, ...FIXTURE.documentFiles })
    .filter(([key]) => keyPattern.test(key))
    .map(([, text]) => JSON.parse(text).value);
}

const getStoredValue = (name) => listStoredValues(new RegExp(`(^|/)${name}$`))[0];
const STORED_ROUTES = listStoredValues(/\/routes\//);
const STORED_OPERATIONS = listStoredValues(/\/pendingOps\//);
const getPayload = (kind) => STORED_OPERATIONS.find((operation) => operation.kind === kind).payload;
const getStoredRoute = (status) => STORED_ROUTES.find(({ route }) => route.status === status);

let platform;
let services;
let account;
beforeEach(async () => {
  platform = createTestPlatform();
  platform.deviceStatus.setState({ isOnline: false });
  for (const [key, text] of Object.entries(FIXTURE.keyValues)) await platform.keyValueStorage.setItem(key, text);
  for (const [path, text] of Object.entries(FIXTURE.documentFiles)) await platform.documentFiles.writeText(path, text);
  await platform.tokenStorage.writeToken('token');
  ({ services, account } = await launchServices(platform));
});

/** Reconnects to an API that accepts every write, and resolves to the requests that match `pattern`. */
async function sendQueue(pattern) {
  const response = { revision: 1, photos: [], entitlements: [] };
  platform.fakeApi.setHandler('(POST|PUT|DELETE) .*', () => response);
  platform.deviceStatus.setState({ isOnline: true });
  await flushPromises();
  return platform.fakeApi.listRequests(pattern);
}

test.each([
  ['settings', () => services.settings.getState()],
  ['user', () => services.session.getState().user],
  ['mapPreferences', () => account.mapPreferences.getState()],
  ['convoyProfiles', () => account.convoyProfiles.getState()],
  ['entitlements', () => account.entitlements.store.getState()],
  ['blockList', () => account.reports.blockList.getState()],
])('the key "%s" opens whole', (key, getState) => {
  expect(getState()).toMatchObject(getStoredValue(key));
});

test("the composer's unsent report opens whole", async () => {
  expect(await createReportDraftStorage(account).loadDraft()).toMatchObject(getStoredValue('reportDraft'));
});

test('every route is listed', () => {
  expect([...account.routes.summaries.getState().summariesById.values()]).toMatchObject(
    listStoredValues(/\/routeSummaries\//),
  );
});

test.each(['draft', 'saved'])('a %s route opens whole, with its check', async (status) => {
  const { route, check } = getStoredRoute(status);

  const openRoute = await account.routes.openRoute(route.id);

  expect(openRoute.getState()).toMatchObject({ route, check });
});

test.each(['itinerary', 'progress'])('the trip resumes with its whole %s', (partName) => {
  const { activeTrip } = account.guidance.store.getState();

  expect(activeTrip.getSnapshot()).toMatchObject(getStoredValue(`trip/${partName}.json`));
});

test('the trip resumes with its passages and its reports', () => {
  const { passages, route } = account.guidance.store.getState().activeTrip.getSnapshot();

  expect({ passages, reports: route.plan.reports }).toMatchObject(getStoredValue('trip/log.json'));
});

test('every operation is queued', () => {
  expect(account.pendingOps.store.getState().operations).toMatchObject(STORED_OPERATIONS);
});

test.each([
  ['logPassages', 'POST /passages', { passages: getPayload('logPassages').passages }],
  ['saveRoute', `PUT /routes/${getPayload('saveRoute').routeId}`, getStoredRoute('draft').route],
  ['deleteRoute', `DELETE /routes/${getPayload('deleteRoute').routeId}`, undefined],
  ['report', 'POST /reports', getPayload('report').report],
  ['reportVote', `POST /reports/${getPayload('reportVote').reportId}/vote`, { vote: 'gone' }],
  ['reportWithdrawal', `DELETE /reports/${getPayload('reportWithdrawal').reportId}`, undefined],
  ['verifyReceipt', 'POST /entitlements/verify', getPayload('verifyReceipt')],
])('a queued %s is sent whole', async (_kind, pattern, body) => {
  expect(await sendQueue(pattern)).toMatchObject([{ body }]);
});

test("a queued report's photos are sent", async () => {
  const requests = await sendQueue('POST /reports/:id/photos');

  expect(requests.map(({ body }) => body.get('id'))).toEqual(getPayload('report').photoIds);
});
