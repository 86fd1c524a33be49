import type { Cue } from '@/src/plan/cue';
import { findNextCutoff, getCutoffDeadlineS } from '@/src/plan/cutoffs';
import { getEffortProfile } from '@/src/plan/pacing/effortProfile';
import { createSchedule, getPlannedStopS, getStoppedTimeS } from '@/src/plan/pacing/schedule';
import { interpolateSeries } from '@/src/route/math';

import { getCueOutcome, getSpeedMps } from '../engine';
import { getRaceClock } from '../session/raceClock';
import type { ActiveSession } from '../session/session';

/** Over a shorter distance, a crowded start distorts the athlete's average pace. */
const MIN_MEASURED_DISTANCE_M = 1000;
/** Caps the planned stops' share of the race time, because the athlete may have skipped them. */
const MAX_STOPPED_FRACTION = 0.25;

/** The way from the athlete to a distance ahead. */
export interface Leg {
  readonly aheadM: number;
  /** Null while no pace is known. */
  readonly durationS: number | null;
}

export interface UpcomingCue extends Leg {
  readonly cue: Cue;
}

export interface CutoffMargin {
  readonly cue: Cue;
  readonly marginS: number;
  /** Whether `marginS` allows for the planned travel time. If not, it is the time until closing. */
  readonly isProjected: boolean;
}

export interface Outlook {
  readonly upcomingCues: readonly UpcomingCue[];
  readonly finish: Leg;
}

function getEffortM({ plan, route }: ActiveSession, distanceM: number): number {
  const { cumDistM, cumEffortM } = getEffortProfile(route, plan.activity);
  return interpolateSeries(cumDistM, cumEffortM, distanceM);
}

/** Speed on level ground: measured over the race so far, else planned, else the current speed. */
function estimateLevelSpeedMps(active: ActiveSession): number | null {
  const { session, plan, route } = active;
  const { lastFix, progressM } = session.engine;
  const raceTimeS = lastFix && getRaceClock(active, lastFix.timeMs).raceTimeS;
  if (!raceTimeS || progressM < MIN_MEASURED_DISTANCE_M) {
    const schedule = createSchedule(plan, route);
    if (!schedule) return getSpeedMps(session.engine);
    return getEffortM(active, route.distanceM) / schedule.movingTimeS;
  }

  const stoppedS = Math.min(
    getStoppedTimeS(plan.cues, progressM),
    raceTimeS * MAX_STOPPED_FRACTION,
  );
  return getEffortM(active, progressM) / (raceTimeS - stoppedS);
}

export function listPendingCues({ session, plan }: ActiveSession): Cue[] {
  return plan.cues.filter((cue) => getCueOutcome(session.engine, cue).type === 'pending');
}

/** The next `maxCueCount` pending cues and the finish, with times that allow for grades and stops. */
export function getOutlook(active: ActiveSession, maxCueCount: number): Outlook {
  const { session, plan, route } = active;
  const { progressM } = session.engine;
  const levelSpeedMps = estimateLevelSpeedMps(active);

  function measureLeg(distanceM: number): Leg {
    const toM = Math.max(progressM, distanceM);
    const effortM = getEffortM(active, toM) - getEffortM(active, progressM);
    const stoppedS = getStoppedTimeS(plan.cues, toM) - getStoppedTimeS(plan.cues, progressM);
    return {
      aheadM: toM - progressM,
      durationS: levelSpeedMps ? effortM / levelSpeedMps + stoppedS : null,
    };
  }

  return {
    upcomingCues: listPendingCues(active)
      .slice(0, maxCueCount)
      .map((cue) => ({ cue, ...measureLeg(cue.distanceFromStartM) })),
    finish: measureLeg(route.distanceM),
  };
}

/** The aid station that the athlete is at, and how much of its planned stop has elapsed. */
function findCurrentStop({ session: { engine }, plan }: ActiveSession, nowMs: number) {
  const cue = plan.cues.find(
    (candidate) =>
      getPlannedStopS(candidate) > 0 &&
      Math.abs(candidate.distanceFromStartM - engine.progressM) <= candidate.radiusM,
  );
  if (!cue) return null;
  const outcome = getCueOutcome(engine, cue);
  const dwellS = outcome.type === 'pending' ? 0 : (nowMs - outcome.timeMs) / 1000;
  return { distanceM: cue.distanceFromStartM, elapsedS: Math.min(dwellS, getPlannedStopS(cue)) };
}

/** Null without a cutoff ahead, or while the cutoff clock has no origin. */
export function getCutoffMargin(active: ActiveSession, nowMs: number): CutoffMargin | null {
  const { session, plan, route } = active;
  const stop = findCurrentStop(active, nowMs);
  const progressM = stop?.distanceM ?? session.engine.progressM;
  const { cutoffClockS } = getRaceClock(active, nowMs);
  const cutoff = findNextCutoff(plan, progressM);
  if (!cutoff || cutoffClockS === null) return null;

  const schedule = createSchedule(plan, route);
  // The planned travel time to a later cutoff includes the whole stop.
  const elapsedStopS =
    stop && schedule && cutoff.cue.distanceFromStartM > progressM ? stop.elapsedS : 0;
  return {
    cue: cutoff.cue,
    marginS: getCutoffDeadlineS(cutoff, schedule, progressM) + elapsedStopS - cutoffClockS,
    isProjected: schedule !== null,
  };
}

/** The cues that have fired or been passed, most recent first. */
export function listDoneCues({ session, plan }: ActiveSession) {
  return plan.cues
    .flatMap((cue) => {
      const outcome = getCueOutcome(session.engine, cue);
      return outcome.type === 'pending' ? [] : { cue, outcome };
    })
    .sort((a, b) => a.outcome.timeMs - b.outcome.timeMs)
    .reverse();
}
