export function createMemoryKeyValueStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createMemoryFileStorage() {
  const { values: files, getItem, setItem, removeItem } = createMemoryKeyValueStorage();
  return {
    files,
    readText: getItem,
    writeText: setItem,
    deleteFile: removeItem,
    async deleteDirectory(directory) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
    },
  };
}

export function createMemoryTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}
