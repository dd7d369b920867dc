import { toPoint } from '@gabarit/core/geometry/position';
import { buildPosition } from '@gabarit/core/testing/builders';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { launchRouteServices } from '../support/routeFixtures';
import { createTestPlatform } from '../support/testPlatform';
import { launchServices, launchSignedInServices } from '../support/testServices';
import { flushPromises, startTestTrip } from '../support/trips';

afterEach(() => void jest.restoreAllMocks());

/** The app is killed during the next call of `methodName`. */
function suspendNextCall(storage, methodName) {
  jest.spyOn(storage, methodName).mockReturnValueOnce(new Promise(() => {}));
}

test('the session survives a restart', async () => {
  const { platform, session } = await launchSignedInServices();

  const { services } = await launchServices(platform);

  expect(services.session.getState()).toEqual(session);
});

test('a value of an unknown version stops the start-up instead of being reset', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const platform = createTestPlatform();
  await platform.keyValueStorage.setItem('settings', '{"version":99,"value":{}}');

  const { services } = await launchServices(platform);

  expect(services.appState.getState().status).toBe('failed');
});

test('signing out leaves only the device settings', async () => {
  const { platform, services, account } = await launchSignedInServices();
  await account.mapPreferences.saveState({ showsReports: false });

  await services.endSession();

  expect(await platform.keyValueStorage.getAllKeys()).toEqual(['settings']);
});

test('a write that arrives after sign-out stores nothing', async () => {
  const { platform, services, account } = await launchSignedInServices();
  await services.endSession();

  await account.storage.documentFiles.writeText('routes/late.json', '{}');

  expect(platform.documentFiles.files.size).toBe(0);
});

test('the next launch finishes a sign-out during which the app was killed', async () => {
  const { platform, services, account } = await launchSignedInServices();
  await account.mapPreferences.saveState({ showsReports: false });
  suspendNextCall(platform.tokenStorage, 'deleteToken');
  void services.endSession();
  await flushPromises();

  await launchServices(platform);

  expect(await platform.keyValueStorage.getAllKeys()).toEqual(['settings']);
});

test('a start-up that failed on a locked phone is repeated when the app is opened', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const platform = createTestPlatform();
  platform.deviceStatus.setState({ isForeground: false });
  jest.spyOn(platform.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('Data protection is enabled'));
  const { services } = await launchServices(platform);

  platform.deviceStatus.setState({ isForeground: true });
  await flushPromises();

  expect(services.appState.getState().status).toBe('ready');
});

test("an unreadable token leaves the account's data usable", async () => {
  const { platform, session } = await launchSignedInServices();
  platform.tokenStorage.readToken = () => Promise.reject(new Error('Could not decrypt the value'));

  const { account } = await launchServices(platform);

  expect(account.userId).toBe(session.user.id);
});

describe('a damaged value', () => {
  const DAMAGED_TEXT = '{"version":1,"val';
  const NEW_REPORT = { type: 'obstacle', location: toPoint(buildPosition(0)), measurements: [] };

  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

  async function restartApp({ platform, services }) {
    services.closeAccount();
    return (await launchServices(platform)).account;
  }

  async function launchWithRoute({ isOnline }) {
    const launch = await launchRouteServices();
    launch.platform.deviceStatus.setState({ isOnline });
    return { ...launch, route: (await launch.storeRoute()).getState().route };
  }

  test('is kept when a new value replaces it', async () => {
    const launch = await launchSignedInServices();
    await launch.account.storage.keyValues.setItem('convoyProfiles', DAMAGED_TEXT);
    const { convoyProfiles, storage } = await restartApp(launch);

    await convoyProfiles.saveState({ profiles: [] });

    expect(await storage.keyValues.getItem('damaged/convoyProfiles.1')).toBe(DAMAGED_TEXT);
  });

  test('does not replace the copy of an earlier one', async () => {
    const launch = await launchServices();
    const { values } = launch.platform.keyValueStorage;
    values.set('damaged/settings.1', 'earlier text').set('settings', DAMAGED_TEXT);

    await restartApp(launch);

    expect([values.get('damaged/settings.1'), values.get('damaged/settings.2')]).toEqual([
      'earlier text',
      DAMAGED_TEXT,
    ]);
  });

  test('in the queue leaves the other operations queued', async () => {
    const launch = await launchWithRoute({ isOnline: false });
    await launch.account.storage.keyValues.setItem('pendingOps/other', DAMAGED_TEXT);

    const { pendingOps } = await restartApp(launch);

    expect(pendingOps.store.getState().operations).toMatchObject([{ kind: 'saveRoute' }]);
  });

  test('of a queued report keeps its photos', async () => {
    const launch = await launchSignedInServices();
    launch.platform.deviceStatus.setState({ isOnline: false });
    const reportId = await launch.account.reports.submitReport(NEW_REPORT, ['cGhvdG8=']);
    await launch.account.storage.keyValues.setItem(`pendingOps/report:${reportId}`, DAMAGED_TEXT);

    await restartApp(launch);

    expect([...launch.platform.documentFiles.files.values()]).toEqual(['cGhvdG8=']);
  });

  test("of a route's queued save is queued again when the route opens", async () => {
    const { route, ...launch } = await launchWithRoute({ isOnline: false });
    await launch.account.storage.keyValues.setItem(`pendingOps/route/${route.id}`, DAMAGED_TEXT);
    const { routes, pendingOps } = await restartApp(launch);

    await routes.openRoute(route.id);

    expect(pendingOps.store.getState().operations).toMatchObject([{ kind: 'saveRoute' }]);
  });

  test("of a route's summary is rebuilt from the route's file", async () => {
    const { route, ...launch } = await launchWithRoute({ isOnline: true });
    await launch.account.storage.keyValues.setItem(`routeSummaries/${route.id}`, DAMAGED_TEXT);

    const { routes } = await restartApp(launch);

    expect([...routes.summaries.getState().summariesById.values()]).toEqual(launch.listSummaries());
  });

  test("of a route is replaced by the server's version when the route opens", async () => {
    const { route, ...launch } = await launchWithRoute({ isOnline: true });
    await launch.account.storage.documentFiles.writeText(`routes/${route.id}.json`, DAMAGED_TEXT);
    launch.fakeApi.setHandler('GET /routes/:id', () => route);
    const { routes } = await restartApp(launch);

    const openRoute = await routes.openRoute(route.id);

    expect(openRoute.getState().route).toEqual(route);
  });

  test.each(['progress', 'log'])("of a trip's %s lets the trip resume", async (partName) => {
    const trip = await startTestTrip();
    await trip.account.storage.documentFiles.writeText(`trip/${partName}.json`, '');

    const { guidance } = await restartApp(trip);

    expect(guidance.hasActiveTrip()).toBe(true);
  });
});
