// The phone's report service in Node, over real HTTP and WebSocket connections.
import { createNativeSockets } from '@gabarit/mobile/src/platform/adapters/nativeSockets';
import { createAccountContext } from '@gabarit/mobile/src/services/accountContext';
import { createReportService } from '@gabarit/mobile/src/services/reports/reportService';
import { createSessionStore } from '@gabarit/mobile/src/stores/sessionStore';
import { createFakePhotos } from '@gabarit/mobile/test/support/fakes/fakePhotos';
import {
  createMemoryFileStorage,
  createMemoryKeyValueStorage,
  createMemoryTokenStorage,
} from '@gabarit/mobile/test/support/fakes/memoryStorage';
import axios from 'axios';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createStore } from 'zustand';

vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

/** What survives a restart of the app. */
export function createPhoneStorage() {
  return {
    keyValueStorage: createMemoryKeyValueStorage(),
    tokenStorage: createMemoryTokenStorage(),
    documentFiles: createMemoryFileStorage(),
    cacheFiles: createMemoryFileStorage(),
  };
}

export function createPhonePlatform(apiUrl, storage = createPhoneStorage()) {
  return {
    ...storage,
    apiUrl,
    httpClient: axios.create({ proxy: false }),
    sockets: createNativeSockets(),
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true })),
    photos: createFakePhotos(storage.documentFiles),
  };
}

export async function launchReportService(platform, { user, token }) {
  vi.stubGlobal('WebSocket', WebSocket);
  const closeController = new AbortController();
  onTestFinished(() => {
    closeController.abort();
    vi.unstubAllGlobals();
  });
  const session = createSessionStore(platform);
  await session.saveSession({ user, token });
  const context = await createAccountContext({ platform, session }, user.id, closeController.signal);
  const reports = await createReportService(context);
  context.pendingOps.startSending();
  return { ...context, reports };
}
