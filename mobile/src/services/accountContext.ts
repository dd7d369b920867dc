import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import type { Platform } from '../platform/platform';
import type { PersistedStore } from '../stores/persistedStore';
import type { SessionStore } from '../stores/sessionStore';
import type { Settings } from '../stores/settingsStore';
import { createApiClient, type ApiClient } from './api/apiClient';
import { createConnectionStore, type ConnectionStore } from './api/connectionStore';
import { createQueryClient } from './api/queryClient';
import { createResponseCache, type ResponseCache } from './api/responseCache';
import { PendingOpQueue } from './pendingOps/PendingOpQueue';
import { loadPendingOpStore } from './pendingOps/pendingOpStore';
import { createAccountStorage, type AccountStorage } from './storage/accountStorage';

/** What exists with or without a signed-in user. */
export interface DeviceContext {
  platform: Platform;
  i18n: i18n;
  settings: PersistedStore<Settings>;
  session: SessionStore;
}

/** What every feature's service builds on. Each part is bound to one account, so none can reach another's data. */
export interface AccountContext extends DeviceContext {
  userId: string;
  /** Aborted at sign-out. Services release their timers, sockets and subscriptions on it. */
  closeSignal: AbortSignal;
  connection: ConnectionStore;
  api: ApiClient;
  queryClient: QueryClient;
  responseCache: ResponseCache;
  storage: AccountStorage;
  pendingOps: PendingOpQueue;
}

export async function createAccountContext(
  device: DeviceContext,
  userId: string,
  closeSignal: AbortSignal,
): Promise<AccountContext> {
  const { platform, session } = device;
  const storage = createAccountStorage(platform, userId, closeSignal);
  const connection = createConnectionStore(userId, session, platform.deviceStatus, closeSignal);
  const api = createApiClient(platform, {
    getToken: () => connection.getState().token,
    onTokenRejected: session.expireToken,
  });
  const queryClient = createQueryClient(() => connection.getState().canSend);
  connection.subscribeToReconnect(() => void queryClient.invalidateQueries());
  closeSignal.addEventListener('abort', () => queryClient.clear());

  return {
    ...device,
    userId,
    closeSignal,
    connection,
    api,
    queryClient,
    responseCache: createResponseCache(api, connection, storage),
    storage,
    pendingOps: new PendingOpQueue(await loadPendingOpStore(storage.keyValues), connection),
  };
}
