import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Plan } from '../plan';

const MS_PER_MINUTE = 60_000;
const DAYS_PER_WEEK = 7;

type StartInput = Pick<Plan, 'startLocalTime'>;

/** The plan's start in epoch milliseconds, read in the device's current time zone. */
export function getStartTimeMs({ startLocalTime }: StartInput): number | null {
  return startLocalTime === null ? null : parseISO(startLocalTime).getTime();
}

/** The `Plan.startLocalTime` value for `date`. */
export function formatStartLocalTime(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

/** Tomorrow morning, as the initial value of the picker. */
export function suggestStartLocalTime(nowMs: number): string {
  return format(addDays(nowMs, 1), "yyyy-MM-dd'T09:00'");
}

/** "Saturday 12 June 2027", or null if the plan has no start time. */
export function formatStartDate(plan: StartInput): string | null {
  const startTimeMs = getStartTimeMs(plan);
  return startTimeMs === null ? null : format(startTimeMs, 'EEEE d MMMM yyyy');
}

/** "14:05" on the start's day, "Sun 02:10" on another, and "14 Sep 02:10" once weekdays repeat. */
export function formatTimeOfDay(timeMs: number, startTimeMs: number): string {
  const roundedMs = Math.round(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  const dayCount = Math.abs(differenceInCalendarDays(roundedMs, startTimeMs));
  if (dayCount === 0) return format(roundedMs, 'HH:mm');
  return format(roundedMs, dayCount < DAYS_PER_WEEK ? 'EEE HH:mm' : 'd MMM HH:mm');
}

/** The time of day `elapsedS` after the plan's start, or null if the plan has no start time. */
export function formatPlannedTimeOfDay(plan: StartInput, elapsedS: number): string | null {
  const startTimeMs = getStartTimeMs(plan);
  return startTimeMs === null ? null : formatTimeOfDay(startTimeMs + elapsedS * 1000, startTimeMs);
}
