import { expect, jest, test } from '@jest/globals';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { App } from '../../src/App';
import { GoogleMapView } from '../../src/platform/adapters/GoogleMapView';
import { registerApp } from '../../src/platform/adapters/registerApp';
import { createTestPlatform } from '../support/testPlatform';
import { launchServices, launchSignedInServices } from '../support/testServices';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}));

async function renderSignedInApp(MapView = GoogleMapView) {
  const launch = await launchSignedInServices(createTestPlatform({ MapView }));
  await renderAsync(<App services={launch.services} />);
  return launch;
}

test('a signed-in user starts on the Map tab', async () => {
  await renderSignedInApp();

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('losing the network shows the offline banner', async () => {
  const { platform } = await renderSignedInApp();

  await act(async () => platform.deviceStatus.setState({ isOnline: false }));

  expect(screen.getByText('Offline. Showing saved data.')).toBeOnTheScreen();
});

test('an expired session shows a banner instead of signing out', async () => {
  const { services, session } = await renderSignedInApp();

  await act(() => services.session.expireToken(session.token));

  expect(screen.getByText('Session expired. Sign in to sync.')).toBeOnTheScreen();
});

test('a rendering error offers a retry instead of ending the app', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await renderSignedInApp(() => {
    throw new Error('The map failed to render');
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('the app reloads when Android recreates its Activity, which restores speech', async () => {
  registerApp((await launchServices()).services);
  const [RootComponent] = registerRootComponent.mock.lastCall;
  await (await renderAsync(<RootComponent />)).unmountAsync();

  await renderAsync(<RootComponent />);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("signing out deletes the photos left in the camera's cache", async () => {
  const { services } = await launchSignedInServices();
  registerApp(services);
  for (const methodName of ['clearDiskCache', 'clearMemoryCache'])
    jest.spyOn(Image, methodName).mockResolvedValue(true);
  const photoFile = new File(Paths.cache, 'Camera/photo.jpg');
  photoFile.create({ intermediates: true });

  await services.endSession();

  expect(photoFile.exists).toBe(false);
});
