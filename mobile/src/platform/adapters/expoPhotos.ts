import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { Photos } from '../photos';
import { createExpoFileStorage } from './expoFileStorage';
import { pickImages, resizeImage } from './expoImages';
import { ExpoPhotoCamera } from './ExpoPhotoCamera';

/** Where Expo's libraries leave the photos that were taken, picked and resized. */
const TEMPORARY_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Deletes the images that libraries keep outside the account's directory. */
export async function deleteCachedImages(): Promise<void> {
  const { deleteDirectory } = createExpoFileStorage(Paths.cache);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), ...TEMPORARY_DIRECTORIES.map(deleteDirectory)]);
}

export function createExpoPhotos(): Photos {
  // iOS moves the document directory at each app update, so only relative paths are stored.
  const getFile = (path: string): File => new File(Paths.document, path);

  return {
    Camera: ExpoPhotoCamera,
    requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    pickImages,
    resizeImage,
    async storePhoto(uri, path) {
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(file);
    },
    getStoredPhotoUri: async (path) => getFile(path).uri,
    async appendStoredPhoto(form, fieldName, path) {
      // React Native's XMLHttpRequest, which axios uses, streams a part of this shape from disk. expo/fetch does not.
      const filePart = { uri: getFile(path).uri, name: 'photo.jpg', type: 'image/jpeg' };
      form.append(fieldName, filePart as unknown as Blob);
    },
  };
}
