import { findPasses, indexLine } from '@gabarit/core/geometry/indexedLine';
import { expect } from '@playwright/test';
import { LOW_BRIDGE_SCENARIO, LOW_BRIDGE_VIA_POSITIONS } from '../../dev/demo/demoLocations';
import { getCenterPoint } from '../support/Device';
import { createRoute, enterConvoy, renameRoute } from '../support/editorSteps';
import { test } from '../support/fixtures';

/** A touch lands within a few pixels of its position. */
const PASS_RADIUS_M = 60;
const DRAG_HOLD_MS = 200;

async function readDrawnRoute(device) {
  const { features } = await device.getMap().evaluate(({ map }) => map.getSource('lines').getData());
  return features.find(({ properties }) => properties.id === 'route')?.geometry.coordinates ?? null;
}

async function passesThrough(device, position) {
  const coordinates = await readDrawnRoute(device);
  return coordinates !== null && findPasses(indexLine(coordinates), position, PASS_RADIUS_M).length > 0;
}

/** The road of each via, in the order of their numbers. */
async function listViaRoads(device) {
  const labels = [1, 2, 3].map((viaNumber) =>
    device.page.getByRole('button', { name: `, Via ${viaNumber}` }).getAttribute('aria-label'),
  );
  return (await Promise.all(labels)).map((label) => label.split(', Via')[0]);
}

test('acceptance check 2: a start and an end draw a route, and the draft is listed', async ({ openDevice }) => {
  const device = await openDevice();

  await createRoute(device);

  await expect.poll(() => passesThrough(device, LOW_BRIDGE_SCENARIO.structurePosition)).toBe(true);
  const routeName = await device.page.getByRole('heading').textContent();
  await device.getButton('Back').tap();
  await device.getTab('My routes').tap();
  await device.getTab('Drafts').tap();
  await expect(device.getText(routeName)).toBeVisible({ timeout: 3_000 });
});

test('acceptance check 3: a via dragged to the top redraws the line and stays first after a restart', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await createRoute(device, LOW_BRIDGE_SCENARIO, LOW_BRIDGE_VIA_POSITIONS);
  await renameRoute(device, 'Three vias');
  const [firstRoad, secondRoad, thirdRoad] = await listViaRoads(device);
  const lineBeforeDrag = await readDrawnRoute(device);
  const handle = await getCenterPoint(device.page.getByTestId('viaHandle3'));
  const listTop = await getCenterPoint(device.getButton('Options for Start'));

  await device.dragTouch(handle, { x: handle.x, y: listTop.y }, DRAG_HOLD_MS);

  await expect.poll(() => listViaRoads(device)).toEqual([thirdRoad, firstRoad, secondRoad]);
  await expect.poll(() => readDrawnRoute(device)).not.toEqual(lineBeforeDrag);
  await expect(device.getText('Draft saved')).toBeVisible();
  await device.restartApp();
  await device.getTab('My routes').tap();
  await device.getText('Three vias').tap();
  await expect.poll(() => listViaRoads(device)).toEqual([thirdRoad, firstRoad, secondRoad]);
});

test('acceptance check 4: a 4.30 m bridge is listed red for a convoy 4.50 m high', async ({ openDevice }) => {
  const device = await openDevice();
  await createRoute(device);
  await enterConvoy(device);

  await device.getTab('Conflicts').tap();

  const row = device.page.getByRole('button').filter({ hasText: LOW_BRIDGE_SCENARIO.structureName });
  await expect(row.getByLabel('Conflict, margin −0.20 m')).toBeVisible();
});

test('finding a way round takes the line off the low bridge', async ({ openDevice }) => {
  const device = await openDevice();
  await createRoute(device);
  await enterConvoy(device);
  await device.getTab('Conflicts').tap();

  await device.getButton('Find a way round').tap();

  await expect(device.getText('1 structure avoided')).toBeVisible();
  await expect.poll(() => passesThrough(device, LOW_BRIDGE_SCENARIO.structurePosition)).toBe(false);
});

test('dragging the end marker routes to its new position', async ({ openDevice }) => {
  const device = await openDevice();
  const [newEnd] = LOW_BRIDGE_VIA_POSITIONS;
  await createRoute(device);

  await device.dragTouch(
    await getCenterPoint(device.getButton('End')),
    await device.projectPosition(newEnd),
    DRAG_HOLD_MS,
  );

  await expect.poll(() => passesThrough(device, newEnd)).toBe(true);
});
