import { buildRoutePlan } from '@gabarit/core/testing/builders';
import { buildRouteContent } from '@gabarit/core/testing/routeBuilders';
import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createUnavailableBilling } from '../../src/platform/adapters/unavailableBilling';
import { AccountScreen } from '../../src/screens/AccountScreen';
import { DataSourcesScreen } from '../../src/screens/DataSourcesScreen';
import { ExportRouteScreen } from '../../src/screens/ExportRouteScreen';
import { OnboardingScreen } from '../../src/screens/OnboardingScreen';
import { SettingsScreen } from '../../src/screens/SettingsScreen';
import { SignInScreen } from '../../src/screens/SignInScreen';
import { StoreScreen } from '../../src/screens/StoreScreen';
import { createApiError } from '../support/fakes/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { createTestPlatform } from '../support/testPlatform';
import { buildSession, launchServices, launchSignedInServices } from '../support/testServices';

const RETRY_MESSAGE = 'The server did not answer. Check your connection and try again.';

const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));
const fillField = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function renderSignedIn(ScreenComponent, platform = createTestPlatform(), session = buildSession()) {
  const launch = await launchSignedInServices(platform, session);
  await renderScreen(launch.services, ScreenComponent);
  return launch;
}

async function storeRoute({ routes }, fields) {
  const draft = routes.createDraft();
  draft.updateRoute(buildRouteContent(fields), buildRoutePlan());
  await draft.closeRoute();
  return draft.getState().route.id;
}

// Screen transitions and query notifications then advance only while a test waits.
jest.useFakeTimers();

describe('sign-in', () => {
  async function submitAddress(email, getCodeResponse = () => ({})) {
    const { platform, services } = await launchServices();
    platform.fakeApi.setHandler('POST /auth/code', getCodeResponse);
    await renderScreen(services, SignInScreen);
    await fillField('E-mail address', email);
    await pressText('Send me a code');
    return platform.fakeApi;
  }

  function createThrottledHandler(retryAfterS) {
    return () => Promise.reject(createApiError('RATE_LIMITED', { retryAfterS }));
  }

  test('an incomplete address is explained beside its field', async () => {
    await submitAddress('driver@');

    await expectText('Enter a complete e-mail address.');
  });

  test('a pasted code is sent at once, without the text around it', async () => {
    const fakeApi = await submitAddress(' Driver@Example.com ');

    await fillField('6-digit code', '042 917 is your Gabarit code');

    await screen.findByText(RETRY_MESSAGE);
    expect(fakeApi.listRequests('POST /auth/verify')[0].body).toEqual({
      email: 'driver@example.com',
      code: '042917',
      language: 'en',
    });
  });

  test('an unreachable server shows the retry message and keeps the code', async () => {
    await submitAddress('driver@example.com');

    await fillField('6-digit code', '042917');

    await expectText(RETRY_MESSAGE);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('042917');
  });

  test('a refused code shows "Wrong code or password"', async () => {
    const fakeApi = await submitAddress('driver@example.com');
    fakeApi.setHandler('POST /auth/verify', () => Promise.reject(createApiError('INVALID_CREDENTIALS')));

    await fillField('6-digit code', '000000');

    await expectText('Wrong code or password');
  });

  test('a new code is offered after 30 s', async () => {
    await submitAddress('driver@example.com');
    await expectText('New code available in 30 s');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await expectText('Send a new code');
  });

  test('a request within the resend delay leads to the code already sent', async () => {
    await submitAddress('driver@example.com', createThrottledHandler(20));

    await expectText('Check your e-mail');
  });

  test('a longer refusal says how long to wait', async () => {
    await submitAddress('driver@example.com', createThrottledHandler(900));

    await expectText('Too many attempts. Try again in 15 min.');
  });
});

describe('onboarding', () => {
  test('refuses the reserved alias', async () => {
    await renderSignedIn(OnboardingScreen);

    await fillField('Alias', 'Deleted');
    await pressText('Continue');

    await expectText('This alias is reserved. Choose another.');
  });

  test('applies a language at once', async () => {
    await renderSignedIn(OnboardingScreen);

    await pressText('Nederlands');

    await expectText('Welkom bij Gabarit');
  });

  test('does not end before the disclaimer is accepted', async () => {
    await renderSignedIn(OnboardingScreen);

    await pressText('Continue');

    expect(screen.getByLabelText('Open the map')).toBeDisabled();
  });
});

describe('Settings', () => {
  test.each([
    ['user', 0],
    ['moderator', 1],
  ])('shows a %s %i link to Moderation', async (role, expectedCount) => {
    await renderSignedIn(SettingsScreen, createTestPlatform(), buildSession({ role }));

    expect(screen.queryAllByText('Moderation')).toHaveLength(expectedCount);
  });

  test('signing out warns of unsent work', async () => {
    const { platform, services, account } = await launchSignedInServices();
    platform.deviceStatus.setState({ isOnline: false });
    await storeRoute(account);
    await renderScreen(services, AccountScreen);

    await pressText('Sign out');

    await expectText('1 item has not been sent and will be lost.');
  });

  test('a failed change of alias is shown, and keeps the typed text', async () => {
    await renderSignedIn(AccountScreen);
    await pressText('Alias');
    await fillField('Alias', 'Pilote 44');

    await pressText('Save');

    await expectText(RETRY_MESSAGE);
    expect(screen.getByLabelText('Alias')).toHaveDisplayValue('Pilote 44');
  });

  test('a password over 72 bytes is explained beside its field', async () => {
    await renderSignedIn(AccountScreen);
    await pressText('Set a password');

    await fillField('New password', 'é'.repeat(37));
    await pressText('Save password');

    await expectText('At most 72 characters, fewer with accents or emoji.');
  });

  test('a data source shows its edition', async () => {
    const platform = createTestPlatform();
    const dataset = { provider: 'ignTe', sourceUpdatedAt: '2026-09-15', importedAt: '2026-10-01', label: null };
    platform.fakeApi.setHandler('GET /datasets', () => ({ datasets: [dataset] }));

    await renderSignedIn(DataSourcesScreen, platform);

    await expectText('Data as of 15 Sep 2026');
  });

  test('the credits are shown offline', async () => {
    const platform = createTestPlatform();
    platform.deviceStatus.setState({ isOnline: false });

    await renderSignedIn(DataSourcesScreen, platform);

    await expectText('© OpenStreetMap contributors, ODbL 1.0');
  });
});

describe('the Store', () => {
  test('says when nothing is on sale', async () => {
    await renderSignedIn(StoreScreen, createTestPlatform({ billing: createUnavailableBilling() }));

    await expectText('Nothing is on sale');
  });

  test('says when there is nothing to restore', async () => {
    await renderSignedIn(StoreScreen);

    await pressText('Restore purchases');

    await expectText('No active purchase was found.');
  });

  test('does not sell again while a paid receipt waits for the server', async () => {
    await renderSignedIn(StoreScreen);

    await pressText('Buy 1 month for €9.99');

    await expectText(/^Your purchase is saved on this phone/);
    expect(screen.queryByText(/^Buy/)).toBeNull();
  });
});

describe('Export', () => {
  async function renderOfflineExport(platformOverrides, routeFields) {
    const { platform, services, account } = await launchSignedInServices(createTestPlatform(platformOverrides));
    platform.deviceStatus.setState({ isOnline: false });
    await renderScreen(services, ExportRouteScreen, { routeId: await storeRoute(account, routeFields) });
    return platform;
  }

  test('is locked without Pro', async () => {
    await renderOfflineExport();

    await expectText('Exports are part of Gabarit Pro.');
  });

  test('is open when nothing is on sale', async () => {
    await renderOfflineExport({ billing: createUnavailableBilling() });

    expect(await screen.findByLabelText('Share the PDF')).toBeEnabled();
  });

  test('says offline which check the files use', async () => {
    await renderOfflineExport({ billing: createUnavailableBilling() });

    await expectText(/The files use the check of/);
  });

  test('refuses a route whose points changed after it was computed', async () => {
    await renderOfflineExport({ billing: createUnavailableBilling() }, { isGeometryStale: true });

    await expectText('Not ready to export');
  });

  test('shows a file that could not be written', async () => {
    const documents = { sharePdf: () => Promise.reject(new Error('No space left on device')) };
    await renderOfflineExport({ billing: createUnavailableBilling(), documents });

    await pressText('Share the PDF');

    await expectText('The file could not be created. Free some storage and try again.');
  });
});
