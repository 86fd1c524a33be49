import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { i18n } from '@/src/i18n';

import type { Cue } from './cue';
import { type Cutoff, MAX_CUTOFF_DAY_OFFSET } from './cueAction';
import type { Schedule } from './pacing/schedule';
import { getStartTimeMs } from './pacing/startTime';
import type { Plan } from './plan';
import { formatHoursMinutes, type Formatter } from './units/format';

const HALF_DAY_S = 12 * 3600;

type CutoffInput = Pick<Plan, 'cues' | 'startLocalTime'>;

export interface ResolvedCutoff {
  readonly cue: Cue;
  /** Seconds from the start of the race. */
  readonly cutoffS: number;
}

/** Seconds from the start to `cutoff`. Null for a clock time that has no start time before it. */
export function resolveCutoffS(cutoff: Cutoff, plan: Pick<Plan, 'startLocalTime'>): number | null {
  if (cutoff.type === 'elapsed') return cutoff.elapsedS;
  const startTimeMs = getStartTimeMs(plan);
  if (startTimeMs === null) return null;

  // Calendar arithmetic keeps the wall-clock time across a daylight saving change.
  const cutoffDate = set(addDays(startTimeMs, cutoff.dayOffset), {
    hours: Math.floor(cutoff.minuteOfDay / 60),
    minutes: cutoff.minuteOfDay % 60,
  });
  const cutoffS = (cutoffDate.getTime() - startTimeMs) / 1000;
  return cutoffS > 0 ? cutoffS : null;
}

export function getCutoff(cue: Cue): Cutoff | null {
  return cue.kind === 'aid_station' ? cue.action.cutoff : null;
}

export function resolveCueCutoff(cue: Cue, plan: CutoffInput): ResolvedCutoff | null {
  const cutoff = getCutoff(cue);
  const cutoffS = cutoff && resolveCutoffS(cutoff, plan);
  return cutoffS === null ? null : { cue, cutoffS };
}

/** The plan's resolvable cutoffs in course order. */
export function listCutoffs(plan: CutoffInput): ResolvedCutoff[] {
  return plan.cues.flatMap((cue) => resolveCueCutoff(cue, plan) ?? []);
}

/** The first cutoff at or after `distanceM`. */
export function findNextCutoff(plan: CutoffInput, distanceM: number): ResolvedCutoff | null {
  for (const cue of plan.cues) {
    const cutoff = cue.distanceFromStartM >= distanceM ? resolveCueCutoff(cue, plan) : null;
    if (cutoff) return cutoff;
  }
  return null;
}

/**
 * The latest time at which an athlete at `distanceM` still makes the cutoff at the planned pace.
 * Without a schedule the travel time is unknown, and the result is the cutoff time itself.
 */
export function getCutoffDeadlineS(
  { cue, cutoffS }: ResolvedCutoff,
  schedule: Schedule | null,
  distanceM: number,
): number {
  if (!schedule) return cutoffS;
  const travelS = schedule.getElapsedAt(cue.distanceFromStartM) - schedule.getElapsedAt(distanceM);
  return cutoffS - travelS;
}

/** Whole seconds by which the planned arrival precedes the cutoff; negative if it is missed. */
export function getPlannedMarginS({ cue, cutoffS }: ResolvedCutoff, schedule: Schedule): number {
  return Math.round(cutoffS - schedule.getElapsedAt(cue.distanceFromStartM));
}

/** The first day on which `minuteOfDay` falls at least `minElapsedS` after the start. */
function findCutoffDayOffset(
  minuteOfDay: number,
  plan: Pick<Plan, 'startLocalTime'>,
  minElapsedS: number,
): number {
  for (let dayOffset = 0; dayOffset <= MAX_CUTOFF_DAY_OFFSET; dayOffset++) {
    const cutoffS = resolveCutoffS({ type: 'clock', dayOffset, minuteOfDay }, plan);
    if (cutoffS !== null && cutoffS >= minElapsedS) return dayOffset;
  }
  return 0;
}

/** The likeliest day of a clock cutoff: after the previous cutoff, and nearest the planned arrival. */
export function inferCutoffDayOffset(
  minuteOfDay: number,
  plan: CutoffInput,
  schedule: Schedule | null,
  distanceM: number,
): number {
  const earlierCutoffsS = listCutoffs(plan)
    .filter(({ cue }) => cue.distanceFromStartM < distanceM)
    .map(({ cutoffS }) => cutoffS);
  const arrivalS = schedule?.getElapsedAt(distanceM) ?? 0;
  return findCutoffDayOffset(
    minuteOfDay,
    plan,
    Math.max(arrivalS - HALF_DAY_S, ...earlierCutoffsS),
  );
}

/** "02:10" for 130. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatHoursMinutes(minuteOfDay * 60).padStart(5, '0');
}

/** "12 h 30 min", "14:30" or "02:10 on day 2". */
export function formatCutoff(cutoff: Cutoff, formatter: Formatter): string {
  if (cutoff.type === 'elapsed') return formatter.formatDuration(cutoff.elapsedS);
  const time = formatMinuteOfDay(cutoff.minuteOfDay);
  if (cutoff.dayOffset === 0) return time;
  return i18n.t('delivery.timeOnDay', { time, day: cutoff.dayOffset + 1 });
}
