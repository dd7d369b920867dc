import { MAX_REPORT_PHOTO_COUNT } from '@gabarit/core/schemas/report';
import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';

type PhotoError = 'cameraDenied' | 'cameraFailed' | 'unreadable';

export interface DraftPhotos {
  /** Resized temporary files. */
  uris: string[];
  isImporting: boolean;
  error: PhotoError | null;
  setError(error: PhotoError | null): void;
  /** Resizes and adds the images that `getImageUris` provides. An unreadable one does not stop the others. */
  importImages(getImageUris: (maxCount: number) => Promise<string[]>): Promise<void>;
  removePhoto(uri: string): void;
}

export function useDraftPhotos(): DraftPhotos {
  const { photos } = useServices().platform;
  const [uris, setUris] = useState<string[]>([]);
  const [isImporting, setIsImporting] = useState(false);
  const [error, setError] = useState<PhotoError | null>(null);
  const showReadError = (): void => setError('unreadable');

  async function importImages(getImageUris: (maxCount: number) => Promise<string[]>): Promise<void> {
    setError(null);
    setIsImporting(true);
    const imageUris = (await getImageUris(MAX_REPORT_PHOTO_COUNT - uris.length).catch(showReadError)) ?? [];
    // One at a time: a decoded camera image can take 200 MB.
    for (const imageUri of imageUris) {
      await photos
        .resizeImage(imageUri)
        .then((uri) => setUris((previousUris) => [...previousUris, uri]), showReadError);
    }
    setIsImporting(false);
  }

  return {
    uris,
    isImporting,
    error,
    setError,
    importImages,
    removePhoto: (removedUri) => setUris((previousUris) => previousUris.filter((uri) => uri !== removedUri)),
  };
}
