import type { FileStorage } from '@gabarit/mobile/src/platform/fileStorage';
import type { TokenStorage } from '@gabarit/mobile/src/platform/tokenStorage';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const TOKEN_KEY = 'sessionToken';

export const previewTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Files kept in IndexedDB, keyed by path. */
export function createPreviewFileStorage(rootName: 'documents' | 'cache'): FileStorage {
  const store = createStore(rootName, 'files');
  return {
    readText: async (path) => (await get<string>(path, store)) ?? null,
    writeText: (path, text) => set(path, text, store),
    deleteFile: (path) => del(path, store),
    async deleteDirectory(directory) {
      const paths = await keys<string>(store);
      await delMany(
        paths.filter((path) => path.startsWith(`${directory}/`)),
        store,
      );
    },
  };
}
