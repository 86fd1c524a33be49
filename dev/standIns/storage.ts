import type { FileStore, KeyValueStore } from '@/src/services/storage';
import { createStore as createDatabase, del, get, keys, set } from 'idb-keyval';
import { createStore } from 'zustand/vanilla';

/** Files in IndexedDB and records in `backingStore`, with a switch that simulates a full disk. */
export function createStorageStandIns(backingStore: KeyValueStore) {
  const state = createStore(() => ({ isDiskFull: false }));
  const database = createDatabase('cueline', 'files');

  async function writeUnlessFull(write: () => Promise<void>): Promise<void> {
    if (state.getState().isDiskFull) throw new Error('ENOSPC: no space left on device');
    await write();
  }

  const keyValueStore: KeyValueStore = {
    ...backingStore,
    setItem: (key, value) => writeUnlessFull(() => backingStore.setItem(key, value)),
  };

  const fileStore: FileStore = {
    listFileNames: () => keys<string>(database),
    readFile: async (fileName) => (await get<Uint8Array>(fileName, database)) ?? null,
    writeFile: (fileName, bytes) => writeUnlessFull(() => set(fileName, bytes, database)),
    deleteFile: (fileName) => del(fileName, database),
  };

  return { state, keyValueStore, fileStore };
}
