import { pickImages, resizeImage } from '@gabarit/mobile/src/platform/adapters/expoImages';
import type { Photos } from '@gabarit/mobile/src/platform/photos';
import { simulator } from '../simulator';
import { PreviewPhotoCamera } from './PreviewPhotoCamera';
import { createPreviewFileStorage } from './previewStorage';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The phone's picker and resizing run in a browser too. A stored photo is a data URL among the document files. */
export function createPreviewPhotos(): Photos {
  const documentFiles = createPreviewFileStorage('documents');

  async function getStoredPhotoUri(path: string): Promise<string> {
    const dataUrl = await documentFiles.readText(path);
    if (dataUrl === null) throw new Error(`No photo is stored at ${path}`);
    return dataUrl;
  }

  return {
    Camera: PreviewPhotoCamera,
    requestCameraPermission: async () => simulator.getState().hasCameraPermission,
    pickImages,
    resizeImage,
    storePhoto: async (uri, path) => documentFiles.writeText(path, await toDataUrl(await readBlob(uri))),
    getStoredPhotoUri,
    async appendStoredPhoto(form, fieldName, path) {
      form.append(fieldName, await readBlob(await getStoredPhotoUri(path)));
    },
  };
}
