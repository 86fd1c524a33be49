import { getStartTimeMs } from '@/src/plan/pacing/startTime';
import type { Plan } from '@/src/plan/plan';

import type { EngineState } from '../engine';

interface RaceClockInput {
  readonly session: { readonly engine: EngineState };
  readonly plan: Pick<Plan, 'startLocalTime'>;
}

interface RaceClock {
  /** Since crossing the start; after a mid-course join, since the plan's start time. */
  readonly raceTimeS: number | null;
  /** Since the plan's start time; without one, since crossing the start. */
  readonly cutoffClockS: number | null;
}

/** Both clocks at `timeMs`. Each is null while it has no origin. Pausing stops neither. */
export function getRaceClock({ session, plan }: RaceClockInput, timeMs: number): RaceClock {
  const { startCrossedAtMs, joinedAtM } = session.engine;
  const planStartMs = getStartTimeMs(plan);
  const isRaceUnderway = joinedAtM !== null && planStartMs !== null && planStartMs <= timeMs;
  const raceStartMs = startCrossedAtMs ?? (isRaceUnderway ? planStartMs : null);
  const cutoffStartMs = planStartMs ?? startCrossedAtMs;

  return {
    // A cue on the start line fires before the athlete leaves it.
    raceTimeS: raceStartMs === null ? null : Math.max(0, timeMs - raceStartMs) / 1000,
    cutoffClockS: cutoffStartMs === null ? null : (timeMs - cutoffStartMs) / 1000,
  };
}
