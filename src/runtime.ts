import { createGuidanceController } from './guidance/guidanceController';
import { createCueHistory } from './plan/cueHistory';
import { createPlanRepository } from './plan/planRepository';
import type { Services } from './services';
import { createSettingsStore } from './storage/settingsStore';
import { createWatchSync } from './watch/watchSync';

export type Runtime = ReturnType<typeof createRuntime>;

/** Builds the app's long-lived objects. They need no React tree, so a background launch has them. */
export function createRuntime(services: Services) {
  const planRepository = createPlanRepository(services.planStore, services.clock);
  const settingsStore = createSettingsStore(services.keyValueStore);
  const dependencies = { services, planRepository, settingsStore };

  return {
    ...dependencies,
    cueHistory: createCueHistory(planRepository),
    guidance: createGuidanceController(dependencies),
    watchSync: createWatchSync(dependencies),
  };
}

/** Restores the stored state for a foreground launch. Safe to call again after a failure. */
export async function restoreRuntime({
  settingsStore,
  guidance,
  watchSync,
}: Runtime): Promise<void> {
  await settingsStore.load();
  await Promise.all([guidance.restore(), watchSync.restore()]);
}
