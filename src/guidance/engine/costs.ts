import type { Hypothesis } from './state';

const OFFSET_SCALE_M = 15;
const OFFSET_WEIGHT = 1;
const MIN_TRAVEL_SCALE_M = 8;
const TRAVEL_SCALE_RATIO = 0.3;
const TRAVEL_WEIGHT = 2;
const UNEXPECTED_SPEED_COST = 3;
const REVERSAL_COST = 3;
const BACKTRACK_COST = 0.5;
const MAX_BACKTRACK_M = 200;
const LONG_BACKTRACK_COST = 2;
const BACKWARD_JUMP_FACTOR = 3;

export interface Movement {
  readonly displacementM: number;
  readonly expectedM: number;
}

function getCauchyCost(error: number, scale: number): number {
  const ratio = error / scale;
  return Math.log(1 + ratio * ratio);
}

export function getOffsetCost(offsetM: number): number {
  return OFFSET_WEIGHT * getCauchyCost(offsetM, OFFSET_SCALE_M);
}

function getTravelCost(travelM: number, expectedM: number): number {
  const scaleM = MIN_TRAVEL_SCALE_M + TRAVEL_SCALE_RATIO * expectedM;
  return TRAVEL_WEIGHT * getCauchyCost(travelM - expectedM, scaleM);
}

export function getJumpLengthM(fromM: number, toM: number): number {
  return toM >= fromM ? toM - fromM : BACKWARD_JUMP_FACTOR * (fromM - toM);
}

export function getTransitionCost(
  from: Hypothesis,
  toM: number,
  displacementM: number,
  predictedM: number,
): number {
  const advanceM = toM - from.distanceM;
  const expectedM = Math.max(displacementM, predictedM);
  const directCost =
    getTravelCost(Math.abs(advanceM), displacementM) +
    (expectedM > displacementM
      ? Math.min(UNEXPECTED_SPEED_COST, getTravelCost(displacementM, expectedM))
      : 0);
  if (advanceM >= 0)
    return expectedM > displacementM
      ? Math.min(directCost, getTravelCost(advanceM, expectedM))
      : directCost;
  let cost = BACKTRACK_COST;
  if (from.maxDistanceM - toM > MAX_BACKTRACK_M) cost = LONG_BACKTRACK_COST;
  const depth = (m: number) => Math.min(1, (from.maxDistanceM - m) / 15);
  return (
    directCost +
    cost * Math.min(3, -advanceM / 15) +
    REVERSAL_COST * (depth(toM) - depth(from.distanceM))
  );
}
