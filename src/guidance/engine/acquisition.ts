// Finds the athlete from one fix: on joining the route, after a jump and after a relocation.
import { getDistanceM } from '@/src/route/geo';
import { getPoint, type Route } from '@/src/route/route';

import { type Candidate, getMinOffsetM, MAX_OFFSET_M, scanPasses } from './candidates';
import { getJumpLengthM } from './costs';
import type { Hypothesis, UsableFix } from './state';

/** An athlete who joins the route within this distance has begun at the start. */
export const START_ZONE_M = 100;
/** Even an exact fix cannot tell passes apart whose offsets differ by less than this. */
const ROAD_WIDTH_M = 20;
/** Start pens lie within this radius of the start. */
const START_AREA_RADIUS_M = 500;
/** The start area's radius measured along a winding route. */
const MAX_CLOSING_STRETCH_M = 750;
/** A lap ends where the route returns to within this radius of the start. */
const LAP_LINE_RADIUS_M = 50;
/** A stated start that is further than this from every matching pass is disregarded. */
const MAX_START_ERROR_M = 2000;
/** A match within this distance of the expected position rules out the other passes. */
const CONFIRMATION_RANGE_M = 100;
/** High enough for one fix to fire a cue, low enough for the direction of travel to overrule. */
const OTHER_PASS_COST = 5;

function findNearestPasses(route: Route, fix: UsableFix, toleranceM: number): Candidate[] {
  const passes = scanPasses(route, fix);
  const maxOffsetM = getMinOffsetM(passes) + toleranceM;
  return passes.filter(({ offsetM }) => offsetM <= maxOffsetM);
}

/** The passes that explain `fix` about as well as the nearest one does. */
export function findMatchingPasses(route: Route, fix: UsableFix): Candidate[] {
  return findNearestPasses(route, fix, ROAD_WIDTH_M + fix.accuracyM);
}

/** True if `fix` is near the start and matches only later parts of the route that lead past it. */
export function isBeforeStart(route: Route, fix: UsableFix): boolean {
  const start = getPoint(route, 0);
  const startOffsetM = getDistanceM(start, fix);
  if (startOffsetM > START_AREA_RADIUS_M) return false;

  const lapEndsM = scanPasses(route, start)
    .filter(({ offsetM }) => offsetM <= LAP_LINE_RADIUS_M)
    .map(({ distanceM }) => distanceM);
  const isClosingStretch = ({ distanceM }: Candidate) => {
    const remainingM = (lapEndsM.find((endM) => endM >= distanceM) ?? route.distanceM) - distanceM;
    return distanceM > START_ZONE_M && remainingM < Math.min(distanceM, MAX_CLOSING_STRETCH_M);
  };
  const isBesideStartLine = ({ distanceM }: Candidate) =>
    startOffsetM <= MAX_OFFSET_M && distanceM > MAX_CLOSING_STRETCH_M;
  // No allowance for accuracy: a poor fix is no evidence that the athlete has left the pen.
  const matchingPasses = findNearestPasses(route, fix, ROAD_WIDTH_M);
  return (
    matchingPasses.length > 0 &&
    matchingPasses.every((pass) => isClosingStretch(pass) || isBesideStartLine(pass))
  );
}

/** `statedM` if a matching pass supports it, and otherwise 0, which selects the earliest pass. */
export function resolveStartM(statedM: number, matchingPasses: readonly Candidate[]): number {
  const isSupported = matchingPasses.some(
    ({ distanceM }) => Math.abs(distanceM - statedM) <= MAX_START_ERROR_M,
  );
  return isSupported ? statedM : 0;
}

/** Ranks the non-empty `matchingPasses` by their distance along the route from `expectedM`. */
export function createHypotheses(
  matchingPasses: readonly Candidate[],
  expectedM: number,
  joinedAtM: number | null,
): Hypothesis[] {
  const getErrorM = ({ distanceM }: Candidate) => getJumpLengthM(distanceM - expectedM);
  const ranked = [...matchingPasses].sort((a, b) => getErrorM(a) - getErrorM(b));
  const retained = getErrorM(ranked[0]) <= CONFIRMATION_RANGE_M ? [ranked[0]] : ranked;
  return retained.map(({ distanceM, offsetM }, rank) => ({
    distanceM,
    offsetM,
    cost: rank * OTHER_PASS_COST,
    minDistanceM: Math.min(distanceM, joinedAtM ?? distanceM),
    maxDistanceM: distanceM,
  }));
}
