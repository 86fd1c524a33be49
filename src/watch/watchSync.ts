import type { PlanRepository } from '@/src/plan/planRepository';
import type { Services } from '@/src/services';
import type { SettingsStore } from '@/src/storage/settingsStore';

interface Dependencies {
  services: Services;
  planRepository: PlanRepository;
  settingsStore: SettingsStore;
}

// SCAFFOLD
export function createWatchSync(_dependencies: Dependencies) {
  return { restore: async () => {}, removeAllPlans: async () => {} };
}
