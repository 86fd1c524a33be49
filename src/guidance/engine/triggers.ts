import { type Coordinate, getDistanceM } from '@/src/route/geo';

import type { CueRecord, EngineState, TimedCoordinate } from './state';

const REMINDER_DISTANCE_M = 200;
/** Error of progress that is tolerated beyond a cue's radius before the cue counts as passed. */
const PASSED_MARGIN_M = 15;

export interface EngineCue extends Coordinate {
  readonly id: string;
  readonly distanceFromStartM: number;
  readonly radiusM: number;
  readonly repeatReminder: boolean;
}

export type CueEvent = { readonly cueId: string; readonly timeMs: number } & (
  | { readonly type: 'cue' }
  | { readonly type: 'reminder'; readonly aheadM: number }
  | { readonly type: 'passed'; readonly behindM: number; readonly isBeforeJoin: boolean }
);

export type CueOutcome =
  { readonly type: 'pending' } | { readonly type: 'fired' | 'passed'; readonly timeMs: number };

function getCueRecord(state: EngineState, cueId: string): CueRecord {
  return state.cueRecords[cueId] ?? {};
}

/** A passed cue is pending again while it lies ahead: the athlete went back, or it was moved. */
export function getCueOutcome(
  state: EngineState,
  cue: Pick<EngineCue, 'id' | 'distanceFromStartM'>,
): CueOutcome {
  const { firedAtMs, passedAtMs, isMissed } = getCueRecord(state, cue.id);
  if (firedAtMs !== undefined) return { type: isMissed ? 'passed' : 'fired', timeMs: firedAtMs };
  if (passedAtMs !== undefined && cue.distanceFromStartM <= state.progressM) {
    return { type: 'passed', timeMs: passedAtMs };
  }
  return { type: 'pending' };
}

/** The event that is due for `cue`, given a `state` whose progress already reflects `fix`. */
export function findCueEvent(
  state: EngineState,
  cue: EngineCue,
  fix: TimedCoordinate,
): CueEvent | null {
  const aheadM = cue.distanceFromStartM - state.progressM;
  if (aheadM > Math.max(REMINDER_DISTANCE_M, cue.radiusM)) return null;
  if (-aheadM > cue.radiusM + PASSED_MARGIN_M) return findPassedEvent(state, cue, fix);

  const { firedAtMs, isReminded } = getCueRecord(state, cue.id);
  if (firedAtMs !== undefined) return null;
  if (aheadM <= cue.radiusM && getDistanceM(fix, cue) <= cue.radiusM) {
    return { type: 'cue', cueId: cue.id, timeMs: fix.timeMs };
  }
  const hasReminder =
    cue.repeatReminder && !isBeforeJoin(state, cue.distanceFromStartM - REMINDER_DISTANCE_M);
  if (hasReminder && !isReminded && aheadM > 0) {
    return { type: 'reminder', cueId: cue.id, timeMs: fix.timeMs, aheadM };
  }
  return null;
}

/** The event that marks `cue` as passed, unless it has already fired or been passed. */
export function findPassedEvent(
  state: EngineState,
  cue: EngineCue,
  fix: TimedCoordinate,
): CueEvent | null {
  const { firedAtMs, passedAtMs } = getCueRecord(state, cue.id);
  if (firedAtMs !== undefined || passedAtMs !== undefined) return null;
  return {
    type: 'passed',
    cueId: cue.id,
    timeMs: fix.timeMs,
    behindM: state.progressM - cue.distanceFromStartM,
    isBeforeJoin: isBeforeJoin(state, cue.distanceFromStartM),
  };
}

function isBeforeJoin({ joinedAtM }: EngineState, distanceM: number): boolean {
  return joinedAtM === null || distanceM < joinedAtM;
}

export function recordCueEvent(state: EngineState, event: CueEvent): EngineState {
  const changeByType: Record<CueEvent['type'], CueRecord> = {
    cue: { firedAtMs: event.timeMs },
    reminder: { isReminded: true },
    passed: { passedAtMs: event.timeMs },
  };
  return updateCueRecord(state, event.cueId, changeByType[event.type]);
}

/** Reclassifies a fired cue as passed, for an alert that came too late to be delivered. */
export function markCuePassed(state: EngineState, cue: Pick<EngineCue, 'id'>): EngineState {
  return updateCueRecord(state, cue.id, { isMissed: true });
}

function updateCueRecord(state: EngineState, cueId: string, change: CueRecord): EngineState {
  const record = { ...getCueRecord(state, cueId), ...change };
  return { ...state, cueRecords: { ...state.cueRecords, [cueId]: record } };
}
