import { createStore } from 'zustand';
import { createFakeApi } from './fakes/fakeApi';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeCodeScanner } from './fakes/fakeCodeScanner';
import { createFakeDatePicker } from './fakes/fakeDatePicker';
import { createFakeDeviceControls } from './fakes/fakeDeviceControls';
import { createFakeDocuments } from './fakes/fakeDocuments';
import { createFakeLocation } from './fakes/fakeLocation';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { createFakePhotos } from './fakes/fakePhotos';
import { createFakeSockets } from './fakes/fakeSockets';
import { createFakeSpeech } from './fakes/fakeSpeech';
import { createFakeTripLocation } from './fakes/fakeTripLocation';
import { createMemoryFileStorage, createMemoryKeyValueStorage, createMemoryTokenStorage } from './fakes/memoryStorage';

/** A platform of in-memory fakes. Pass a real adapter in `overrides` to test through it. */
export function createTestPlatform(overrides = {}) {
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  const fakeApi = createFakeApi(deviceStatus);
  const documentFiles = createMemoryFileStorage();
  return {
    fakeApi,
    apiUrl: 'http://api.test',
    httpClient: fakeApi.httpClient,
    sockets: createFakeSockets(),
    deviceStatus,
    keyValueStorage: createMemoryKeyValueStorage(),
    tokenStorage: createMemoryTokenStorage(),
    documentFiles,
    cacheFiles: createMemoryFileStorage(),
    location: createFakeLocation(),
    tripLocation: createFakeTripLocation(),
    speech: createFakeSpeech(),
    notifications: createFakeNotifications(),
    deviceControls: createFakeDeviceControls(),
    photos: createFakePhotos(documentFiles),
    codeScanner: createFakeCodeScanner(),
    datePicker: createFakeDatePicker(),
    documents: createFakeDocuments(),
    billing: createFakeBilling(),
    ...overrides,
  };
}
