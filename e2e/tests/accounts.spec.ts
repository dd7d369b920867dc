import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { LOW_BRIDGE_SCENARIO } from '../../dev/demo/demoLocations';
import {
  completeOnboarding,
  deleteAccount,
  enterEmailedCode,
  openAccount,
  openSetting,
  signInWithCode,
  tapRow,
} from '../support/accountSteps';
import { callApi, createSession } from '../support/apiSession';
import { test } from '../support/fixtures';
import { saveRouteThroughApi } from '../support/routeSteps';

const PASSWORD = 'convoi exceptionnel';

async function expectMapThenNoRoutes(device) {
  await expect(device.getMap()).toBeVisible();
  await device.getTab('My routes').tap();
  await expect(device.getText('No routes yet')).toBeVisible();
}

test('acceptance check 1: a fresh install signs in by code, accepts the disclaimer and has no routes', async ({
  openDevice,
}) => {
  const device = await openDevice({ session: null });

  await signInWithCode(device, `${randomUUID()}@example.com`);
  await completeOnboarding(device);

  await expectMapThenNoRoutes(device);
});

test('acceptance check 1: a fresh install signs in with the password set on another phone', async ({ openDevice }) => {
  const firstDevice = await openDevice();
  await openAccount(firstDevice);
  await tapRow(firstDevice, 'Set a password');
  await firstDevice.getField('New password').fill(PASSWORD);
  await firstDevice.getButton('Save password').tap();
  await expect(firstDevice.getText('Change password')).toBeVisible();
  const device = await openDevice({ session: null });

  await device.getField('E-mail address').fill(firstDevice.session.user.email);
  await device.getButton('Use a password').tap();
  await device.getField('Password').fill(PASSWORD);
  await device.getButton('Sign in').tap();

  await expectMapThenNoRoutes(device);
});

test('a forgotten password is replaced with a code', async ({ openDevice }) => {
  const { email } = (await createSession()).user;
  const device = await openDevice({ session: null });
  await device.getField('E-mail address').fill(email);
  await device.getButton('Use a password').tap();

  await enterEmailedCode(device, 'Forgot your password?');
  await device.getField('New password').fill(PASSWORD);
  await device.getButton('Save password').tap();

  await expect(device.getTab('Map')).toBeVisible();
  expect(await callApi('POST', '/auth/login', { body: { email, password: PASSWORD } })).toHaveProperty('token');
});

test('an ended session is renewed over the current screen', async ({ openDevice }) => {
  const device = await openDevice();
  await callApi('POST', '/auth/logout', device.session);
  await openSetting(device, 'Data sources');

  await device.getText('Session expired').tap();
  await enterEmailedCode(device);

  await expect(device.getText('Imported on').first()).toBeVisible();
  await expect(device.getText('Session expired')).toBeHidden();
});

test('after a deletion the same address starts an empty account', async ({ openDevice }) => {
  const session = await createSession();
  await saveRouteThroughApi(session, [LOW_BRIDGE_SCENARIO.start, LOW_BRIDGE_SCENARIO.end], { name: 'Transformer' });
  const device = await openDevice({ session });
  await device.getTab('My routes').tap();
  await expect(device.getText('Transformer')).toBeVisible();

  await deleteAccount(device);
  await expect(device.getText('Your account has been deleted')).toBeVisible();
  await signInWithCode(device, session.user.email);
  await completeOnboarding(device);

  await expectMapThenNoRoutes(device);
});

test('signing out leaves nothing of the account on the phone', async ({ openDevice }) => {
  const device = await openDevice();
  await openAccount(device);

  await tapRow(device, 'Sign out');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(device.getField('E-mail address')).toBeEmpty();
  await expect
    .poll(() => device.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(device.session.user.id);
});
