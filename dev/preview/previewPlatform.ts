import { createNativeSockets } from '@gabarit/mobile/src/platform/adapters/nativeSockets';
import type { Platform } from '@gabarit/mobile/src/platform/platform';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeBilling } from '../device/fakeBilling';
import { PreviewMapView } from './map/PreviewMapView';
import { simulator } from './simulator';
import { createPreviewCodeScanner } from './standIns/previewCodeScanner';
import { createPreviewDatePicker } from './standIns/previewDatePicker';
import { createPreviewDeviceControls } from './standIns/previewDeviceControls';
import { createPreviewDocuments } from './standIns/previewDocuments';
import { createPreviewHttpClient } from './standIns/previewHttpClient';
import { createPreviewLocation } from './standIns/previewLocation';
import { createPreviewNotifications } from './standIns/previewNotifications';
import { createPreviewPhotos } from './standIns/previewPhotos';
import { createPreviewSpeech } from './standIns/previewSpeech';
import { createPreviewTripLocation } from './standIns/previewTripLocation';
import { createPreviewFileStorage, previewTokenStorage } from './standIns/previewStorage';

const STAND_INS = {
  httpClient: createPreviewHttpClient(),
  sockets: createNativeSockets(),
  deviceStatus: simulator,
  keyValueStorage: AsyncStorage,
  tokenStorage: previewTokenStorage,
  documentFiles: createPreviewFileStorage('documents'),
  cacheFiles: createPreviewFileStorage('cache'),
  MapView: PreviewMapView,
  location: createPreviewLocation(),
  tripLocation: createPreviewTripLocation(),
  speech: createPreviewSpeech(),
  notifications: createPreviewNotifications(),
  deviceControls: createPreviewDeviceControls(),
  photos: createPreviewPhotos(),
  codeScanner: createPreviewCodeScanner(),
  datePicker: createPreviewDatePicker(),
  documents: createPreviewDocuments(),
  billing: createFakeBilling(),
} satisfies Omit<Platform, 'apiUrl'>;

/** Keeps each stand-in's own type, which can add controls to the app's interface. */
export type PreviewPlatform = typeof STAND_INS & Pick<Platform, 'apiUrl'>;

export function createPreviewPlatform(apiUrl: string): PreviewPlatform {
  return { ...STAND_INS, apiUrl };
}
