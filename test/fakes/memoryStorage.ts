export function createMemoryKeyValueStore(items = new Map()) {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export function createMemoryFileStore(files = new Map()) {
  return {
    files,
    listFileNames: async () => [...files.keys()],
    readFile: async (fileName) => files.get(fileName) ?? null,
    async writeFile(fileName, bytes) {
      files.set(fileName, bytes);
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}
