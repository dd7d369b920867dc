import { TestReceiver } from '@gabarit/core/testing/drives';
import { expect } from '@playwright/test';

/** The phone's GPS receiver during a trip. */
class Drive extends TestReceiver {
  timestampMs = Date.now();

  constructor(device, plan) {
    super();
    this.device = device;
    this.plan = plan;
  }

  followPath(coordinates, options) {
    return this.device.page.evaluate(
      async (fixes) => {
        for (const fix of fixes) {
          window.preview.simulator.setState({ fix });
          await new Promise((resolve) => setTimeout(resolve));
        }
      },
      this.buildDriveFixes(coordinates, { stepM: 20, ...options }),
    );
  }

  followRoute(options) {
    return this.followPath(this.plan.geometry.coordinates, options);
  }
}

export function getTripField(device, fieldName) {
  return device.page.evaluate((name) => {
    const { guidance } = window.preview.services.appState.getState().account;
    return guidance.store.getState().activeTrip.getSnapshot()[name];
  }, fieldName);
}

export function listSpokenTexts(device) {
  return device.page.evaluate(() =>
    window.preview.platform.speech.captions.getState().utterances.map(({ text }) => text),
  );
}

/** From the editor: acknowledges the briefing's conflicts and starts the trip. */
export async function startNavigation(device) {
  await device.getButton('Navigate').tap();
  await expect(device.getText('Checked just now')).toBeVisible();
  for (const checkbox of await device.page.getByRole('checkbox').all()) await checkbox.tap();
  await device.getButton('Start').tap();
  await expect(device.getText('Finding your position')).toBeVisible();
  return new Drive(device, (await getTripField(device, 'trip')).plan);
}
