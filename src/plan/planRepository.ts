import pLimit from 'p-limit';

import { type Clock, getIsoTimestamp } from '@/src/services/clock';
import type { PlanStore, RouteSource } from '@/src/services/planStore';
import type { Unsubscribe } from '@/src/services/subscription';

import type { Plan } from './plan';

export type PlanEdit = (plan: Plan) => Plan;

export type PlanChange =
  | { readonly type: 'added'; readonly plan: Plan }
  | { readonly type: 'updated'; readonly plan: Plan; readonly previousPlan: Plan }
  | { readonly type: 'deleted'; readonly planId: string };

/** The only writer of plans. It orders edits and tells subscribers about each committed change. */
export interface PlanRepository {
  add(plan: Plan, source: RouteSource): Promise<void>;
  /** Applies `edit` to the latest stored plan, so overlapping edits compose instead of racing. */
  update(planId: string, edit: PlanEdit, source?: RouteSource): Promise<Plan>;
  delete(planId: string): Promise<void>;
  subscribe(listener: (change: PlanChange) => void): Unsubscribe;
}

export function createPlanRepository(planStore: PlanStore, clock: Clock): PlanRepository {
  const listeners = new Set<(change: PlanChange) => void>();
  const runExclusive = pLimit(1);
  const emitChange = (change: PlanChange) => listeners.forEach((listener) => listener(change));

  return {
    add: (plan, source) =>
      runExclusive(async () => {
        await planStore.save(plan, source);
        emitChange({ type: 'added', plan });
      }),

    update: (planId, edit, source) =>
      runExclusive(async () => {
        const previousPlan = await planStore.get(planId);
        if (!previousPlan) throw new Error(`No readable plan has planId ${planId}`);
        const plan = {
          ...edit(previousPlan),
          revision: previousPlan.revision + 1,
          updatedAt: getIsoTimestamp(clock),
        };
        await planStore.save(plan, source);
        emitChange({ type: 'updated', plan, previousPlan });
        return plan;
      }),

    delete: (planId) =>
      runExclusive(async () => {
        await planStore.delete(planId);
        emitChange({ type: 'deleted', planId });
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
