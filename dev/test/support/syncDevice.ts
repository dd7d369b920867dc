import { createAccountContext } from '@gabarit/mobile/src/services/accountContext';
import { createRouteService } from '@gabarit/mobile/src/services/routes/routeService';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '@gabarit/mobile/test/support/fakes/memoryStorage';
import axios, { AxiosError } from 'axios';
import { expect, onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand';

vi.mock('expo-crypto', () => import('node:crypto'));

/** Runs the phone's route service and queue, on in-memory storage, against a test API. */
export async function startSyncDevice(api, { user, token }) {
  const platform = {
    apiUrl: api.url,
    httpClient: axios.create({ proxy: false }),
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true })),
    keyValueStorage: createMemoryKeyValueStorage(),
    documentFiles: createMemoryFileStorage(),
    cacheFiles: createMemoryFileStorage(),
  };
  const deviceContext = {
    platform,
    i18n: { t: (key) => key },
    settings: createStore(() => ({ language: 'en' })),
    session: createStore(() => ({ user, token })),
  };
  const controller = new AbortController();
  const context = await createAccountContext(deviceContext, user.id, controller.signal);
  const routes = await createRouteService(context);
  const { pendingOps } = context;
  pendingOps.startSending();
  onTestFinished(() => controller.abort());
  await routes.pullRoutes();

  const setOnline = (isOnline) => platform.deviceStatus.setState({ isOnline });
  const listOperations = () => pendingOps.store.getState().operations;

  /** Calls `callback` once, between the server's answer to a matching request and its delivery to the phone. */
  function interceptResponse(requestPattern, callback) {
    const { response: interceptors } = platform.httpClient.interceptors;
    const interceptorId = interceptors.use(async (response) => {
      if (!requestPattern.test(`${response.config.method.toUpperCase()} ${response.config.url}`)) return response;
      interceptors.eject(interceptorId);
      await callback();
      return response;
    });
  }

  /** Edits a route, or a new draft when `routeId` is null. Resolves to its ID. */
  async function editRoute(routeId, changes) {
    const openRoute = routeId ? await routes.openRoute(routeId) : routes.createDraft();
    openRoute.updateRoute(changes);
    await openRoute.closeRoute();
    return openRoute.getState().route.id;
  }

  return {
    routes,
    pendingOps,
    setOnline,
    listOperations,
    interceptResponse,
    editRoute,
    listNames: () => [...routes.summaries.getState().summariesById.values()].map(({ name }) => name).sort(),
    /** The server applies the edit, and the phone goes offline before the response arrives. */
    async editRouteWithLostResponse(routeId, changes) {
      interceptResponse(/^PUT/, () => {
        setOnline(false);
        throw new AxiosError('Network Error');
      });
      await editRoute(routeId, changes);
      await pendingOps.flushOperation(`route/${routeId}`).catch(() => undefined);
    },
    /** Goes online, sends the queue and pulls. */
    async syncRoutes() {
      setOnline(true);
      const hasQueuedOperation = () => listOperations().some(({ status }) => status === 'queued');
      await expect.poll(hasQueuedOperation, { interval: 5, timeout: 10_000 }).toBe(false);
      await routes.pullRoutes();
    },
  };
}
