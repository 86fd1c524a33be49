import { createStore } from 'zustand/vanilla';

import type { Plan } from '@/src/plan/plan';
import type { PlanRepository } from '@/src/plan/planRepository';
import type { Services } from '@/src/services';
import type { SettingsStore } from '@/src/storage/settingsStore';

interface Dependencies {
  services: Services;
  planRepository: PlanRepository;
  settingsStore: SettingsStore;
}

// SCAFFOLD
export function createGuidanceController(_dependencies: Dependencies) {
  const state = createStore<{ active: { plan: Plan } | null }>(() => ({ active: null }));
  return { state, restore: async () => {}, discardSession: async () => {} };
}
