import {
  type InstalledPlan,
  type PlanRevision,
  PROTOCOL_VERSION,
  type WatchAck,
} from '@/src/watch/messages';
import type { WatchPayload } from '@/src/watch/payload';

import { createPersistedStore } from '../persistedStore';

interface StoredPlan {
  readonly payload: WatchPayload;
  readonly installedAtMs: number;
}

interface LibraryState {
  readonly plans: readonly StoredPlan[];
  readonly removedRevisionsByPlanId: Partial<Record<string, number>>;
}

const EMPTY_LIBRARY: LibraryState = { plans: [], removedRevisionsByPlanId: {} };

function describeStoredPlan({ payload, installedAtMs }: StoredPlan): InstalledPlan {
  const { planId, revision, units } = payload;
  return { planId, revision, units, installedAtMs };
}

export type PlanLibrary = ReturnType<typeof createPlanLibrary>;

/** The plans stored on the simulated watch. */
export function createPlanLibrary() {
  const state = createPersistedStore('watch-plans', EMPTY_LIBRARY);

  const findPayload = (planId: string) =>
    state.getState().plans.find(({ payload }) => payload.planId === planId)?.payload;
  const listOtherPlans = (planId: string) =>
    state.getState().plans.filter(({ payload }) => payload.planId !== planId);

  return {
    state,
    findPayload,
    listInstalledPlans: () => state.getState().plans.map(describeStoredPlan),
    clear: () => state.setState(EMPTY_LIBRARY),

    /** Returns null, and stores nothing, if a newer revision or a removal has superseded `payload`. */
    installPlan(payload: WatchPayload, installedAtMs: number): WatchAck | null {
      const { planId, revision } = payload;
      if (revision <= (state.getState().removedRevisionsByPlanId[planId] ?? 0)) return null;
      if (revision < (findPayload(planId)?.revision ?? 0)) return null;

      const plan = { payload, installedAtMs };
      state.setState({ plans: [plan, ...listOtherPlans(planId)] });
      return { version: PROTOCOL_VERSION, type: 'installed', ...describeStoredPlan(plan) };
    },

    removePlan({ planId, revision }: PlanRevision): WatchAck {
      state.setState(({ removedRevisionsByPlanId }) => ({
        plans: listOtherPlans(planId),
        removedRevisionsByPlanId: { ...removedRevisionsByPlanId, [planId]: revision },
      }));
      return { version: PROTOCOL_VERSION, type: 'removed', planId, revision };
    },
  };
}
