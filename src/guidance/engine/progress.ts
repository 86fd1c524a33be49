import { getDistanceM } from '@/src/route/geo';
import type { Route } from '@/src/route/route';

import {
  createHypotheses,
  findMatchingPasses,
  isBeforeStart,
  resolveStartM,
  START_ZONE_M,
} from './acquisition';
import { MAX_OFFSET_M, projectFix } from './candidates';
import { countOutliers, getElapsedS } from './fixes';
import type { EngineState, Tracker, UsableFix } from './state';
import { createTracker, getMinPlausibleDistanceM, updateTracker } from './tracker';
import { MAX_WARM_UP_M } from './warmUp';

/** This many outliers that agree with each other are a real change of position. */
const REACQUISITION_FIX_COUNT = 5;
/** Between two updates of the tracker, progress follows the fix up to this far along the route. */
const PROJECTION_RANGE_M = 24;
/** An alternative less than this far behind the best hypothesis delays no event. */
const ALTERNATIVE_TOLERANCE_M = 40;
/** Progress up to this distance is noise: the athlete has not yet crossed the start line. */
const START_LINE_M = 5;
/** An athlete in the start zone who averages less than a slow walk is still waiting to start. */
const MIN_STARTING_SPEED_MPS = 0.5;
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

/** The real start line can lie some way past the route's first point. */
function isWaitingToStart(state: EngineState, progressM: number, timeMs: number): boolean {
  if (state.isStartFinal || progressM > START_ZONE_M) return false;
  if (state.startCrossedAtMs === null || progressM <= START_LINE_M) return true;
  const elapsedS = (timeMs - state.startCrossedAtMs) / 1000;
  return progressM - state.startProgressM < MIN_STARTING_SPEED_MPS * elapsedS;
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
  const isBeyondWarmUp = state.startCrossedAtMs !== null && progressM > MAX_WARM_UP_M;
  const isWaiting = isWaitingToStart(state, progressM, fix.timeMs);
  return {
    state: {
      ...state,
      status: state.joinedAtM === null ? { type: 'on_course' } : state.status,
      progressM,
      joinedAtM: best.minDistanceM,
      startCrossedAtMs: isWaiting ? fix.timeMs : state.startCrossedAtMs,
      startProgressM: isWaiting ? progressM : state.startProgressM,
      isStartFinal: state.isStartFinal || isBeyondWarmUp,
      tracker,
    },
    confirmedM: Math.min(progressM, getMinPlausibleDistanceM(tracker) + ALTERNATIVE_TOLERANCE_M),
  };
}

function acquirePosition(route: Route, state: EngineState, fix: UsableFix): ProgressUpdate {
  const hasJoined = state.joinedAtM !== null;
  const matchingPasses = findMatchingPasses(route, fix);
  if (matchingPasses.length === 0) {
    return {
      state: hasJoined ? state : { ...state, status: { type: 'off_route_before_joining' } },
      confirmedM: null,
    };
  }
  const expectedM = hasJoined ? state.progressM : resolveStartM(state.progressM, matchingPasses);
  const canBeInPen = expectedM <= START_ZONE_M && !state.isStartFinal;
  if (canBeInPen && isBeforeStart(route, fix)) return waitBeforeStart(state);
  const hypotheses = createHypotheses(matchingPasses, expectedM, state.joinedAtM);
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
  const canBeInPen = isAtStart && !state.isStartFinal;
  return canBeInPen && isBeforeStart(route, fix) ? waitBeforeStart(state) : update;
}

export function updateProgress(route: Route, state: EngineState, fix: UsableFix): ProgressUpdate {
  const outlierCount = countOutliers(state, fix);
  const shouldReacquire = outlierCount >= REACQUISITION_FIX_COUNT;
  if (outlierCount > 0 && !shouldReacquire) {
    return { state: { ...state, lastFix: fix, outlierCount }, confirmedM: null };
  }
  const tracker = shouldReacquire ? null : state.tracker;
  const accepted = { ...state, lastFix: fix, lastAcceptedFix: fix, outlierCount: 0, tracker };
  return trackPosition(route, accepted, fix, getGapS(state, fix));
}
