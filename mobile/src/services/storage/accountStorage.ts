import type { FileStorage } from '../../platform/fileStorage';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { Platform } from '../../platform/platform';

/** One account's data on the phone. Keys and paths are relative to `directory`. */
export interface AccountStorage {
  directory: string;
  keyValues: KeyValueStorage;
  documentFiles: FileStorage;
  cacheFiles: FileStorage;
}

function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

function scopeKeyValues(storage: KeyValueStorage, prefix: string, closeSignal: AbortSignal): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (!closeSignal.aborted) await storage.setItem(prefix + key, value);
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

function scopeFiles(storage: FileStorage, prefix: string, closeSignal: AbortSignal): FileStorage {
  return {
    readText: (path) => storage.readText(prefix + path),
    async writeText(path, text) {
      if (!closeSignal.aborted) await storage.writeText(prefix + path, text);
    },
    deleteFile: (path) => storage.deleteFile(prefix + path),
    deleteDirectory: (path) => storage.deleteDirectory(prefix + path),
  };
}

/** Writes stop at `closeSignal`, so that a response arriving after sign-out leaves nothing on the phone. */
export function createAccountStorage(platform: Platform, userId: string, closeSignal: AbortSignal): AccountStorage {
  const directory = getAccountDirectory(userId);
  return {
    directory,
    keyValues: scopeKeyValues(platform.keyValueStorage, `${directory}/`, closeSignal),
    documentFiles: scopeFiles(platform.documentFiles, `${directory}/`, closeSignal),
    cacheFiles: scopeFiles(platform.cacheFiles, `${directory}/`, closeSignal),
  };
}

export async function deleteAccountStorage(platform: Platform, userId: string): Promise<void> {
  const directory = getAccountDirectory(userId);
  // Files first: on a full disk, even deleting a key needs free space.
  await platform.cacheFiles.deleteDirectory(directory);
  await platform.documentFiles.deleteDirectory(directory);
  const keys = (await platform.keyValueStorage.getAllKeys()).filter((key) => key.startsWith(`${directory}/`));
  await Promise.all(keys.map((key) => platform.keyValueStorage.removeItem(key)));
}
