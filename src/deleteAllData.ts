import type { Runtime } from './runtime';
import { deleteAllRecords } from './storage/record';
import { WATCH_SYNC_RECORD_NAME } from './storage/watchSyncStore';

/** Runs every step even if an earlier one fails, then rejects with the failures. Idempotent. */
export async function deleteAllData({
  services,
  guidance,
  watchSync,
  settingsStore,
}: Runtime): Promise<void> {
  const steps = [
    () => guidance.discardSession(),
    () => watchSync.removeAllPlans(),
    // That record now holds only the ids that an absent watch has yet to remove.
    () => deleteAllRecords(services.keyValueStore, [WATCH_SYNC_RECORD_NAME]),
    () => services.planStore.deleteOrphanedFiles(),
    () => services.fileInbox.deleteAllCopies(),
    () => services.exporter.deleteAllExports(),
    () => services.notifier.clearAll(),
    () => settingsStore.load(),
  ];

  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} deletion steps failed`);
}
