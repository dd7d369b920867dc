import { Buffer } from 'node:buffer';
import { createMemoryFileStorage } from './memoryStorage';

/** The storage half of `Photos`. A photo's URI is its content in Base64. */
export function createFakePhotos(documentFiles = createMemoryFileStorage()) {
  return {
    storePhoto: (uri, path) => documentFiles.writeText(path, uri),
    getStoredPhotoUri: (path) => documentFiles.readText(path),
    async appendStoredPhoto(form, fieldName, path) {
      const content = await documentFiles.readText(path);
      if (content === null) throw new Error(`No photo is stored at ${path}`);
      form.append(fieldName, new Blob([Buffer.from(content, 'base64')]));
    },
  };
}
