// An online Viterbi decoder whose states are the passes of the route near the fix, plus "off it".
import { getDistanceM } from '@/src/route/geo';
import { clamp } from '@/src/route/math';
import { getPositionAt, type Route } from '@/src/route/route';

import { type Candidate, scanPasses } from './candidates';
import { getTransitionCost, MAX_OFFSET_COST, type Movement } from './costs';
import { getElapsedS } from './fixes';
import type { Hypothesis, Tracker, UsableFix } from './state';
import { getEarlyFinishCost } from './warmUp';

/** Position error of even the best fix, since the route's own line is inexact too. */
const MIN_NOISE_M = 12;
/** Around a turn, the path between two updates is up to this many times their straight distance. */
const MAX_DETOUR_RATIO = 3;
/** Bounds the stride of frequent fixes, so that a spike cannot make a long jump cheap. */
const MAX_STRIDE_MPS = 15;
/** Well above `MAX_OFFSET_COST`, so that progress follows an athlete on a parallel path. */
const DEPARTURE_COST = 8;
/** Off the route, time alone causes an update, so that a stationary athlete is found again. */
const UNMATCHED_UPDATE_INTERVAL_S = 15;
/** Hysteresis, paid for each update: a lap that is drawn slightly closer must never take over. */
const HYPOTHESIS_SWITCH_COST = 0.3;
/** A hypothesis below this cost, about one seventh as likely as the best, is plausible. */
const PLAUSIBLE_COST = 2;
const MAX_HYPOTHESIS_COUNT = 6;
/** Time constant of the learned speed: about the length of a long tunnel. */
const SPEED_MEMORY_S = 150;
/** Slower than the steepest climb. Stops are left out of the learned speed. */
const MIN_MOVING_SPEED_MPS = 0.3;

/** Keeps the best hypotheses, with their costs made relative to the first. */
function rankHypotheses(hypotheses: readonly Hypothesis[]): Hypothesis[] {
  const ranked = [...hypotheses].sort((a, b) => a.cost - b.cost).slice(0, MAX_HYPOTHESIS_COUNT);
  return ranked.map((hypothesis) => ({ ...hypothesis, cost: hypothesis.cost - ranked[0].cost }));
}

export function createTracker(hypotheses: readonly Hypothesis[], anchorFix: UsableFix): Tracker {
  const odometer = { distanceM: 0, durationS: 0 };
  return { hypotheses: rankHypotheses(hypotheses), anchorFix, odometer };
}

export function getLearnedSpeedMps({ odometer }: Tracker): number | null {
  return odometer.distanceM > 0 ? odometer.distanceM / odometer.durationS : null;
}

/** The lowest distance along the route at which the athlete plausibly is. */
export function getMinPlausibleDistanceM({ hypotheses }: Tracker): number {
  const plausible = hypotheses.filter(({ cost }) => cost < PLAUSIBLE_COST);
  return Math.min(...plausible.map(({ distanceM }) => distanceM));
}

function measureMovement(tracker: Tracker, fix: UsableFix, gapS: number): Movement {
  const speedMps = getLearnedSpeedMps(tracker) ?? 0;
  const noiseM = Math.max(MIN_NOISE_M, fix.accuracyM);
  const predictedM = speedMps * gapS;
  const detourM = Math.min(
    speedMps * getElapsedS(tracker.anchorFix, fix),
    MAX_DETOUR_RATIO * noiseM,
  );
  const directM = getDistanceM(tracker.anchorFix, fix);
  const strideM = Math.max(Math.min(directM, MAX_STRIDE_MPS * gapS), predictedM, noiseM);
  return { directM, unobservedM: Math.max(predictedM, detourM), predictedM, noiseM, strideM };
}

/** Evidence counts by distance moved, so that neither a long stop nor the fix rate inflates it. */
function isUpdateDue(tracker: Tracker, fix: UsableFix, movement: Movement): boolean {
  if (Math.max(movement.directM, movement.predictedM) >= movement.noiseM) return true;
  const isUnmatched = tracker.hypotheses[0].offsetM === null;
  return isUnmatched && getElapsedS(tracker.anchorFix, fix) >= UNMATCHED_UPDATE_INTERVAL_S;
}

/** The cheapest continuation of any of `parents` to `pass`. */
function extendToPass(
  route: Route,
  parents: readonly Hypothesis[],
  pass: Candidate,
  movement: Movement,
): Hypothesis {
  const costs = parents.map((parent, rank) => {
    // A path that left the route has moved from where it left, not from the last update.
    const directM =
      parent.offsetM === null
        ? getDistanceM(getPositionAt(route, parent.distanceM), getPositionAt(route, pass.distanceM))
        : movement.directM;
    const transitionCost =
      getTransitionCost(parent, pass, { ...movement, directM }) +
      getEarlyFinishCost(route, parent, pass);
    return parent.cost + transitionCost + (rank === 0 ? 0 : HYPOTHESIS_SWITCH_COST);
  });
  const cost = Math.min(...costs);
  const parent = parents[costs.indexOf(cost)];
  return {
    distanceM: pass.distanceM,
    offsetM: pass.offsetM,
    cost,
    minDistanceM: Math.min(parent.minDistanceM, pass.distanceM),
    // A projection from afar is uncertain, and coming back from it is no reversal.
    maxDistanceM: Math.max(parent.maxDistanceM, pass.distanceM - pass.offsetM),
  };
}

function updateOdometer(
  tracker: Tracker,
  fix: UsableFix,
  best: Hypothesis,
  movement: Movement,
): Tracker['odometer'] {
  const {
    hypotheses: [previous],
    anchorFix,
    odometer,
  } = tracker;
  const elapsedS = getElapsedS(anchorFix, fix);
  const isOnRoute = previous.offsetM !== null && best.offsetM !== null;
  if (!isOnRoute || movement.directM < MIN_MOVING_SPEED_MPS * elapsedS) return odometer;
  // The upper bound keeps a jump to another pass from counting as speed.
  const maxAdvanceM = MAX_DETOUR_RATIO * Math.max(movement.directM, movement.predictedM);
  const advanceM = clamp(best.distanceM - previous.distanceM, 0, maxAdvanceM);
  const decay = Math.exp(-elapsedS / SPEED_MEMORY_S);
  return {
    distanceM: decay * odometer.distanceM + advanceM,
    durationS: decay * odometer.durationS + elapsedS,
  };
}

/** `gapS` is the time before `fix` in which the athlete may have moved unseen. */
export function updateTracker(
  route: Route,
  tracker: Tracker,
  fix: UsableFix,
  gapS: number,
): Tracker {
  const movement = measureMovement(tracker, fix, gapS);
  if (!isUpdateDue(tracker, fix, movement)) return tracker;

  const [best] = tracker.hypotheses;
  const unmatchedCost = best.offsetM === null ? MAX_OFFSET_COST : DEPARTURE_COST;
  const hypotheses = rankHypotheses([
    ...scanPasses(route, fix).map((pass) =>
      extendToPass(route, tracker.hypotheses, pass, movement),
    ),
    { ...best, offsetM: null, cost: unmatchedCost },
  ]);
  const odometer = updateOdometer(tracker, fix, hypotheses[0], movement);
  return { hypotheses, anchorFix: fix, odometer };
}
