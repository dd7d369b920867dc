import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStorage } from './photoStorage';

export function createDiskPhotoStorage(dataDirectory: string): PhotoStorage {
  const getPath = (objectKey: string): string => join(dataDirectory, 'photos', objectKey);
  return {
    async writePhoto(objectKey, jpeg) {
      await mkdir(dirname(getPath(objectKey)), { recursive: true });
      await writeFile(getPath(objectKey), jpeg, { flush: true });
    },
    readPhoto: (objectKey) => readFile(getPath(objectKey)),
    deletePhoto: (objectKey) => rm(getPath(objectKey), { force: true }),
  };
}
