import { type Coordinate, getDistanceM } from '@/src/route/geo';
import { getPoint, type Route } from '@/src/route/route';

import { getMinOffsetM, MAX_OFFSET_M, scanPasses } from './candidates';
import { getJumpLengthM } from './costs';
import type { Hypothesis } from './state';

const FIT_TOLERANCE_M = 25;
const START_AREA_RADIUS_M = 500;
const MAX_CLOSING_STRETCH_M = 750;
const LAP_LINE_RADIUS_M = 50;
const MAX_START_ERROR_M = 2000;
const CONFIRMATION_RANGE_M = 100;
const OTHER_PASS_COST = 5;

/** The distances, ascending, at which the route comes about as close to the fix as it ever does. */
export function findFittingDistancesM(route: Route, fix: Coordinate): number[] {
  const passes = scanPasses(route, fix);
  const maxOffsetM = getMinOffsetM(passes) + FIT_TOLERANCE_M;
  return passes.filter(({ offsetM }) => offsetM <= maxOffsetM).map(({ distanceM }) => distanceM);
}

export function isBeforeStart(route: Route, fix: Coordinate): boolean {
  const start = getPoint(route, 0);
  const startOffsetM = getDistanceM(start, fix);
  if (startOffsetM > START_AREA_RADIUS_M) return false;
  const lapEnds = scanPasses(route, start).filter(({ offsetM }) => offsetM <= LAP_LINE_RADIUS_M);
  const fitsM = findFittingDistancesM(route, fix);
  return (
    fitsM.length > 0 &&
    fitsM.every((fitM) => {
      const remainingM =
        (lapEnds.find(({ distanceM }) => distanceM >= fitM) ?? route).distanceM - fitM;
      return (
        (remainingM < Math.min(fitM, MAX_CLOSING_STRETCH_M) && fitM > 100) ||
        (startOffsetM <= MAX_OFFSET_M && fitM > START_AREA_RADIUS_M)
      );
    })
  );
}

export function resolveStartM(statedM: number, fitsM: readonly number[]): number {
  return fitsM.some((fitM) => Math.abs(fitM - statedM) <= MAX_START_ERROR_M) ? statedM : 0;
}

export function createHypotheses(
  fitsM: readonly number[],
  expectedM: number,
  joinedAtM: number | null,
): Hypothesis[] {
  const rankedM = [...fitsM].sort(
    (a, b) => getJumpLengthM(expectedM, a) - getJumpLengthM(expectedM, b),
  );
  const isConfirmed = Math.abs(rankedM[0] - expectedM) <= CONFIRMATION_RANGE_M;
  return rankedM.slice(0, isConfirmed ? 1 : 8).map((distanceM, rank) => ({
    distanceM,
    cost: rank * OTHER_PASS_COST,
    minDistanceM: Math.min(distanceM, joinedAtM ?? distanceM),
    maxDistanceM: distanceM,
    isMatched: true,
  }));
}
