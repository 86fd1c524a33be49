import type { Route } from '@/src/route/route';

import { getCutoff, listCutoffs } from '../cutoffs';
import type { Plan } from '../plan';
import { listRetimableSeries, saveSeries } from '../series/seriesEdits';

import { getPlannedStopS } from './schedule';

export interface Goal extends Pick<Plan, 'goalTimeS' | 'startLocalTime'> {
  /** The planned stop for every aid station. Null keeps each station's own. */
  readonly stopS: number | null;
}

export function listAidStations(plan: Plan) {
  return plan.cues.filter((cue) => cue.kind === 'aid_station');
}

/** The planned stop that all aid stations share, or null if they differ or there are none. */
export function getCommonStopS(plan: Plan): number | null {
  const stopsS = [...new Set(listAidStations(plan).map(getPlannedStopS))];
  return stopsS.length === 1 ? stopsS[0] : null;
}

/** Keeps the identity of `plan.cues` when no stop changes, so that no undo step is recorded. */
export function applyCommonStop(plan: Plan, plannedStopS: number | null): Plan {
  if (plannedStopS === null || plannedStopS === getCommonStopS(plan)) return plan;
  const cues = plan.cues.map((cue) =>
    cue.kind === 'aid_station' ? { ...cue, action: { ...cue.action, plannedStopS } } : cue,
  );
  return { ...plan, cues };
}

export function applyGoal(plan: Plan, { stopS, ...times }: Goal): Plan {
  return { ...applyCommonStop(plan, stopS), ...times };
}

/** Applies `goal`, and moves timed series to the new planned times. */
export function saveGoal(plan: Plan, route: Route, goal: Goal, createId: () => string): Plan {
  const nextPlan = applyGoal(plan, goal);
  return listRetimableSeries(plan, nextPlan, route).reduce(
    (retimedPlan, series) => saveSeries(retimedPlan, route, series, createId),
    nextPlan,
  );
}

/** Counts the clock cutoffs that have no start time before them. */
export function countUnresolvedCutoffs(plan: Plan): number {
  return plan.cues.filter(getCutoff).length - listCutoffs(plan).length;
}
