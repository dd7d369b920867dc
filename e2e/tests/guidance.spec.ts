import { expect } from '@playwright/test';
import { LOW_BRIDGE_SCENARIO, LOW_BRIDGE_VIA_POSITIONS } from '../../dev/demo/demoLocations';
import { callApi } from '../support/apiSession';
import { createRoute, enterConvoy } from '../support/editorSteps';
import { test } from '../support/fixtures';
import { getTripField, listSpokenTexts, startNavigation } from '../support/guidanceSteps';
import { openStructureDetail } from '../support/mapSteps';

const PAST_BRIDGE_M = 1_900;

async function startLowBridgeTrip(openDevice) {
  const device = await openDevice();
  await createRoute(device);
  await enterConvoy(device);
  return { device, drive: await startNavigation(device) };
}

test('acceptance check 10: with the screen locked, a structure is announced at about 1,000 m and 300 m', async ({
  openDevice,
}) => {
  const { device, drive } = await startLowBridgeTrip(openDevice);
  await device.setSimulatorState({ isForeground: false, isOnline: false });

  await drive.followRoute({ toM: PAST_BRIDGE_M });

  expect((await listSpokenTexts(device)).filter((text) => text.includes('underpass'))).toEqual([
    'Danger. In one kilometre, underpass, height 4 metres 30. Your convoy: 4 metres 50.',
    'Danger. In 300 metres, underpass, height 4 metres 30. Your convoy: 4 metres 50.',
  ]);
});

test("acceptance check 11: a logged passage appears in the structure's history with the convoy", async ({
  openDevice,
}) => {
  const { device, drive } = await startLowBridgeTrip(openDevice);
  await device.setSimulatorState({ isForeground: false });
  await drive.followRoute({ toM: PAST_BRIDGE_M });
  await device.setSimulatorState({ isForeground: true });

  await device.getButton('End').tap();
  await device.getButton('Log and end').tap();
  await openStructureDetail(device, LOW_BRIDGE_SCENARIO);

  await expect(device.getText('22 × 3.50 × 4.50 m · 60 t')).toBeVisible();
});

test('after a restart off the route, a computed way back leads onto the planned route', async ({ openDevice }) => {
  const { device, drive } = await startLowBridgeTrip(openDevice);
  const points = [LOW_BRIDGE_VIA_POSITIONS[0], LOW_BRIDGE_SCENARIO.start].map(([lng, lat]) => ({ lat, lng }));
  const otherRoad = await callApi('POST', '/route', { token: device.session.token, body: { points, convoy: null } });
  await device.restartApp();
  await expect(device.getButton('End')).toBeVisible();
  await device.setSimulatorState({ isForeground: false });

  await drive.followPath(otherRoad.geometry.coordinates, { toM: 200 });
  await expect.poll(() => getTripField(device, 'detour')).not.toBeNull();
  await drive.followPath((await getTripField(device, 'detour')).plan.geometry.coordinates);

  expect((await listSpokenTexts(device)).filter((text) => /^(You|Way back)/.test(text))).toEqual([
    'You are off the route. This road has not been checked.',
    expect.stringContaining('It is outside your plan'),
    'You are on the planned route.',
    'You have arrived.',
  ]);
});
