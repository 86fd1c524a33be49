import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Plan } from './plan';
import type { PlanChange, PlanRepository } from './planRepository';

const MAX_UNDO_DEPTH = 100;

type Snapshot = Pick<Plan, 'cues' | 'series'>;

interface HistoryStacks {
  readonly undo: readonly Snapshot[];
  readonly redo: readonly Snapshot[];
}

const EMPTY_STACKS: HistoryStacks = { undo: [], redo: [] };

export type HistoryDirection = keyof HistoryStacks;

/** In-memory undo and redo. It observes the repository, so it covers every edit of cues. */
interface CueHistory {
  readonly stacksByPlanId: StoreApi<Partial<Record<string, HistoryStacks>>>;
  restoreSnapshot(planId: string, direction: HistoryDirection): Promise<void>;
}

const takeSnapshot = ({ cues, series }: Plan): Snapshot => ({ cues, series });

export function createCueHistory(planRepository: PlanRepository): CueHistory {
  const stacksByPlanId = createStore<Partial<Record<string, HistoryStacks>>>(() => ({}));
  const runExclusive = pLimit(1);
  const getStacks = (planId: string) => stacksByPlanId.getState()[planId] ?? EMPTY_STACKS;

  function getNextStacks(plan: Plan, previousPlan: Plan): HistoryStacks {
    // Snapshots hold positions on the route that they were taken on.
    if (plan.routeId !== previousPlan.routeId) return EMPTY_STACKS;

    const stacks = getStacks(plan.id);
    const { undo, redo } = stacks;
    const previous = takeSnapshot(previousPlan);
    if (plan.cues === previous.cues) return stacks;
    if (plan.cues === undo.at(-1)?.cues)
      return { undo: undo.slice(0, -1), redo: [...redo, previous] };
    if (plan.cues === redo.at(-1)?.cues)
      return { undo: [...undo, previous], redo: redo.slice(0, -1) };
    return { undo: [...undo, previous].slice(-MAX_UNDO_DEPTH), redo: [] };
  }

  planRepository.subscribe((change: PlanChange) => {
    if (change.type === 'deleted') stacksByPlanId.setState({ [change.planId]: undefined });
    if (change.type === 'updated')
      stacksByPlanId.setState({
        [change.plan.id]: getNextStacks(change.plan, change.previousPlan),
      });
  });

  return {
    stacksByPlanId,
    restoreSnapshot: (planId, direction) =>
      runExclusive(async () => {
        const snapshot = getStacks(planId)[direction].at(-1);
        if (snapshot) await planRepository.update(planId, (plan) => ({ ...plan, ...snapshot }));
      }),
  };
}
