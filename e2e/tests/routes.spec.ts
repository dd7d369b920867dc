import { expect } from '@playwright/test';
import { LOW_BRIDGE_SCENARIO, LOW_BRIDGE_VIA_POSITIONS, SINGLE_ACCESS_SCENARIO } from '../../dev/demo/demoLocations';
import { callApi, createSession } from '../support/apiSession';
import { getCenterPoint } from '../support/Device';
import { test } from '../support/fixtures';
import { getRouteCard, saveRouteThroughApi, selectRouteAction } from '../support/routeSteps';

/** Without a pause before the release, Chromium starts a fling and uses the next tap to stop it. */
const SWIPE_HOLD_MS = 150;

/** A phone on My routes, whose account has the saved route "Crane". */
async function openSavedRoute(openDevice, positions = [LOW_BRIDGE_SCENARIO.start, LOW_BRIDGE_SCENARIO.end]) {
  const session = await createSession();
  await saveRouteThroughApi(session, positions, { name: 'Crane' });
  const device = await openDevice({ session });
  await device.getTab('My routes').tap();
  await expect(getRouteCard(device, 'Crane')).toBeVisible();
  return device;
}

/** What guidance would follow for the phone's only route, read from the phone's storage. */
function readItinerary(device) {
  return device.page.evaluate(async () => {
    const { routes } = window.preview.services.appState.getState().account;
    const [routeId] = routes.summaries.getState().summariesById.keys();
    const { points, convoy, geometry, maneuvers } = (await routes.openRoute(routeId)).getState().route;
    return { points: points.map(({ id, ...point }) => point), convoy, geometry, maneuvers };
  });
}

test('acceptance check 5: a departure date for tomorrow moves a saved route to Scheduled', async ({ openDevice }) => {
  const device = await openSavedRoute(openDevice);
  await getRouteCard(device, 'Crane').tap();

  await device.getButton('Schedule').tap();
  await device.page.getByLabel('Time', { exact: true }).fill('06:30');
  await device.getButton('Set departure').tap();
  await device.getButton('Back').tap();

  await expect(device.getTab('Scheduled · 1')).toHaveAttribute('aria-selected', 'true');
  await expect(device.getTab('Saved')).toHaveText('Saved');
  await expect(getRouteCard(device, 'Crane')).toContainText('Tomorrow, 06:30');
});

test('acceptance check 6: a typed code gives a second device the same points and convoy', async ({ openDevice }) => {
  const positions = [LOW_BRIDGE_SCENARIO.start, LOW_BRIDGE_VIA_POSITIONS[0], SINGLE_ACCESS_SCENARIO.end];
  const driver = await openSavedRoute(openDevice, positions);
  await selectRouteAction(driver, 'Crane', 'Share');
  const code = await driver.getText(/^[A-HJ-NP-Z2-9]{8}$/).innerText();
  const escort = await openDevice();

  await escort.getTab('My routes').tap();
  await escort.getButton('Import code').tap();
  await escort.getField('Share code').pressSequentially(code.toLowerCase());
  await escort.getButton('Add to my routes').tap();

  await expect(getRouteCard(escort, 'Crane (imported)').getByLabel('1 conflict')).toBeVisible();
  expect(await readItinerary(escort)).toEqual(await readItinerary(driver));
});

test('a reopened route is framed as "Show the whole route" frames it', async ({ openDevice }) => {
  const device = await openSavedRoute(openDevice);
  await getRouteCard(device, 'Crane').tap();
  await device.getMap().getByRole('button', { name: /^End/ }).tap({ trial: true });
  const initialPoint = await device.projectPosition(LOW_BRIDGE_SCENARIO.end);

  await device.getButton('Show the whole route').tap();

  expect((await device.projectPosition(LOW_BRIDGE_SCENARIO.end)).y).toBeCloseTo(initialPoint.y, 0);
});

test('a route swiped away offline is deleted on the server after a restart and a reconnection', async ({
  openDevice,
}) => {
  const device = await openSavedRoute(openDevice);
  await device.setSimulatorState({ isOnline: false });
  await expect(device.getText('Offline. Showing saved data.')).toBeVisible();
  const center = await getCenterPoint(getRouteCard(device, 'Crane'));

  await device.dragTouch(center, { ...center, x: center.x - 140 }, SWIPE_HOLD_MS);
  await device.getButton('Delete').tap();
  await expect(device.getText('1 item waiting to be sent')).toBeVisible();
  await device.restartApp();
  await device.setSimulatorState({ isOnline: true });

  await expect.poll(async () => (await callApi('GET', '/routes', device.session)).routes).toEqual([]);
});
