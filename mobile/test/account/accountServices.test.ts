import { findProEntitlement } from '@gabarit/core/schemas/entitlement';
import { describe, expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { deleteAccount, signIn, signOut } from '../../src/services/account/sessionActions';
import { buildProEntitlements } from '../support/entitlements';
import { createApiError } from '../support/fakes/fakeApi';
import { TEST_RECEIPT } from '../support/fakes/fakeBilling';
import { buildSession, launchServices, launchSignedInServices } from '../support/testServices';

const CREDENTIALS = { email: 'driver@example.com', code: '123456' };

function hasPro({ entitlements }, nowMs = Date.now()) {
  return findProEntitlement(entitlements.store.getState(), nowMs) !== undefined;
}

async function launchWithPro(remainingMs) {
  const launch = await launchSignedInServices();
  launch.platform.fakeApi.setHandler('POST /entitlements/verify', () => buildProEntitlements(remainingMs));
  await launch.account.entitlements.redeemReceipt(TEST_RECEIPT);
  return launch;
}

describe('the stored user', () => {
  test('takes a new role when the app returns to the foreground', async () => {
    const { platform, services, session } = await launchSignedInServices();
    platform.fakeApi.setHandler('GET /me', () => ({ ...session.user, role: 'moderator' }));

    platform.deviceStatus.setState({ isForeground: false });
    platform.deviceStatus.setState({ isForeground: true });

    await waitFor(() => expect(services.session.getState().user.role).toBe('moderator'));
  });

  test('gets a language chosen offline once the phone reconnects, after a restart too', async () => {
    const { platform, services, session } = await launchSignedInServices();
    platform.fakeApi.setHandler('PATCH /me', ({ body }) => ({ ...session.user, ...body }));
    platform.deviceStatus.setState({ isOnline: false });
    await services.settings.saveState({ language: 'nl' });
    services.closeAccount();
    const relaunch = await launchServices(platform);

    platform.deviceStatus.setState({ isOnline: true });

    await waitFor(() => expect(relaunch.services.session.getState().user.language).toBe('nl'));
  });
});

describe('a new account', () => {
  const launchNewAccount = () => launchSignedInServices(undefined, buildSession({ disclaimerAcceptedAt: null }));

  test('requests nothing before the disclaimer is accepted', async () => {
    const { platform } = await launchNewAccount();

    expect(platform.fakeApi.listRequests('GET .*')).toEqual([]);
  });

  test('pulls its routes once the disclaimer is accepted', async () => {
    const { platform, services, session } = await launchNewAccount();

    await services.session.saveUser({ ...session.user, disclaimerAcceptedAt: session.user.createdAt });

    await waitFor(() => expect(platform.fakeApi.listRequests('GET /routes')).toHaveLength(1));
  });
});

describe('a session', () => {
  test.each([
    ["takes the account's language", false, 'es'],
    ['keeps a language chosen on the sign-in screen', true, 'en'],
  ])('%s', async (_title, isLanguageChosen, expectedLanguage) => {
    const { platform, services } = await launchServices();
    platform.fakeApi.setHandler('POST /auth/verify', () => buildSession({ language: 'es' }));

    await signIn(services, CREDENTIALS, isLanguageChosen);

    expect(services.i18n.language).toBe(expectedLanguage);
  });

  test('renewed after a deletion elsewhere keeps nothing of the deleted account', async () => {
    const { platform, services, account } = await launchWithPro();
    platform.fakeApi.setHandler('POST /auth/verify', () => buildSession());

    await signIn(services, CREDENTIALS, true);

    expect(await account.storage.keyValues.getAllKeys()).toEqual([]);
  });

  test('opened by a password reset keeps its token when the previous one is rejected meanwhile', async () => {
    const { platform, services, session } = await launchSignedInServices();
    platform.fakeApi.setHandler('POST /auth/reset-password', () => ({ ...session, token: 'new token' }));
    const { writeToken } = platform.tokenStorage;
    platform.tokenStorage.writeToken = (token) =>
      writeToken(token).then(() => services.session.expireToken(session.token));

    await signIn(services, { ...CREDENTIALS, newPassword: 'convoi exceptionnel' }, true);

    expect(await platform.tokenStorage.readToken()).toBe('new token');
  });

  test('is ended on the server at sign-out', async () => {
    const { platform, services, account, session } = await launchSignedInServices();

    await signOut(services, account);

    const [request] = platform.fakeApi.listRequests('POST /auth/logout');
    expect(request.headers.Authorization).toBe(`Bearer ${session.token}`);
  });

  test('ended offline leaves only the settings on the phone', async () => {
    const { platform, services, account } = await launchWithPro();
    platform.deviceStatus.setState({ isOnline: false });

    await signOut(services, account);

    expect(await platform.keyValueStorage.getAllKeys()).toEqual(['settings']);
    expect(await platform.tokenStorage.readToken()).toBeNull();
  });

  test('survives a deletion that did not reach the server', async () => {
    const { services, account } = await launchSignedInServices();

    await expect(deleteAccount(services, account)).rejects.toMatchObject({ code: 'NETWORK_ERROR' });

    expect(services.appState.getState().account).toBe(account);
  });
});

describe('Pro', () => {
  test('works offline after a restart', async () => {
    const { platform, services } = await launchWithPro();
    services.closeAccount();
    platform.deviceStatus.setState({ isOnline: false });

    expect(hasPro((await launchServices(platform)).account)).toBe(true);
  });

  test('ends at its expiry without a word from the server', async () => {
    const { account } = await launchWithPro(60_000);

    expect(hasPro(account, Date.now() + 61_000)).toBe(false);
  });

  test('bought while the server is unreachable starts at the reconnection', async () => {
    const { platform, account } = await launchSignedInServices();
    platform.fakeApi.setHandler('POST /entitlements/verify', () => buildProEntitlements());
    platform.deviceStatus.setState({ isOnline: false });
    await account.entitlements.redeemReceipt(TEST_RECEIPT);

    platform.deviceStatus.setState({ isOnline: true });

    await waitFor(() => expect(hasPro(account)).toBe(true));
  });

  test('continues by itself when the app store has renewed it', async () => {
    const { platform, services } = await launchWithPro(-1);
    services.closeAccount();
    platform.billing.restore = async () => [TEST_RECEIPT];
    platform.fakeApi.setHandler('GET /entitlements', () => ({ entitlements: [] }));
    platform.fakeApi.setHandler('POST /entitlements/verify', () => buildProEntitlements());

    const { account } = await launchServices(platform);

    await waitFor(() => expect(hasPro(account)).toBe(true));
  });

  test('queues no receipt that the server has refused', async () => {
    const { platform, account } = await launchSignedInServices();
    platform.fakeApi.setHandler('POST /entitlements/verify', () => Promise.reject(createApiError('INVALID_RECEIPT')));

    await expect(account.entitlements.redeemReceipt(TEST_RECEIPT)).rejects.toMatchObject({ code: 'INVALID_RECEIPT' });

    expect(account.pendingOps.store.getState().operations).toEqual([]);
  });

  test('is restored from a valid receipt that follows a refused one', async () => {
    const { platform, account } = await launchSignedInServices();
    const refusedReceipt = { ...TEST_RECEIPT, signedTransaction: 'refused' };
    platform.fakeApi.setHandler('POST /entitlements/verify', ({ body }) =>
      body.signedTransaction === 'refused' ? Promise.reject(createApiError('INVALID_RECEIPT')) : buildProEntitlements(),
    );
    platform.billing.restore = async () => [refusedReceipt, TEST_RECEIPT];

    await Promise.allSettled([account.entitlements.restorePurchases()]);

    expect(hasPro(account)).toBe(true);
  });
});
