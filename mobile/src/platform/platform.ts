import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { CodeScanner } from './codeScanner';
import type { DatePicker } from './datePicker';
import type { DeviceControls } from './deviceControls';
import type { DeviceStatusStore } from './deviceStatus';
import type { Documents } from './documents';
import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationProvider } from './location';
import type { MapViewProps } from './mapView';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Sockets } from './sockets';
import type { Speech } from './speech';
import type { TokenStorage } from './tokenStorage';
import type { TripLocation } from './tripLocation';

/** Every device capability that the app uses. An entry point hands it to `createServices`. */
export interface Platform {
  apiUrl: string;
  httpClient: AxiosInstance;
  sockets: Sockets;
  deviceStatus: DeviceStatusStore;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  documentFiles: FileStorage;
  /** The system may delete these files when storage is low. */
  cacheFiles: FileStorage;
  MapView: ComponentType<MapViewProps>;
  location: LocationProvider;
  tripLocation: TripLocation;
  speech: Speech;
  notifications: Notifications;
  deviceControls: DeviceControls;
  photos: Photos;
  codeScanner: CodeScanner;
  datePicker: DatePicker;
  documents: Documents;
  billing: Billing;
}
