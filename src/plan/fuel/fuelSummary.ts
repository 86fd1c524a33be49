import type { Route } from '@/src/route/route';

import type { Cue } from '../cue';
import type { Cutoff } from '../cueAction';
import { getCutoff, getPlannedMarginS, resolveCueCutoff } from '../cutoffs';
import { createSchedule, type Schedule } from '../pacing/schedule';
import type { Plan } from '../plan';
import { SECONDS_PER_UNIT } from '../units/conversion';

import { getIntake, getTotalIntake, type Intake, mapNutrients } from './intake';

export interface HourlyIntake {
  readonly intake: Intake;
  /** Less than an hour for the last one, unless the goal is a whole number of hours. */
  readonly durationS: number;
}

export interface IntakeGap {
  readonly fromM: number;
  readonly toM: number;
  /** Null without a goal time. */
  readonly durationS: number | null;
}

export interface CutoffCheck {
  readonly cue: Cue;
  readonly cutoff: Cutoff;
  /** False for a clock time that has no start time before it. */
  readonly isResolved: boolean;
  /** Cutoff time minus planned arrival, so negative for a miss. Null if either is unknown. */
  readonly marginS: number | null;
}

export type FuelSummary = ReturnType<typeof summarizeFuel>;

function listHourlyIntakes(cues: readonly Cue[], schedule: Schedule): HourlyIntake[] {
  const hourS = SECONDS_PER_UNIT.h;
  const hourCount = Math.ceil(schedule.finishTimeS / hourS);
  const cuesByHour = Array.from({ length: hourCount }, (): Cue[] => []);
  for (const cue of cues) {
    // Planned times are shown to the minute, and a cue at 1:00 completes the first hour.
    const elapsedMinutes = Math.round(schedule.getElapsedAt(cue.distanceFromStartM) / 60);
    cuesByHour[Math.max(0, Math.ceil(elapsedMinutes / 60) - 1)].push(cue);
  }
  return cuesByHour.map((hourCues, index) => ({
    intake: getTotalIntake(hourCues),
    durationS: Math.min(hourS, schedule.finishTimeS - index * hourS),
  }));
}

function providesFuel(cue: Cue): boolean {
  if (cue.kind === 'aid_station') return cue.action.services.includes('food');
  return getIntake(cue).carbohydrateG > 0;
}

function providesDrink(cue: Cue): boolean {
  return cue.kind === 'aid_station' ? cue.action.services.includes('water') : cue.kind === 'drink';
}

/** The longest interval between the start, `cues` and the finish: by time if known, else distance. */
function findLongestGap(cues: readonly Cue[], route: Route, schedule: Schedule | null): IntakeGap {
  const boundariesM = [0, ...cues.map((cue) => cue.distanceFromStartM), route.distanceM];
  const gaps = boundariesM.slice(1).map((toM, index) => {
    const fromM = boundariesM[index];
    const durationS = schedule && schedule.getElapsedAt(toM) - schedule.getElapsedAt(fromM);
    return { fromM, toM, durationS };
  });
  const getLength = ({ fromM, toM, durationS }: IntakeGap) => durationS ?? toM - fromM;
  return gaps.reduce((longest, gap) => (getLength(gap) > getLength(longest) ? gap : longest));
}

function checkCutoffs(plan: Plan, schedule: Schedule | null): CutoffCheck[] {
  return plan.cues.flatMap((cue) => {
    const cutoff = getCutoff(cue);
    if (!cutoff) return [];
    const resolved = resolveCueCutoff(cue, plan);
    const marginS = resolved && schedule && getPlannedMarginS(resolved, schedule);
    return { cue, cutoff, isResolved: resolved !== null, marginS };
  });
}

/** Whether any cue contributes to the summary or to the carry list. */
export function hasFuelContent(plan: Plan): boolean {
  return plan.cues.some(({ kind }) => kind !== 'hazard' && kind !== 'note');
}

/** The time-based parts are null without a goal time. */
export function summarizeFuel(plan: Plan, route: Route) {
  const schedule = createSchedule(plan, route);
  const cutoffChecks = checkCutoffs(plan, schedule);
  const total = getTotalIntake(plan.cues);
  return {
    total,
    hourlyAverage:
      schedule &&
      mapNutrients((nutrient) => (total[nutrient] * SECONDS_PER_UNIT.h) / schedule.finishTimeS),
    hours: schedule && listHourlyIntakes(plan.cues, schedule),
    fuelGap: findLongestGap(plan.cues.filter(providesFuel), route, schedule),
    drinkGap: findLongestGap(plan.cues.filter(providesDrink), route, schedule),
    cutoffChecks,
    missedCutoffs: cutoffChecks.filter(({ marginS }) => marginS !== null && marginS < 0),
  };
}
