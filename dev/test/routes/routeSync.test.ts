import { randomUUID } from 'node:crypto';
import { startTestApi } from '@gabarit/backend/testing/testApi';
import { buildRouteContent } from '@gabarit/core/testing/routeBuilders';
import { expect, test } from 'vitest';
import { startSyncDevice } from '../support/syncDevice';

const api = await startTestApi();

/** Two devices of one account that both hold the route "Original". */
async function createSyncedDevices() {
  const account = await api.createUser();
  const routeId = randomUUID();
  await account.client.put(`/routes/${routeId}`).send(buildRouteContent({ name: 'Original' }));
  return { routeId, phone: await startSyncDevice(api, account), tablet: await startSyncDevice(api, account) };
}

/** The tablet's edit is on the server, and the phone is offline without it. */
async function createDivergedDevices() {
  const { routeId, phone, tablet } = await createSyncedDevices();
  phone.setOnline(false);
  await tablet.editRoute(routeId, { name: 'Tablet' });
  await tablet.syncRoutes();
  return { routeId, phone, tablet };
}

/** The phone has sent an edit of a route that the tablet had deleted. */
async function createEditAfterDeletion() {
  const { routeId, phone, tablet } = await createSyncedDevices();
  await tablet.routes.deleteRoute(routeId);
  await tablet.syncRoutes();
  await phone.editRoute(routeId, { name: 'Edited' });
  await phone.syncRoutes();
  return { routeId, phone, tablet };
}

test("a route created offline reaches the account's other device", async () => {
  const { phone, tablet } = await createSyncedDevices();
  const content = buildRouteContent();
  phone.setOnline(false);
  const routeId = await phone.editRoute(null, content);

  await phone.syncRoutes();
  await tablet.syncRoutes();

  expect((await tablet.routes.openRoute(routeId)).getState().route).toMatchObject(content);
});

test("an open route follows another device's edit", async () => {
  const { routeId, phone } = await createDivergedDevices();
  const openRoute = await phone.routes.openRoute(routeId);

  await phone.syncRoutes();

  expect(openRoute.getState()).toMatchObject({ route: { name: 'Tablet' }, remoteChangeCount: 1 });
});

test('an edit made during a save is sent after it', async () => {
  const { routeId, phone, tablet } = await createSyncedDevices();
  phone.interceptResponse(/^PUT/, () => phone.editRoute(routeId, { name: 'Second' }));

  await phone.editRoute(routeId, { name: 'First' });
  await phone.syncRoutes();
  await tablet.syncRoutes();

  expect(tablet.listNames()).toEqual(['Second']);
});

test('an edit after a lost response makes no conflict copy', async () => {
  const { routeId, phone, tablet } = await createSyncedDevices();
  await phone.editRouteWithLostResponse(routeId, { name: 'First' });

  await phone.editRoute(routeId, { name: 'Second' });
  await phone.syncRoutes();
  await tablet.syncRoutes();

  expect(tablet.listNames()).toEqual(['Second']);
});

test('a lost response makes no conflict copy when another device has built on that save', async () => {
  const { routeId, phone, tablet } = await createSyncedDevices();
  await phone.editRouteWithLostResponse(routeId, { name: 'Phone' });
  await tablet.syncRoutes();
  await tablet.editRoute(routeId, { name: 'Phone, then tablet' });
  await tablet.syncRoutes();

  await phone.syncRoutes();

  expect(phone.listNames()).toEqual(['Phone, then tablet']);
});

test('conflicting edits leave both versions on both devices', async () => {
  const { routeId, phone, tablet } = await createDivergedDevices();
  await phone.editRoute(routeId, { name: 'Phone' });

  await phone.syncRoutes();
  await tablet.syncRoutes();

  const expectedNames = ['Phone (other version)', 'Tablet'];
  expect([phone.listNames(), tablet.listNames()]).toEqual([expectedNames, expectedNames]);
});

test('after a conflict, an open editor continues on its own version', async () => {
  const { routeId, phone } = await createDivergedDevices();
  const openRoute = await phone.routes.openRoute(routeId);
  await phone.editRoute(routeId, { name: 'Phone' });
  await phone.syncRoutes();

  openRoute.updateRoute({ name: 'Phone again' });
  await openRoute.closeRoute();
  await phone.syncRoutes();

  expect(phone.listNames()).toEqual(['Phone again', 'Tablet']);
});

test('a download does not replace an edit made during its request', async () => {
  const { routeId, phone } = await createDivergedDevices();
  phone.interceptResponse(/^GET \/routes\/./, () => phone.editRoute(routeId, { name: 'Phone' }));

  await phone.routes.pullRoutes();

  expect(phone.listNames()).toEqual(['Phone']);
});

test('a deletion reaches the other device', async () => {
  const { routeId, phone, tablet } = await createSyncedDevices();

  await phone.routes.deleteRoute(routeId);
  await phone.syncRoutes();
  await tablet.syncRoutes();

  expect(tablet.listNames()).toEqual([]);
});

test('a download does not bring back a route deleted during its request', async () => {
  const { routeId, phone } = await createDivergedDevices();
  phone.interceptResponse(/^GET \/routes\/./, () => phone.routes.deleteRoute(routeId));

  await phone.routes.pullRoutes();

  expect(phone.listNames()).toEqual([]);
});

test('an edit does not bring back a route that another device deleted', async () => {
  const { phone, tablet } = await createEditAfterDeletion();

  await tablet.syncRoutes();

  expect([phone.listNames(), tablet.listNames()]).toEqual([[], []]);
});

test('an edit of a deleted route stays in the queue as failed', async () => {
  const { phone } = await createEditAfterDeletion();

  expect(phone.listOperations()).toMatchObject([{ status: 'failed', errorCode: 'ROUTE_DELETED' }]);
});

test('an edit of a deleted route can be kept as a copy', async () => {
  const { routeId, phone } = await createEditAfterDeletion();

  await phone.routes.duplicateRoute(routeId);

  expect(phone.listNames()).toEqual(['Edited (copy)']);
});

test.each([
  ['edit', (device, routeId) => device.editRoute(routeId, { name: 'Discarded' })],
  ['deletion', (device, routeId) => device.routes.deleteRoute(routeId)],
])("discarding an unsent %s restores the server's version", async (_name, changeRoute) => {
  const { routeId, phone } = await createSyncedDevices();
  phone.setOnline(false);
  await changeRoute(phone, routeId);

  await phone.pendingOps.discardOperation(phone.listOperations()[0].id);
  await phone.syncRoutes();

  expect(phone.listNames()).toEqual(['Original']);
});

test('a share code gives an edit that was not yet autosaved', async () => {
  const { routeId, phone } = await createSyncedDevices();
  const escort = await startSyncDevice(api, await api.createUser());
  const openRoute = await phone.routes.openRoute(routeId);
  openRoute.updateRoute({ name: 'Latest' });

  const { code } = await phone.routes.shareRoute(openRoute);
  await escort.routes.importRoute(code, randomUUID());

  expect(escort.listNames()).toEqual(['Latest (imported)']);
});

test("after a conflict, a share code gives the sharer's own version", async () => {
  const { routeId, phone, tablet } = await createSyncedDevices();
  const escort = await startSyncDevice(api, await api.createUser());
  await tablet.editRoute(routeId, { name: 'Tablet' });
  await tablet.syncRoutes();
  const openRoute = await phone.routes.openRoute(routeId);
  openRoute.updateRoute({ name: 'Phone' });

  const { code } = await phone.routes.shareRoute(openRoute);
  await escort.routes.importRoute(code, randomUUID());

  expect(escort.listNames()).toEqual(['Phone (imported)']);
});

test('sharing an outdated route shows the version that the code gives', async () => {
  const { routeId, phone } = await createDivergedDevices();
  const openRoute = await phone.routes.openRoute(routeId);

  await phone.routes.shareRoute(openRoute);

  expect(openRoute.getState().route.name).toBe('Tablet');
});

test('no code is issued while a save is unsent', async () => {
  const { routeId, phone } = await createSyncedDevices();
  phone.setOnline(false);
  await phone.editRoute(routeId, { name: 'Unsent' });

  const sharing = phone.routes.shareRoute(await phone.routes.openRoute(routeId));

  await expect(sharing).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});
