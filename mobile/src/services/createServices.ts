import type { Session } from '@gabarit/core/schemas/auth';
import { createStore } from 'zustand';
import type { Platform } from '../platform/platform';
import type { ReadonlyStore } from '../stores/persistedStore';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore, DEFAULT_SETTINGS } from '../stores/settingsStore';
import { createAccountContext, type DeviceContext } from './accountContext';
import { createApiClient, type ApiClient } from './api/apiClient';
import { createAccountServices, type AccountServices } from './createAccountServices';
import { createI18n, getDeviceLanguage } from './i18n/createI18n';
import { logFailure } from './logFailure';
import { deleteAccountStorage } from './storage/accountStorage';

/** Holds the user's ID during a sign-out, so that the next launch can finish an interrupted one. */
const SIGN_OUT_KEY = 'signOutUserId';

interface AppState {
  /** `failed`: the phone's storage is unavailable, or holds a later release's data. It is left untouched. */
  status: 'loading' | 'ready' | 'failed';
  account: AccountServices | null;
}

/** Lives outside React, so that the background task works without a view. */
export interface Services extends DeviceContext {
  appState: ReadonlyStore<AppState>;
  /** Sends no token. */
  publicApi: ApiClient;
  /** Resolves when the first `loadStoredState` has ended. */
  startup: Promise<void>;
  loadStoredState(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Signs out on the phone and deletes the account's data from it. */
  endSession(): Promise<void>;
  /** Stops the account's services and keeps its data. */
  closeAccount(): void;
}

export function createServices(platform: Platform): Services {
  const settings = createSettingsStore(platform.keyValueStorage, getDeviceLanguage());
  const session = createSessionStore(platform);
  const device: DeviceContext = { platform, settings, session, i18n: createI18n(settings) };
  const appState = createStore<AppState>(() => ({ status: 'loading', account: null }));
  let accountController = new AbortController();

  function closeAccount(): void {
    appState.setState({ account: null });
    accountController.abort();
  }

  async function openAccount(userId: string): Promise<void> {
    closeAccount();
    accountController = new AbortController();
    const context = await createAccountContext(device, userId, accountController.signal);
    appState.setState({ account: await createAccountServices(context) });
  }

  async function completeSignOut(userId: string): Promise<void> {
    await deleteAccountStorage(platform, userId);
    // The next driver must not inherit a muted voice or shortened alert distances.
    await settings.saveState(DEFAULT_SETTINGS);
    await platform.keyValueStorage.removeItem(SIGN_OUT_KEY);
  }

  async function resumeSignOut(): Promise<void> {
    const userId = await platform.keyValueStorage.getItem(SIGN_OUT_KEY);
    if (userId) await completeSignOut(userId);
  }

  async function loadStoredState(): Promise<void> {
    try {
      await Promise.all([settings.loadState(), session.loadSession()]);
      const { user } = session.getState();
      if (user) await openAccount(user.id);
      else await logFailure('Resuming the sign-out', resumeSignOut());
      appState.setState({ status: 'ready' });
    } catch (error) {
      console.error('Loading the stored state failed', error);
      closeAccount();
      appState.setState({ status: 'failed' });
    }
  }

  // iOS can launch the app before the first unlock, when its storage is still encrypted.
  platform.deviceStatus.subscribe(({ isForeground }, previousStatus) => {
    if (isForeground && !previousStatus.isForeground && appState.getState().status === 'failed') void loadStoredState();
  });

  return {
    ...device,
    appState,
    publicApi: createApiClient(platform),
    startup: loadStoredState(),
    loadStoredState,
    closeAccount,
    async startSession(newSession) {
      await session.saveSession(newSession);
      if (appState.getState().account?.userId !== newSession.user.id) await openAccount(newSession.user.id);
    },
    async endSession() {
      const { user } = session.getState();
      if (!user) return;
      closeAccount();
      await Promise.all([
        logFailure('Recording the sign-out', platform.keyValueStorage.setItem(SIGN_OUT_KEY, user.id)),
        session.clearSession(),
      ]);
      await completeSignOut(user.id);
    },
  };
}
