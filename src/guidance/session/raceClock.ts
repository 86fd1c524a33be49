import { getStartTimeMs } from '@/src/plan/pacing/startTime';
import { MAX_GOAL_TIME_S, type Plan } from '@/src/plan/plan';

import type { EngineState } from '../engine';

const MS_PER_HOUR = 3_600_000;
/** Covers wave starts and a delayed start. */
const MAX_START_OFFSET_MS = 12 * MS_PER_HOUR;
const MAX_RACE_DURATION_MS = MAX_GOAL_TIME_S * 1000;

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

/** The plan's start time, or null if this outing is not that race: a recce, or last year's plan. */
function getApplicableStartMs({ session, plan }: RaceClockInput, timeMs: number): number | null {
  const planStartMs = getStartTimeMs(plan);
  if (planStartMs === null) return null;
  const { startCrossedAtMs } = session.engine;
  const offsetMs = (startCrossedAtMs ?? timeMs) - planStartMs;
  const maxOffsetMs = startCrossedAtMs === null ? MAX_RACE_DURATION_MS : MAX_START_OFFSET_MS;
  return offsetMs >= -MAX_START_OFFSET_MS && offsetMs <= maxOffsetMs ? planStartMs : null;
}

/** Both clocks at `timeMs`. Each is null while it has no origin. Pausing stops neither. */
export function getRaceClock({ session, plan }: RaceClockInput, timeMs: number): RaceClock {
  const { startCrossedAtMs, joinedAtM } = session.engine;
  const planStartMs = getApplicableStartMs({ session, plan }, timeMs);
  const isRaceUnderway = joinedAtM !== null && planStartMs !== null && planStartMs <= timeMs;
  const raceStartMs = startCrossedAtMs ?? (isRaceUnderway ? planStartMs : null);
  const cutoffStartMs = planStartMs ?? startCrossedAtMs;

  return {
    // A cue on the start line fires before the athlete leaves it.
    raceTimeS: raceStartMs === null ? null : Math.max(0, timeMs - raceStartMs) / 1000,
    cutoffClockS: cutoffStartMs === null ? null : (timeMs - cutoffStartMs) / 1000,
  };
}
