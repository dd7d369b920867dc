import { expect, jest, test } from '@jest/globals';
import { createTestPlatform } from '../support/testPlatform';
import { launchServices, launchSignedInServices } from '../support/testServices';

test('the session survives a restart', async () => {
  const { platform, session } = await launchSignedInServices();

  const { services } = await launchServices(platform);

  expect(services.session.getState()).toEqual(session);
});

test('a value of an unknown version stops the start-up instead of being reset', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const platform = createTestPlatform();
  await platform.keyValueStorage.setItem('settings', '{"version":99,"value":{}}');

  const { services } = await launchServices(platform);

  expect(services.appState.getState().status).toBe('failed');
});

test('signing out leaves only the device settings', async () => {
  const { platform, services, account } = await launchSignedInServices();
  await account.mapPreferences.saveState({ showsReports: false });

  await services.endSession();

  expect(await platform.keyValueStorage.getAllKeys()).toEqual(['settings']);
});

test('a write that arrives after sign-out stores nothing', async () => {
  const { platform, services, account } = await launchSignedInServices();
  await services.endSession();

  await account.storage.documentFiles.writeText('routes/late.json', '{}');

  expect(platform.documentFiles.files.size).toBe(0);
});
