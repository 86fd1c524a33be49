import { getDistanceM } from '@/src/route/geo';
import type { LocationFix } from '@/src/services/location';

import type { EngineState, UsableFix } from './state';

const MAX_ACCURACY_M = 50;
/** A bicycle on an alpine descent. Anything faster is a GPS spike or a simulated location. */
const MAX_SPEED_MPS = 30;
/** Displacement between consecutive fixes that noise alone can cause. */
const MAX_JITTER_M = 30;
/** A shorter displacement, such as the return from an accepted spike, is left to the tracker. */
const MIN_REACQUISITION_DISTANCE_M = 150;

export function toUsableFix({ timeMs, lat, lon, accuracyM }: LocationFix): UsableFix | null {
  const isAccurate = accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
  const isValid = Number.isFinite(timeMs) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isAccurate && isValid ? { timeMs, lat, lon, accuracyM } : null;
}

export function isUsableFix(fix: LocationFix): boolean {
  return toUsableFix(fix) !== null;
}

export function isNewFix({ activeSinceMs, lastFix }: EngineState, { timeMs }: UsableFix): boolean {
  return timeMs >= activeSinceMs && (lastFix === null || timeMs > lastFix.timeMs);
}

export function getElapsedS(from: UsableFix, to: UsableFix): number {
  return (to.timeMs - from.timeMs) / 1000;
}

function isReachable(from: UsableFix, to: UsableFix): boolean {
  return getDistanceM(from, to) <= MAX_JITTER_M + MAX_SPEED_MPS * getElapsedS(from, to);
}

/** The value of `outlierCount` after `fix`: 0 if the athlete can have moved to it. */
export function countOutliers(state: EngineState, fix: UsableFix): number {
  const { lastFix, lastAcceptedFix, outlierCount } = state;
  if (!lastFix || !lastAcceptedFix) return 0;
  const agreesWithLastOutlier =
    outlierCount > 0 &&
    isReachable(lastFix, fix) &&
    getDistanceM(lastAcceptedFix, fix) >
      Math.max(MIN_REACQUISITION_DISTANCE_M, getDistanceM(lastFix, fix));
  if (agreesWithLastOutlier) return outlierCount + 1;
  return isReachable(lastAcceptedFix, fix) ? 0 : 1;
}
