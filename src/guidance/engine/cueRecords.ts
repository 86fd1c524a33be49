import type { EngineCue } from './course';
import type { CueEvent } from './events';
import type { CueRecord, EngineState } from './state';

export type CueOutcome =
  { readonly type: 'pending' } | { readonly type: 'fired' | 'passed'; readonly timeMs: number };

export function getCueRecord(state: EngineState, cueId: string): CueRecord {
  return state.cueRecords[cueId] ?? {};
}

function updateCueRecord(state: EngineState, cueId: string, change: CueRecord): EngineState {
  const record = { ...getCueRecord(state, cueId), ...change };
  return { ...state, cueRecords: { ...state.cueRecords, [cueId]: record } };
}

export function recordCueEvent(state: EngineState, { type, cueId, timeMs }: CueEvent): EngineState {
  switch (type) {
    case 'cue':
      return updateCueRecord(state, cueId, { firedAtMs: timeMs });
    case 'reminder':
      return updateCueRecord(state, cueId, { isReminded: true });
    case 'passed':
      return updateCueRecord(state, cueId, { passedAtMs: timeMs });
  }
}

/** Reports a fired cue as passed, for an alert that came too late. The cue cannot fire again. */
export function markCuePassed(state: EngineState, cue: Pick<EngineCue, 'id'>): EngineState {
  return updateCueRecord(state, cue.id, { isMissed: true });
}

/** A passed cue is pending again while it lies ahead: the athlete went back, or it was moved. */
export function getCueOutcome(
  state: EngineState,
  cue: Pick<EngineCue, 'id' | 'distanceFromStartM'>,
): CueOutcome {
  const { firedAtMs, passedAtMs, isMissed } = getCueRecord(state, cue.id);
  if (firedAtMs !== undefined) return { type: isMissed ? 'passed' : 'fired', timeMs: firedAtMs };
  const isBehind = cue.distanceFromStartM <= state.progressM || state.status.type === 'finished';
  if (passedAtMs !== undefined && isBehind) return { type: 'passed', timeMs: passedAtMs };
  return { type: 'pending' };
}
