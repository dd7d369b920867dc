import { expect } from '@playwright/test';
import { DEMO_CONVOY, LOW_BRIDGE_SCENARIO } from '../../dev/demo/demoLocations';

const CONVOY_FIELD_LABELS = {
  lengthM: 'Length',
  widthM: 'Width',
  heightM: 'Height',
  weightT: 'Gross weight',
  axles: 'Axles',
};

/** Share is enabled only while the geometry is up to date. */
function waitForGeometry(device) {
  return expect(device.getButton('Share')).toBeEnabled();
}

/** From the Map: opens the editor and long-presses the points. There is no convoy yet, so limits are not avoided. */
export async function createRoute(device, { start, end } = LOW_BRIDGE_SCENARIO, viaPositions = []) {
  const positions = [start, end, ...viaPositions];
  await device.getButton('New route').tap();
  await expect(device.getText('Touch and hold the map to place the start')).toBeVisible();
  for (const position of positions) {
    // Zoomed in, no marker lies under the finger.
    await device.showPositions([position]);
    await device.longPressMap(position);
  }
  await expect(device.page.getByRole('button', { name: /^Options for/ })).toHaveCount(positions.length);
  await waitForGeometry(device);
  await device.getButton('Show the whole route').tap();
}

/** Fills the Convoy tab. The geometry stays as it is and is checked against the convoy. */
export async function enterConvoy(device, convoy = DEMO_CONVOY) {
  await device.getTab('Convoy').tap();
  for (const [field, label] of Object.entries(CONVOY_FIELD_LABELS))
    await device.getField(label).fill(String(convoy[field]));
  await expect(device.getButton('Navigate')).toBeEnabled();
}

export async function renameRoute(device, name) {
  await device.getButton('Route options').tap();
  await device.getField('Route name').fill(name);
  await device.getButton('Done').tap();
}
