import { getPositionAt, type Route } from '@/src/route/route';

import { START_ZONE_M } from './acquisition';
import { type Candidate, MAX_OFFSET_M, scanPasses } from './candidates';
import type { Hypothesis } from './state';

/** Coming back to the start from within this distance is a warm-up, and restarts race time. */
export const MAX_WARM_UP_M = 2000;
/** Exceeds the cost of backtracking over `MAX_WARM_UP_M`. */
const EARLY_FINISH_COST = 1000;

/**
 * The return from a warm-up on an out-and-back matches the closing stretch, and accepting that
 * would end the session before the race. This is the extra cost of that transition.
 */
export function getEarlyFinishCost(route: Route, from: Hypothesis, to: Candidate): number {
  const isWarmingUp = from.minDistanceM <= START_ZONE_M && from.maxDistanceM <= MAX_WARM_UP_M;
  const skipsMostOfRoute = to.distanceM - from.maxDistanceM > route.distanceM / 2;
  const reachM = from.maxDistanceM + MAX_OFFSET_M;
  const isOnClosingStretch = route.distanceM - to.distanceM <= reachM;
  if (!isWarmingUp || !skipsMostOfRoute || !isOnClosingStretch) return 0;

  const passes = scanPasses(route, getPositionAt(route, to.distanceM));
  const isOnOpeningStretch = passes.some(({ distanceM }) => distanceM <= reachM);
  return isOnOpeningStretch ? EARLY_FINISH_COST : 0;
}
