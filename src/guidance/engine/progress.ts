import { getDistanceM } from '@/src/route/geo';
import type { Route } from '@/src/route/route';

import {
  createHypotheses,
  findFittingDistancesM,
  isBeforeStart,
  resolveStartM,
} from './acquisition';
import { MAX_OFFSET_M, projectFix } from './candidates';
import { getElapsedS } from './fixes';
import type { EngineState, TimedCoordinate, Tracker } from './state';
import { isAmbiguous, updateTracker } from './tracker';

const START_ZONE_M = 100;
const PROJECTION_RANGE_M = 24;
const START_LINE_M = 5;
const PAUSE_RADIUS_M = 50;

export interface ProgressUpdate {
  readonly state: EngineState;
  readonly isLocated: boolean;
}

function getGapS({ lastAcceptedFix, activeSinceMs }: EngineState, fix: TimedCoordinate): number {
  if (!lastAcceptedFix) return 0;
  const wasPaused = lastAcceptedFix.timeMs < activeSinceMs;
  if (wasPaused && getDistanceM(lastAcceptedFix, fix) <= PAUSE_RADIUS_M) return 0;
  return getElapsedS(lastAcceptedFix, fix);
}

function applyUpdate(
  route: Route,
  state: EngineState,
  fix: TimedCoordinate,
  tracker: Tracker,
): ProgressUpdate {
  const { hypotheses } = tracker;
  const [best] = hypotheses;
  const { distanceM: progressM, offsetM } = projectFix(
    route,
    fix,
    best.distanceM,
    PROJECTION_RANGE_M,
  );
  if (!best.isMatched || offsetM > MAX_OFFSET_M || isAmbiguous(hypotheses))
    return { state: { ...state, tracker }, isLocated: false };
  const joinedAtM = best.minDistanceM <= START_ZONE_M ? 0 : best.minDistanceM;
  const isAtStartLine =
    progressM <= START_LINE_M || (joinedAtM === 0 && state.startCrossedAtMs === null);
  const startCrossedAtMs = isAtStartLine ? fix.timeMs : state.startCrossedAtMs;
  const status = state.joinedAtM === null ? { type: 'on_course' as const } : state.status;
  return {
    state: { ...state, status, tracker, progressM, joinedAtM, startCrossedAtMs },
    isLocated: true,
  };
}

export function updateProgress(
  route: Route,
  state: EngineState,
  fix: TimedCoordinate,
): ProgressUpdate {
  const beforeStart = (): ProgressUpdate => ({
    state: {
      ...state,
      status: { type: 'before_start' },
      progressM: 0,
      joinedAtM: null,
      startCrossedAtMs: null,
      tracker: null,
    },
    isLocated: false,
  });
  if (state.tracker) {
    const update = applyUpdate(
      route,
      state,
      fix,
      updateTracker(route, state.tracker, fix, getGapS(state, fix)),
    );
    if (update.state.progressM <= START_LINE_M && isBeforeStart(route, fix)) return beforeStart();
    return update;
  }
  const hasJoined = state.joinedAtM !== null;
  const fitsM = findFittingDistancesM(route, fix);
  if (fitsM.length === 0) {
    return {
      state: hasJoined ? state : { ...state, status: { type: 'off_route_before_joining' } },
      isLocated: false,
    };
  }
  const expectedM = hasJoined ? state.progressM : resolveStartM(state.progressM, fitsM);
  if (expectedM <= START_LINE_M && isBeforeStart(route, fix)) return beforeStart();
  const hypotheses = createHypotheses(fitsM, expectedM, state.joinedAtM);
  return applyUpdate(route, state, fix, {
    hypotheses,
    anchorFix: fix,
    movingDistanceM: 0,
    movingDurationS: 0,
  });
}
