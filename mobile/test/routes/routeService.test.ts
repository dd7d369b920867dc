import { buildPosition, buildRoutePlan, buildRouteStructure, TEST_CONVOY } from '@gabarit/core/testing/builders';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { createApiError } from '../support/fakes/fakeApi';
import { launchRouteServices } from '../support/routeFixtures';
import { launchServices } from '../support/testServices';

beforeEach(() => void jest.useFakeTimers());

const BRIDGE_PLAN = buildRoutePlan({ structures: [buildRouteStructure({ maxHeightM: 4.8 })] });
const OTHER_GEOMETRY = buildRoutePlan({ coordinates: [buildPosition(0), buildPosition(0, 900)] }).geometry;

test('a draft without an edit is not stored', async () => {
  const { routes, listSummaries } = await launchRouteServices();

  await routes.createDraft().closeRoute();

  expect(listSummaries()).toEqual([]);
});

test.each([
  [1_999, 0],
  [2_000, 1],
])('%i ms after an edit, %i saves have been sent', async (elapsedMs, saveCount) => {
  const { routes, fakeApi } = await launchRouteServices();
  routes.createDraft().updateRoute({ name: 'Crane' });

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(fakeApi.listRequests('PUT /routes/:id')).toHaveLength(saveCount);
});

test('leaving the app stores an edit at once', async () => {
  const { routes, platform, listSummaries } = await launchRouteServices();
  routes.createDraft().updateRoute({ name: 'Crane' });

  platform.deviceStatus.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(listSummaries()).toMatchObject([{ name: 'Crane' }]);
});

test('a route stored offline is read with its check after a restart', async () => {
  const { platform, services, storeRoute } = await launchRouteServices();
  platform.deviceStatus.setState({ isOnline: false });
  const { route, check } = (await storeRoute({}, BRIDGE_PLAN)).getState();
  services.closeAccount();

  const { account } = await launchServices(platform);

  expect((await account.routes.openRoute(route.id)).getState()).toEqual(expect.objectContaining({ route, check }));
});

test('edits made offline are sent as one save', async () => {
  const { platform, fakeApi, storeRoute } = await launchRouteServices();
  platform.deviceStatus.setState({ isOnline: false });
  const openRoute = await storeRoute({ name: 'First' });
  openRoute.updateRoute({ name: 'Second' });
  await openRoute.closeRoute();

  platform.deviceStatus.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeApi.listRequests('PUT /routes/:id').map(({ body }) => body.name)).toEqual(['Second']);
});

test('storing a check sends no save', async () => {
  const { fakeApi, storeRoute } = await launchRouteServices();
  const openRoute = await storeRoute();

  openRoute.storeCheck(BRIDGE_PLAN);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(fakeApi.listRequests('PUT /routes/:id')).toHaveLength(1);
});

test('a taller convoy updates the conflict counts without the server', async () => {
  const { storeRoute, listSummaries } = await launchRouteServices();
  const openRoute = await storeRoute({}, BRIDGE_PLAN);

  openRoute.updateRoute({ convoy: { ...TEST_CONVOY, heightM: 5 } });
  await openRoute.flushChanges();

  expect(listSummaries()[0].conflictCounts).toEqual({ red: 1, amber: 0, unknown: 0 });
});

test('a check that answers after the geometry has changed is dropped', async () => {
  const { fakeApi, storeRoute } = await launchRouteServices();
  const openRoute = await storeRoute();
  fakeApi.setHandler('POST /route/check', () => BRIDGE_PLAN);
  const recheck = openRoute.recheckRoute();

  openRoute.updateRoute({ geometry: OTHER_GEOMETRY });
  await recheck;

  expect(openRoute.getState().check).toBeNull();
});

test('a pull fetches the check that a route lacks', async () => {
  const { routes, fakeApi, storeRoute } = await launchRouteServices();
  const openRoute = await storeRoute();
  openRoute.updateRoute({ geometry: OTHER_GEOMETRY });
  await openRoute.flushChanges();
  fakeApi.setHandler('POST /route/check', () => BRIDGE_PLAN);

  await routes.pullRoutes();

  expect(openRoute.getState().check.structures).toEqual(BRIDGE_PLAN.structures);
});

test('a blank name keeps the previous one', async () => {
  const openRoute = await (await launchRouteServices()).storeRoute({ name: 'Crane' });

  openRoute.updateRoute({ name: ' ' });

  expect(openRoute.getState().route.name).toBe('Crane');
});

test.each([
  ['saved', () => undefined],
  ['waitingForNetwork', (platform) => platform.deviceStatus.setState({ isOnline: false })],
  [
    'syncFailed',
    (platform) => platform.fakeApi.setHandler('PUT /routes/:id', () => Promise.reject(createApiError('INVALID_INPUT'))),
  ],
])('the save state can be %s', async (saveState, arrangePlatform) => {
  const { platform, storeRoute } = await launchRouteServices();
  arrangePlatform(platform);

  const openRoute = await storeRoute();

  expect(openRoute.getState().saveState).toBe(saveState);
});

test('an edit that could not be stored is found when the route is reopened', async () => {
  const { routes, platform, storeRoute } = await launchRouteServices();
  const openRoute = await storeRoute();
  platform.documentFiles.writeText = () => Promise.reject(new Error('No space left on device'));
  openRoute.updateRoute({ name: 'Unstored' });
  await expect(openRoute.closeRoute()).rejects.toThrow();

  const reopenedRoute = await routes.openRoute(openRoute.getState().route.id);

  expect(reopenedRoute.getState()).toMatchObject({ route: { name: 'Unstored' }, saveState: 'storageFailed' });
});

/** Restarts the app as after a kill between writing a new route's file and writing its summary. */
async function restartWithoutSummary({ platform, services, account }, routeId) {
  await account.storage.keyValues.removeItem(`routeSummaries/${routeId}`);
  services.closeAccount();
  return (await launchServices(platform)).account.routes;
}

test('a draft whose first save was interrupted is listed at the next launch, offline too', async () => {
  const launch = await launchRouteServices();
  launch.platform.deviceStatus.setState({ isOnline: false });
  const { route } = (await launch.storeRoute()).getState();

  const routes = await restartWithoutSummary(launch, route.id);

  expect([...routes.summaries.getState().summariesById.keys()]).toEqual([route.id]);
});

test('a route whose download was interrupted is listed after the next pull', async () => {
  const launch = await launchRouteServices();
  const { route } = (await launch.storeRoute()).getState();
  const routes = await restartWithoutSummary(launch, route.id);
  launch.fakeApi.setHandler('GET /routes', () => ({ routes: [route], deletedRouteIds: [] }));
  launch.fakeApi.setHandler('GET /routes/:id', () => route);

  await routes.pullRoutes();

  expect([...routes.summaries.getState().summariesById.keys()]).toEqual([route.id]);
});

test("a route whose check holds a newer API's warning opens unchecked", async () => {
  const { platform, services, storeRoute } = await launchRouteServices();
  platform.deviceStatus.setState({ isOnline: false });
  const newerPlan = { ...BRIDGE_PLAN, warnings: [{ code: 'NEWER_CODE', distanceAlongM: 0 }] };
  const { route } = (await storeRoute({}, newerPlan)).getState();
  services.closeAccount();

  const openRoute = await (await launchServices(platform)).account.routes.openRoute(route.id);

  expect(openRoute.getState()).toMatchObject({ route, check: null });
});
