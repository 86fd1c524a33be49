// The motion and noise model. A cost is a negative log-likelihood: 3 more is 20 times less likely.
import { clamp } from '@/src/route/math';

import type { Candidate } from './candidates';
import type { Hypothesis } from './state';

/** Travel is uncertain by this fraction, which is how much pace varies over a tunnel. */
const TRAVEL_SCALE_RATIO = 0.25;
/** Skipping 100 m then costs about 7, and a 400 m lap 13: unlikely, but never impossible. */
const TRAVEL_WEIGHT = 2;
/** A jump marks cues as passed, so the new pass must be followed for about 3% of its length. */
const JUMP_WEIGHT = 0.08;
/** Even the longest jump is believed after about 700 m on the new pass. */
const MAX_JUMP_COST = 100;
/** The most that traveling less than predicted costs, since the athlete may have stopped. */
const STOP_COST = 3;
/** Turning back is rare, so on a two-way path the leg that runs forward wins. */
const REVERSAL_COST = 4;
/** `REVERSAL_COST` accrues over this distance, so that jitter pays little of it. */
const REVERSAL_DISTANCE_M = 15;
/** A short backtrack must stay cheaper than a jump to the opposite leg. */
const BACKTRACK_COST_PER_M = 0.035;
/** An athlete who goes back further than this has more likely turned early. */
const MAX_BACKTRACK_M = 200;
const LONG_BACKTRACK_COST_PER_M = 0.2;
/** Shortcuts lead ahead, so a jump back counts as this many times its length. */
const BACKWARD_JUMP_FACTOR = 3;

/** Beyond about four times the noise, an offset says no more than that the athlete is elsewhere. */
export const MAX_OFFSET_COST = 3;

/** What the fixes say about the athlete's movement since the last update. */
export interface Movement {
  /** Straight-line distance. */
  readonly directM: number;
  /** Distance along the route that may have been covered unseen, in a gap or around a turn. */
  readonly unobservedM: number;
  /** Distance covered at the learned speed since the previous fix. */
  readonly predictedM: number;
  /** Expected position error of the fix. */
  readonly noiseM: number;
  /** The distance that this update stands for. Sparse fixes bring fewer updates per meter. */
  readonly strideM: number;
}

/** Heavy-tailed, so that a single large error cannot eliminate a hypothesis. */
function getCauchyCost(error: number, scale: number): number {
  const ratio = error / scale;
  return Math.log(1 + ratio * ratio);
}

function getTravelErrorCost(errorM: number, travelM: number, noiseM: number): number {
  const scaleM = noiseM + TRAVEL_SCALE_RATIO * travelM;
  return TRAVEL_WEIGHT * getCauchyCost(errorM, scaleM);
}

/** The cost of covering more of the route than the movement explains. */
function getExcessCost(advanceM: number, movement: Movement): number {
  const { directM, unobservedM, noiseM, strideM } = movement;
  const reachM = Math.max(directM, unobservedM);
  const excessM = getJumpLengthM(advanceM - clamp(advanceM, -directM, reachM));
  const jumpCost = Math.min((JUMP_WEIGHT * excessM) / strideM, MAX_JUMP_COST);
  return getTravelErrorCost(excessM, reachM, noiseM) + jumpCost;
}

function getShortfallCost(advanceM: number, { predictedM, noiseM }: Movement): number {
  const shortfallM = Math.max(0, predictedM - Math.abs(advanceM));
  return Math.min(getTravelErrorCost(shortfallM, predictedM, noiseM), STOP_COST);
}

function getReversalCost(backtrackM: number): number {
  return REVERSAL_COST * clamp(backtrackM / REVERSAL_DISTANCE_M, 0, 1);
}

function getBacktrackCost(from: Hypothesis, to: Candidate, { directM }: Movement): number {
  const retreatM = from.distanceM - to.distanceM;
  const backtrackM = from.maxDistanceM - to.distanceM;
  if (retreatM <= 0 || backtrackM <= 0) return 0;
  const costPerM = backtrackM > MAX_BACKTRACK_M ? LONG_BACKTRACK_COST_PER_M : BACKTRACK_COST_PER_M;
  const reversalCost = getReversalCost(backtrackM) - getReversalCost(backtrackM - retreatM);
  return reversalCost + costPerM * Math.min(retreatM, directM);
}

/** GPS error drifts slowly, so a changing offset means crossing a pass rather than following it. */
function getOffsetCost(from: Hypothesis, to: Candidate, { noiseM }: Movement): number {
  const driftM = to.offsetM - (from.offsetM ?? to.offsetM);
  const offsetCost = Math.min(getCauchyCost(to.offsetM, noiseM), MAX_OFFSET_COST);
  return offsetCost + getCauchyCost(driftM, noiseM);
}

/** The length of a jump by `advanceM` along the route, weighted by its direction. */
export function getJumpLengthM(advanceM: number): number {
  return advanceM >= 0 ? advanceM : -BACKWARD_JUMP_FACTOR * advanceM;
}

export function getTransitionCost(from: Hypothesis, to: Candidate, movement: Movement): number {
  const advanceM = to.distanceM - from.distanceM;
  return (
    getExcessCost(advanceM, movement) +
    getShortfallCost(advanceM, movement) +
    getBacktrackCost(from, to, movement) +
    getOffsetCost(from, to, movement)
  );
}
