import { type HistoryEntry, historyEntrySchema } from '@/src/guidance/history/historyEntry';
import type { KeyValueStore } from '@/src/services/storage';
import type { Unsubscribe } from '@/src/services/subscription';

import { openCollection } from './record';

export interface HistoryListing {
  /** Newest first. */
  readonly entries: readonly HistoryEntry[];
  readonly unreadableIds: readonly string[];
}

export interface HistoryStore {
  list(): Promise<HistoryListing>;
  has(entryId: string): Promise<boolean>;
  save(entry: HistoryEntry): Promise<void>;
  delete(entryId: string): Promise<void>;
  /** Calls `listener` after each save and each deletion. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createHistoryStore(keyValueStore: KeyValueStore): HistoryStore {
  const collection = openCollection(keyValueStore, 'history', historyEntrySchema);
  const listeners = new Set<() => void>();
  const emitChange = () => listeners.forEach((listener) => listener());

  return {
    async list() {
      const records = await collection.readAll();
      return {
        entries: records
          .flatMap((record) => (record.status === 'readable' ? record.value : []))
          .sort((a, b) => b.startedAtMs - a.startedAtMs),
        unreadableIds: records.filter(({ status }) => status !== 'readable').map(({ id }) => id),
      };
    },
    has: async (entryId) => (await collection.open(entryId).read()) !== null,
    save: (entry) => collection.open(entry.id).write(entry).then(emitChange),
    delete: (entryId) => collection.open(entryId).delete().then(emitChange),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
