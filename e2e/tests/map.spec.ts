import { DEMO_DEVICE_POSITION, LOW_BRIDGE_SCENARIO } from '@gabarit/dev/demo/demoLocations';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { listDrawnNetworks, moveMap, openMap, openStructureDetail } from '../support/mapSteps';

test('acceptance check 7: with every category off except TE72, only TE72 sections remain drawn', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await openMap(device);
  await moveMap(device, DEMO_DEVICE_POSITION, 10);
  await expect.poll(() => listDrawnNetworks(device)).toHaveLength(5);

  for (const category of ['1TE', '2TE48', 'TE94', 'TE120']) {
    await device.page.getByRole('checkbox', { name: `${category} network` }).click();
  }

  await expect.poll(() => listDrawnNetworks(device)).toEqual(['TE72']);
});

test('acceptance check 8: a search for a height of 4.0 m lists no lower structure', async ({ openDevice }) => {
  // The list renders only the rows on screen, so the screen holds them all.
  const device = await openDevice({ viewport: { width: 390, height: 2_400 } });
  await openMap(device);
  await device.getTab('Structures').click();
  await device.getTab(/^5 km/).click();
  await expect(device.getText('Height 3.40 m')).toBeVisible();

  await device.getField('Height').fill('4.0');

  await expect(device.getText(/^Limit unknown/)).toBeVisible();
  const rowTexts = await device.getText(/Height\s\d/).allInnerTexts();
  const heightsM = rowTexts.map((text) => Number(/Height\s([\d.]+)/.exec(text)[1]));
  expect(heightsM).toContain(4.3);
  expect(Math.min(...heightsM)).toBeGreaterThanOrEqual(4);
});

test('a structure seen before opens offline, at another zoom and after a restart', async ({ openDevice }) => {
  const device = await openDevice();
  await openMap(device);
  await moveMap(device, LOW_BRIDGE_SCENARIO.structurePosition, 15);
  await expect(device.getButton('Pont des Tanneries, 4.30 m')).toBeVisible();
  await device.setSimulatorState({ isOnline: false });
  await expect(device.getText('Offline. Showing saved data.')).toBeVisible();
  await device.restartApp();

  await openStructureDetail(device, LOW_BRIDGE_SCENARIO);

  await expect(device.page.getByRole('img', { name: 'Height 4.30 m' }).first()).toBeVisible();
});
