import { getDistanceM } from '@/src/route/geo';
import type { Route } from '@/src/route/route';

import {
  createHypotheses,
  findFits,
  isBeforeStart,
  resolveStartM,
  START_ZONE_M,
} from './acquisition';
import { MAX_OFFSET_M, projectFix } from './candidates';
import { countOutliers, getElapsedS } from './fixes';
import type { EngineState, Tracker, UsableFix } from './state';
import { createTracker, getMinPlausibleDistanceM, updateTracker } from './tracker';

/** This many outliers that agree with each other are a real change of position. */
const LEAP_FIX_COUNT = 5;
/** Between two updates of the tracker, progress follows the fix up to this far along the route. */
const PROJECTION_RANGE_M = 24;
/** A rival less than this far behind the best hypothesis delays no event. */
const RIVAL_TOLERANCE_M = 40;
/** Progress up to this distance is noise: the athlete has not yet crossed the start line. */
const START_LINE_M = 5;
/** Too short to get from the start zone to a closing stretch, even on a track. */
const SHORT_GAP_S = 5;
/** An athlete who resumes within this radius of where they paused has not run a lap meanwhile. */
const PAUSE_RADIUS_M = 50;

interface ProgressUpdate {
  readonly state: EngineState;
  /** The progress that no plausible hypothesis disputes. Null if the fix must trigger nothing. */
  readonly confirmedM: number | null;
}

function getGapS({ lastAcceptedFix, activeSinceMs }: EngineState, fix: UsableFix): number {
  if (!lastAcceptedFix) return 0;
  const wasPaused = lastAcceptedFix.timeMs < activeSinceMs;
  if (wasPaused && getDistanceM(lastAcceptedFix, fix) <= PAUSE_RADIUS_M) return 0;
  return getElapsedS(lastAcceptedFix, fix);
}

function waitBeforeStart(state: EngineState): ProgressUpdate {
  const status = { type: 'before_start' } as const;
  return {
    state: {
      ...state,
      status,
      progressM: 0,
      joinedAtM: null,
      startCrossedAtMs: null,
      tracker: null,
    },
    confirmedM: null,
  };
}

function applyTracker(
  route: Route,
  state: EngineState,
  fix: UsableFix,
  tracker: Tracker,
): ProgressUpdate {
  const [best] = tracker.hypotheses;
  const { distanceM: progressM, offsetM } = projectFix(
    route,
    fix,
    best.distanceM,
    PROJECTION_RANGE_M,
  );
  if (best.offsetM === null || offsetM > MAX_OFFSET_M) {
    return { state: { ...state, tracker }, confirmedM: null };
  }
  const isAtStart = progressM <= (state.startCrossedAtMs === null ? START_ZONE_M : START_LINE_M);
  return {
    state: {
      ...state,
      status: state.joinedAtM === null ? { type: 'on_course' } : state.status,
      progressM,
      joinedAtM: best.minDistanceM,
      startCrossedAtMs: isAtStart ? fix.timeMs : state.startCrossedAtMs,
      tracker,
    },
    confirmedM: Math.min(progressM, getMinPlausibleDistanceM(tracker) + RIVAL_TOLERANCE_M),
  };
}

function acquirePosition(route: Route, state: EngineState, fix: UsableFix): ProgressUpdate {
  const hasJoined = state.joinedAtM !== null;
  const fits = findFits(route, fix);
  if (fits.length === 0) {
    return {
      state: hasJoined ? state : { ...state, status: { type: 'off_route_before_joining' } },
      confirmedM: null,
    };
  }
  const expectedM = hasJoined ? state.progressM : resolveStartM(state.progressM, fits);
  if (expectedM <= START_ZONE_M && isBeforeStart(route, fix)) return waitBeforeStart(state);
  const hypotheses = createHypotheses(fits, expectedM, state.joinedAtM);
  return applyTracker(route, state, fix, createTracker(hypotheses, fix));
}

function trackPosition(
  route: Route,
  state: EngineState,
  fix: UsableFix,
  gapS: number,
): ProgressUpdate {
  if (!state.tracker) return acquirePosition(route, state, fix);
  const update = applyTracker(route, state, fix, updateTracker(route, state.tracker, fix, gapS));
  const wasJustAtStart = state.progressM <= START_ZONE_M && gapS <= SHORT_GAP_S;
  const isAtStart = wasJustAtStart || update.state.progressM <= START_ZONE_M;
  return isAtStart && isBeforeStart(route, fix) ? waitBeforeStart(state) : update;
}

export function updateProgress(route: Route, state: EngineState, fix: UsableFix): ProgressUpdate {
  const outlierCount = countOutliers(state, fix);
  const isLeap = outlierCount >= LEAP_FIX_COUNT;
  if (outlierCount > 0 && !isLeap) {
    return { state: { ...state, lastFix: fix, outlierCount }, confirmedM: null };
  }
  const tracker = isLeap ? null : state.tracker;
  const accepted = { ...state, lastFix: fix, lastAcceptedFix: fix, outlierCount: 0, tracker };
  return trackPosition(route, accepted, fix, getGapS(state, fix));
}
