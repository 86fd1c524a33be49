import { clamp, interpolateSeries } from '@/src/route/math';
import type { Route } from '@/src/route/route';

import type { Cue } from '../cue';
import type { Activity, Plan } from '../plan';

import { getEffortProfile } from './effortProfile';

/** Above any human's average speed over a course. */
const MAX_SPEED_MPS: Record<Activity, number> = { road_run: 8, trail_run: 8, hike: 8, cycle: 25 };

export type ScheduleInput = Pick<Plan, 'activity' | 'goalTimeS' | 'cues'>;

export interface Schedule {
  /** Equals the goal time, unless the planned stops leave too little of it to cover the course. */
  readonly finishTimeS: number;
  readonly movingTimeS: number;
  readonly stoppedTimeS: number;
  /** Planned seconds from the start to the arrival at `distanceM`, before any stop there. */
  getElapsedAt(distanceM: number): number;
  /** Planned seconds between two distances, without stops. */
  getMovingTimeBetween(fromM: number, toM: number): number;
  /** Planned distance from the start after `elapsedS`. Constant during a stop. */
  getDistanceAt(elapsedS: number): number;
}

export function getPlannedStopS(cue: Cue): number {
  return cue.kind === 'aid_station' ? cue.action.plannedStopS : 0;
}

/** Sum of the planned stops before `distanceM`. */
export function getStoppedTimeS(cues: readonly Cue[], distanceM: number): number {
  return cues.reduce(
    (sumS, cue) => (cue.distanceFromStartM < distanceM ? sumS + getPlannedStopS(cue) : sumS),
    0,
  );
}

export function getMinMovingTimeS(activity: Activity, distanceM: number): number {
  return distanceM / MAX_SPEED_MPS[activity];
}

/** Distributes the goal time, less the planned stops, by effort. Null without a goal time. */
export function createSchedule(plan: ScheduleInput, route: Route): Schedule | null {
  if (plan.goalTimeS === null) return null;

  const { cumDistM, cumEffortM, totalEffortM } = getEffortProfile(route, plan.activity);
  const stops = plan.cues.filter((cue) => getPlannedStopS(cue) > 0);
  const stoppedTimeS = getStoppedTimeS(stops, route.distanceM);
  const minFinishTimeS = stoppedTimeS + getMinMovingTimeS(plan.activity, route.distanceM);
  const finishTimeS = Math.max(plan.goalTimeS, minFinishTimeS);
  const movingTimeS = finishTimeS - stoppedTimeS;

  function getMovingTimeAt(distanceM: number): number {
    return (interpolateSeries(cumDistM, cumEffortM, distanceM) / totalEffortM) * movingTimeS;
  }

  function getElapsedAt(distanceM: number): number {
    return getMovingTimeAt(distanceM) + getStoppedTimeS(stops, distanceM);
  }

  function getDistanceAt(elapsedS: number): number {
    let movedS = elapsedS;
    for (const stop of stops) {
      const sinceArrivalS = movedS - getMovingTimeAt(stop.distanceFromStartM);
      movedS -= clamp(sinceArrivalS, 0, getPlannedStopS(stop));
    }
    return interpolateSeries(cumEffortM, cumDistM, (movedS / movingTimeS) * totalEffortM);
  }

  return {
    finishTimeS,
    movingTimeS,
    stoppedTimeS,
    getElapsedAt,
    getMovingTimeBetween: (fromM, toM) => getMovingTimeAt(toM) - getMovingTimeAt(fromM),
    getDistanceAt,
  };
}
