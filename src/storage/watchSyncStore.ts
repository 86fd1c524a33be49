import pLimit from 'p-limit';

import type { KeyValueStore } from '@/src/services/storage';
import { EMPTY_SYNC_LOG, type SyncLog, syncLogSchema } from '@/src/watch/syncLog';

import { openRecord } from './record';

/** "Delete all data" retains this record, so that pending removals still reach an absent watch. */
export const WATCH_SYNC_RECORD_NAME = 'watchSync';

export function createWatchSyncStore(keyValueStore: KeyValueStore) {
  const record = openRecord(keyValueStore, WATCH_SYNC_RECORD_NAME, syncLogSchema);
  const runExclusive = pLimit(1);

  return {
    /** An unreadable record counts as empty: the watch's report still says what is installed. */
    async load(): Promise<SyncLog> {
      const stored = await runExclusive(record.read);
      return stored?.status === 'readable' ? stored.value : EMPTY_SYNC_LOG;
    },

    /** An empty `log` leaves no record. */
    save(log: SyncLog): Promise<void> {
      const isEmpty = log.transfers.length === 0 && log.removals.length === 0;
      return runExclusive(() => (isEmpty ? record.delete() : record.write(log)));
    },
  };
}
