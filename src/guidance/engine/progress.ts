import { getDistanceM } from '@/src/route/geo';
import type { Route } from '@/src/route/route';

import {
  createHypotheses,
  findFittingDistancesM,
  isBeforeStart,
  resolveStartM,
} from './acquisition';
import { type Candidate, refineDistanceM } from './candidates';
import { getElapsedS } from './fixes';
import type { EngineState, TimedCoordinate } from './state';
import { isAmbiguous, type TrackerUpdate, updateTracker } from './tracker';

const START_ZONE_M = 100;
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
  { tracker, hypotheses }: TrackerUpdate,
): ProgressUpdate {
  const [best] = hypotheses;
  if (!best.isMatched || isAmbiguous(hypotheses))
    return { state: { ...state, tracker }, isLocated: false };
  const progressM = refineDistanceM(route, fix, best.distanceM);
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
  candidates: readonly Candidate[],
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
      updateTracker(route, state.tracker, fix, candidates, getGapS(state, fix)),
    );
    if (
      update.state.progressM <= START_LINE_M &&
      isBeforeStart(route, fix, findFittingDistancesM(candidates))
    )
      return beforeStart();
    return update;
  }
  const hasJoined = state.joinedAtM !== null;
  if (candidates.length === 0) {
    return {
      state: hasJoined ? state : { ...state, status: { type: 'off_route_before_joining' } },
      isLocated: false,
    };
  }
  const fitsM = findFittingDistancesM(candidates);
  const expectedM = hasJoined ? state.progressM : resolveStartM(state.progressM, fitsM);
  if (expectedM <= START_LINE_M && isBeforeStart(route, fix, fitsM)) return beforeStart();
  const hypotheses = createHypotheses(
    fitsM.map((fitM) => refineDistanceM(route, fix, fitM)),
    expectedM,
    state.joinedAtM,
  );
  return applyUpdate(route, state, fix, {
    tracker: { hypotheses, anchorFix: fix, movingDistanceM: 0, movingDurationS: 0 },
    hypotheses,
  });
}
