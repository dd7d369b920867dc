import { randomUUID } from 'expo-crypto';
import type { AccountContext } from '../accountContext';

const ROOT_DIRECTORY = 'reportPhotos';

/** A photo can take this long on a 2G network. */
const UPLOAD_TIMEOUT_MS = 90_000;

/** The durable copies of the photos of queued reports. */
export interface QueuedPhotos {
  /** Resolves to the new photos' IDs. */
  storePhotos(reportId: string, uris: string[]): Promise<string[]>;
  getPhotoUri(reportId: string, photoId: string): Promise<string>;
  uploadPhoto(reportId: string, photoId: string): Promise<void>;
  deletePhotos(reportId: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

export function createQueuedPhotos({ platform, storage, api }: AccountContext): QueuedPhotos {
  const getPath = (reportId: string, photoId: string): string =>
    `${storage.directory}/${ROOT_DIRECTORY}/${reportId}/${photoId}.jpg`;

  return {
    async storePhotos(reportId, uris) {
      const photoIds = uris.map(() => randomUUID());
      await Promise.all(uris.map((uri, index) => platform.photos.storePhoto(uri, getPath(reportId, photoIds[index]))));
      return photoIds;
    },
    getPhotoUri: (reportId, photoId) => platform.photos.getStoredPhotoUri(getPath(reportId, photoId)),
    async uploadPhoto(reportId, photoId) {
      const form = new FormData();
      form.append('id', photoId);
      await platform.photos.appendStoredPhoto(form, 'photo', getPath(reportId, photoId));
      await api.post(`/reports/${reportId}/photos`, form, { timeout: UPLOAD_TIMEOUT_MS });
    },
    deletePhotos: (reportId) => storage.documentFiles.deleteDirectory(`${ROOT_DIRECTORY}/${reportId}`),
    deleteAllPhotos: () => storage.documentFiles.deleteDirectory(ROOT_DIRECTORY),
  };
}
