import { MAX_REPORT_PHOTO_COUNT } from '@gabarit/core/schemas/report';
import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { DraftPhoto } from '../../../services/reports/reportDraftStorage';
import { useDraftStorage } from './draftPersistence';

type PhotoError = 'cameraDenied' | 'cameraFailed' | 'unreadable';

export interface DraftPhotos {
  photos: DraftPhoto[];
  isImporting: boolean;
  error: PhotoError | null;
  setError(error: PhotoError | null): void;
  /** Resizes and adds the images that `getImageUris` provides. An unreadable one does not stop the others. */
  importImages(getImageUris: (maxCount: number) => Promise<string[]>): Promise<void>;
  removePhoto(photoId: string): void;
}

export function useDraftPhotos(initialPhotos: DraftPhoto[]): DraftPhotos {
  const { resizeImage } = useServices().platform.photos;
  const { storePhoto } = useDraftStorage();
  const [photos, setPhotos] = useState(initialPhotos);
  const [isImporting, setIsImporting] = useState(false);
  const [error, setError] = useState<PhotoError | null>(null);
  const showReadError = (): void => setError('unreadable');

  async function importImages(getImageUris: (maxCount: number) => Promise<string[]>): Promise<void> {
    setError(null);
    setIsImporting(true);
    const imageUris = (await getImageUris(MAX_REPORT_PHOTO_COUNT - photos.length).catch(showReadError)) ?? [];
    // One at a time: a decoded camera image can take 200 MB.
    for (const imageUri of imageUris) {
      await resizeImage(imageUri)
        .then(storePhoto)
        .then((photo) => setPhotos((previousPhotos) => [...previousPhotos, photo]), showReadError);
    }
    setIsImporting(false);
  }

  return {
    photos,
    isImporting,
    error,
    setError,
    importImages,
    removePhoto: (photoId) => setPhotos((previousPhotos) => previousPhotos.filter(({ id }) => id !== photoId)),
  };
}
