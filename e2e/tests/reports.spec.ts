import { getPositionAlong, measureLine } from '@gabarit/core/geometry/measuredLine';
import { expect } from '@playwright/test';
import { callApi, createSession } from '../support/apiSession';
import { createRoute, enterConvoy } from '../support/editorSteps';
import { test } from '../support/fixtures';
import { getTripField, listSpokenTexts, startNavigation } from '../support/guidanceSteps';
import { openMap } from '../support/mapSteps';
import { getReportMarker, publishReport, takePhoto, viewPosition } from '../support/reportSteps';

/** No other test drives here. */
const NORTHERN_ROUTE = { start: [-0.856, 47.8712], end: [-0.78481, 47.83094] };

/** A position of the test's own, away from the routes that other tests drive. */
function getPosition(rowIndex) {
  return [-0.9 + 0.02 * test.info().repeatEachIndex, 47.58 + 0.02 * rowIndex];
}

test('acceptance check 9: a report queued in airplane mode reaches another device with its photo', async ({
  openDevice,
}) => {
  const position = getPosition(0);
  const driver = await viewPosition(await openDevice(), position);
  const escort = await viewPosition(await openDevice(), position);
  await escort.setSimulatorState({ isOnline: false });

  await escort.longPressMap(position);
  await escort.page.getByRole('radio', { name: 'Obstacle' }).click();
  await takePhoto(escort);
  await expect(escort.getButton('Photo 1')).toBeVisible();
  await escort.getButton('Send report').click();
  await expect(escort.getButton('Obstacle, Queued')).toBeVisible();
  await escort.restartApp();
  await openMap(escort);
  await escort.setSimulatorState({ isOnline: true });

  await expect(driver.getButton('Obstacle')).toHaveCount(1, { timeout: 10_000 });
  await driver.getButton('Obstacle').click();
  await expect(driver.getButton('Photo 1').locator('img').last()).toHaveJSProperty('naturalHeight', 1_600);
});

test('acceptance check 12: three "Gone" votes remove the marker for all users', async ({ openDevice }) => {
  const position = getPosition(1);
  const report = await publishReport(position);
  const observer = await viewPosition(await openDevice(), position);
  const voter = await viewPosition(await openDevice(), position);
  for (const { token } of [await createSession(), await createSession()]) {
    await callApi('POST', `/reports/${report.id}/vote`, { token, body: { vote: 'gone' } });
  }
  await expect(getReportMarker(observer, report)).toBeVisible();

  await getReportMarker(voter, report).click();
  await voter.getButton('Gone').click();

  await expect(getReportMarker(observer, report)).toHaveCount(0);
  await expect(voter.getText('Expired')).toBeVisible();
  await voter.getButton('Back').click();
  await expect(voter.getButton('New route')).toBeVisible();
  await expect(getReportMarker(voter, report)).toHaveCount(0);
});

test('a report made while the convoy has no network is spoken once on its locked phone', async ({ openDevice }) => {
  const driver = await openDevice();
  await createRoute(driver, NORTHERN_ROUTE);
  await enterConvoy(driver);
  const drive = await startNavigation(driver);
  const listReportAlerts = async () => (await listSpokenTexts(driver)).filter((text) => text.includes('pavement'));
  await driver.setSimulatorState({ isForeground: false, isOnline: false });
  await drive.followRoute({ toM: 100 });
  await publishReport(getPositionAlong(measureLine(drive.plan.geometry.coordinates), 900), { type: 'pavement' });

  await driver.setSimulatorState({ isOnline: true });
  await expect
    .poll(() => getTripField(driver, 'reports'))
    .toContainEqual(expect.objectContaining({ type: 'pavement' }));
  await drive.followRoute({ fromM: 100, toM: 500 });

  await expect.poll(listReportAlerts).toEqual(['In 800 metres, reported: damaged pavement.']);
});
