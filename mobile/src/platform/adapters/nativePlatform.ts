import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Paths } from 'expo-file-system';
import type { Platform } from '../platform';
import { createExpoCodeScanner } from './expoCodeScanner';
import { createExpoDeviceControls } from './expoDeviceControls';
import { createExpoDocuments } from './expoDocuments';
import { createExpoFileStorage } from './expoFileStorage';
import { expoLocation } from './expoLocation';
import { createExpoNotifications } from './expoNotifications';
import { createExpoPhotos } from './expoPhotos';
import { createExpoSpeech } from './expoSpeech';
import { createExpoTripLocation } from './expoTripLocation';
import { GoogleMapView } from './GoogleMapView';
import { createNativeDatePicker } from './nativeDatePicker';
import { createNativeDeviceStatus } from './nativeDeviceStatus';
import { createNativeSockets } from './nativeSockets';
import { secureTokenStorage } from './secureTokenStorage';
import { createUnavailableBilling } from './unavailableBilling';

/** The real adapters, for the entry points that run on a phone. */
export function createNativePlatform(apiUrl: string): Platform {
  const httpClient = axios.create();
  return {
    apiUrl,
    httpClient,
    sockets: createNativeSockets(),
    deviceStatus: createNativeDeviceStatus(apiUrl, httpClient),
    keyValueStorage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    documentFiles: createExpoFileStorage(Paths.document),
    cacheFiles: createExpoFileStorage(Paths.cache),
    MapView: GoogleMapView,
    location: expoLocation,
    tripLocation: createExpoTripLocation(),
    speech: createExpoSpeech(),
    notifications: createExpoNotifications(),
    deviceControls: createExpoDeviceControls(),
    photos: createExpoPhotos(),
    codeScanner: createExpoCodeScanner(),
    datePicker: createNativeDatePicker(),
    documents: createExpoDocuments(),
    billing: createUnavailableBilling(),
  };
}
