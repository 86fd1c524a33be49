import { REMINDER_DISTANCE_M } from '@/src/plan/delivery/reminder';
import { getDistanceM } from '@/src/route/geo';

import type { EngineCue } from './course';
import { getCueRecord, recordCueEvent } from './cueRecords';
import type { CueEvent, StepResult } from './events';
import type { EngineState, UsableFix } from './state';

/** Error of progress that is tolerated beyond a cue's radius before the cue counts as passed. */
const PASSED_MARGIN_M = 20;

function isBeforeJoin({ joinedAtM }: EngineState, distanceM: number): boolean {
  return joinedAtM === null || distanceM < joinedAtM;
}

function findPassedEvent(state: EngineState, cue: EngineCue, timeMs: number): CueEvent | null {
  const { firedAtMs, passedAtMs } = getCueRecord(state, cue.id);
  if (firedAtMs !== undefined || passedAtMs !== undefined) return null;
  return {
    type: 'passed',
    cueId: cue.id,
    timeMs,
    behindM: Math.max(0, state.progressM - cue.distanceFromStartM),
    isBeforeJoin: isBeforeJoin(state, cue.distanceFromStartM),
  };
}

function findCueEvent(
  state: EngineState,
  cue: EngineCue,
  fix: UsableFix,
  confirmedM: number,
): CueEvent | null {
  const reminderM = cue.distanceFromStartM - REMINDER_DISTANCE_M;
  const windowStartM = cue.distanceFromStartM - cue.radiusM;
  const windowEndM = cue.distanceFromStartM + cue.radiusM + PASSED_MARGIN_M;
  if (confirmedM < Math.min(reminderM, windowStartM)) return null;
  if (confirmedM > windowEndM) return findPassedEvent(state, cue, fix.timeMs);

  const { firedAtMs, isReminded } = getCueRecord(state, cue.id);
  if (firedAtMs !== undefined) return null;
  // The end of the window keeps a cue from firing on a later lap or leg.
  const isInWindow = confirmedM >= windowStartM && state.progressM <= windowEndM;
  if (isInWindow && getDistanceM(fix, cue) <= cue.radiusM) {
    return { type: 'cue', cueId: cue.id, timeMs: fix.timeMs };
  }
  const aheadM = cue.distanceFromStartM - state.progressM;
  const isReminderPending = cue.repeatReminder && !isReminded && !isBeforeJoin(state, reminderM);
  if (isReminderPending && confirmedM >= reminderM && aheadM > 0) {
    return { type: 'reminder', cueId: cue.id, timeMs: fix.timeMs, aheadM };
  }
  return null;
}

function applyCueEvents(state: EngineState, foundEvents: readonly (CueEvent | null)[]): StepResult {
  const events = foundEvents.filter((event) => event !== null);
  return { state: events.reduce(recordCueEvent, state), events };
}

/** Emits the cue events that are due, given a `state` whose progress already reflects `fix`. */
export function triggerCues(
  cues: readonly EngineCue[],
  state: EngineState,
  fix: UsableFix,
  confirmedM: number,
): StepResult {
  const events = cues.map((cue) => findCueEvent(state, cue, fix, confirmedM));
  return applyCueEvents(state, events);
}

export function passRemainingCues(
  cues: readonly EngineCue[],
  state: EngineState,
  timeMs: number,
): StepResult {
  const events = cues.map((cue) => findPassedEvent(state, cue, timeMs));
  return applyCueEvents(state, events);
}
