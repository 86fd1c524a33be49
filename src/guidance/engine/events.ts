import type { EngineState } from './state';

/** Each type occurs at most once per cue and session. */
export type CueEvent = { readonly cueId: string; readonly timeMs: number } & (
  | { readonly type: 'cue' }
  | { readonly type: 'reminder'; readonly aheadM: number }
  | { readonly type: 'passed'; readonly behindM: number; readonly isBeforeJoin: boolean }
);

export type EngineEvent =
  CueEvent | { readonly type: 'off_course' | 'on_course' | 'finished'; readonly timeMs: number };

export interface StepResult {
  readonly state: EngineState;
  readonly events: readonly EngineEvent[];
}
