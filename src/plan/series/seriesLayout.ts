import { getGradeAt } from '@/src/route/elevation';
import type { Route } from '@/src/route/route';

import { createSchedule, type ScheduleInput } from '../pacing/schedule';
import type { Activity, Series } from '../plan';

/** Grades, up or down, from which eating and drinking become awkward. */
export const STEEP_GRADES: Record<Activity, number> = {
  road_run: 0.05,
  trail_run: 0.1,
  hike: 0.12,
  cycle: 0.05,
};
/** Also the least distance between a series cue and the start or the finish. */
export const MIN_SERIES_SPACING_M = 100;
const MAX_SHIFT_M = 1500;
const SHIFT_STEP_M = 50;
/** Absorbs the rounding of unit conversions, so that a cue that falls on `toM` is kept. */
const STEP_TOLERANCE = 1e-3;

export type SeriesRule = Omit<Series, 'id' | 'template'>;

export interface SeriesLayout {
  /** Ascending, and truncated to the capacity. */
  readonly distancesM: readonly number[];
  /** The number of cues that the rule asks for. */
  readonly requestedCount: number;
  readonly shiftedCount: number;
  readonly steepCount: number;
}

function listSteps(from: number, to: number, step: number): number[] {
  const stepCount = Math.floor((to - from) / step + STEP_TOLERANCE);
  return Array.from({ length: stepCount + 1 }, (_, index) => Math.min(to, from + index * step));
}

function listEvenDistances(rule: SeriesRule, plan: ScheduleInput, route: Route): number[] {
  const { interval, fromM, toM } = rule;
  if (interval.type === 'distance') return listSteps(fromM, toM, interval.distanceM);

  const schedule = createSchedule(plan, route);
  if (!schedule) return [];
  const timesS = listSteps(
    schedule.getElapsedAt(fromM),
    schedule.getElapsedAt(toM),
    interval.durationS,
  );
  // Times within one planned stop map to the same distance, and yield one cue.
  return [...new Set(timesS.map((timeS) => Math.round(schedule.getDistanceAt(timeS))))];
}

/** The distance nearest to `originM` in [minM, maxM] that satisfies `predicate`, or `originM`. */
function findNearestDistance(
  originM: number,
  { minM, maxM }: { minM: number; maxM: number },
  predicate: (distanceM: number) => boolean,
): number {
  for (let shiftM = 0; shiftM <= MAX_SHIFT_M; shiftM += SHIFT_STEP_M) {
    if (originM - shiftM >= minM && predicate(originM - shiftM)) return originM - shiftM;
    if (originM + shiftM <= maxM && predicate(originM + shiftM)) return originM + shiftM;
  }
  return originM;
}

/** Where the cues of `rule` fall. A time interval yields none unless `plan` has a goal time. */
export function layOutSeries(
  rule: SeriesRule,
  plan: ScheduleInput,
  route: Route,
  capacity: number,
): SeriesLayout {
  const lastM = route.distanceM - MIN_SERIES_SPACING_M;
  const evenDistancesM = listEvenDistances(rule, plan, route).filter(
    (distanceM) => distanceM >= MIN_SERIES_SPACING_M && distanceM <= lastM,
  );
  const isGentle = (distanceM: number) =>
    Math.abs(getGradeAt(route, distanceM) ?? 0) < STEEP_GRADES[plan.activity];

  /** Moves at most a third of the way to a neighbor, which preserves the order and the spacing. */
  function shiftToGentleGrade(distanceM: number, index: number): number {
    const gapBeforeM = distanceM - (evenDistancesM[index - 1] ?? 0);
    const gapAfterM = (evenDistancesM[index + 1] ?? route.distanceM) - distanceM;
    const minM = Math.max(rule.fromM, distanceM - gapBeforeM / 3);
    const maxM = Math.min(rule.toM, distanceM + gapAfterM / 3);
    return findNearestDistance(distanceM, { minM, maxM }, isGentle);
  }

  const fittingDistancesM = evenDistancesM.slice(0, capacity);
  const distancesM = rule.avoidsSteepGrades
    ? fittingDistancesM.map(shiftToGentleGrade)
    : fittingDistancesM;
  return {
    distancesM,
    requestedCount: evenDistancesM.length,
    shiftedCount: distancesM.filter((distanceM, index) => distanceM !== evenDistancesM[index])
      .length,
    steepCount: distancesM.filter((distanceM) => !isGentle(distanceM)).length,
  };
}
