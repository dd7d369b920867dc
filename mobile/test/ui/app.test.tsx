import { expect, test } from '@jest/globals';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { GoogleMapView } from '../../src/platform/adapters/GoogleMapView';
import { createTestPlatform } from '../support/testPlatform';
import { launchSignedInServices } from '../support/testServices';

async function renderSignedInApp() {
  const launch = await launchSignedInServices(createTestPlatform({ MapView: GoogleMapView }));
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
