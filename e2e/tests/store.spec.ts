import { expect } from '@playwright/test';
import { SINGLE_ACCESS_SCENARIO } from '../../dev/demo/demoLocations';
import { openSetting } from '../support/accountSteps';
import { callApi, createSession } from '../support/apiSession';
import { test } from '../support/fixtures';
import { saveRouteThroughApi, selectRouteAction } from '../support/routeSteps';

const BUY_BUTTON_NAME = /^Buy /;

async function listOwnedProductIds(device) {
  const { entitlements } = await callApi('GET', '/entitlements', device.session);
  return entitlements.map(({ productId }) => productId);
}

async function attemptPurchase(device, outcome) {
  await device.page.evaluate((value) => window.preview.platform.billing.setPurchaseOutcome(value), outcome);
  await device.getButton(BUY_BUTTON_NAME).tap();
}

test("a purchase unlocks a route's road book", async ({ openDevice }) => {
  const { start, end, structureName } = SINGLE_ACCESS_SCENARIO;
  const session = await createSession();
  await saveRouteThroughApi(session, [start, end], { name: 'Transformer' });
  const device = await openDevice({ session });
  await device.getTab('My routes').tap();
  await selectRouteAction(device, 'Transformer', 'Export');
  await device.getButton('See the offers').tap();

  await attemptPurchase(device, 'purchased');
  await expect(device.getText('Gabarit Pro is active')).toBeVisible();
  await device.getButton('Back').tap();
  await device.getButton('Share the PDF').tap();

  await expect(device.page.frameLocator('#print-frame').locator('body')).toContainText(structureName);
});

test('a failed purchase and a cancelled one change nothing', async ({ openDevice }) => {
  const device = await openDevice();
  await openSetting(device, 'Gabarit Pro');

  await attemptPurchase(device, 'failed');
  await expect(device.getText('The purchase did not go through')).toBeVisible();
  await attemptPurchase(device, 'cancelled');
  await expect(device.getText('The purchase did not go through')).toBeHidden();

  await expect(device.getButton(BUY_BUTTON_NAME)).toBeEnabled();
  expect(await listOwnedProductIds(device)).toEqual([]);
});

test('a purchase that only the store knows is restored', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.evaluate(() => window.preview.platform.billing.purchase('gabarit_pro_month'));
  await openSetting(device, 'Gabarit Pro');

  await device.getButton('Restore purchases').tap();

  await expect(device.getText('Gabarit Pro is active')).toBeVisible();
  expect(await listOwnedProductIds(device)).toEqual(['gabarit_pro_month']);
});
