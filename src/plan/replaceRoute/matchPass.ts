import { SAME_PATH_WIDTH_M, selectClosestDistance } from '@/src/route/approaches';
import { getDistanceM, RADIANS_PER_DEGREE } from '@/src/route/geo';
import { findPassesWithin, getHeadingDegrees } from '@/src/route/passes';
import { getPositionAt, type Route, type RoutePosition } from '@/src/route/route';

/** A position further than this from the new route is not on it. */
const MAX_OFFSET_M = 200;
/** Within this offset, the two files hold the same stretch of line. */
const IDENTICAL_OFFSET_M = 0.5;

export interface RouteChange {
  readonly oldRoute: Route;
  readonly newRoute: Route;
}

interface Search {
  /** Excludes passes that a narrower search rejected; a wide radius can merge short laps. */
  readonly minOffsetM: number;
  readonly radiusM: number;
  readonly isDirected: boolean;
}

/** In order of preference: the same path, a diversion beside it, then each of them reversed. */
const SEARCHES: readonly Search[] = [true, false].flatMap((isDirected) => [
  { isDirected, minOffsetM: 0, radiusM: SAME_PATH_WIDTH_M },
  { isDirected, minOffsetM: SAME_PATH_WIDTH_M, radiusM: MAX_OFFSET_M },
]);

function findPassDistances(route: Route, position: RoutePosition, heading: number, search: Search) {
  const isSameDirection = (distanceM: number) =>
    Math.cos((getHeadingDegrees(route, distanceM) - heading) * RADIANS_PER_DEGREE) > 0;
  return findPassesWithin(route, position, search.radiusM)
    .map((pass) => pass.distanceFromStartM)
    .filter((distanceM) => !search.isDirected || isSameDirection(distanceM));
}

function runSearch(
  { oldRoute, newRoute }: RouteChange,
  position: RoutePosition,
  shiftM: number,
  search: Search,
): number | null {
  const heading = getHeadingDegrees(oldRoute, position.distanceFromStartM);
  const oldPassesM = findPassDistances(oldRoute, position, heading, search);
  const newPassesM = findPassDistances(newRoute, position, heading, search);
  if (oldPassesM.length === 0 || newPassesM.length === 0) return null;

  const ownPassM = selectClosestDistance(oldPassesM, position.distanceFromStartM);
  if (oldPassesM.length === newPassesM.length) return newPassesM[oldPassesM.indexOf(ownPassM)];
  if (!search.isDirected) return null;

  // Passes were added or removed. If removed, the closest one may belong to another old pass.
  const closestPassM = selectClosestDistance(newPassesM, ownPassM + shiftM);
  const isMutual = selectClosestDistance(oldPassesM, closestPassM - shiftM) === ownPassM;
  return isMutual || newPassesM.length > oldPassesM.length ? closestPassM : null;
}

/**
 * The distance along the new route of the same spot and pass as `position` on the old route, or
 * null if there is none. `shiftM` is how far the preceding stretch has shifted along the route.
 */
export function matchPass(
  change: RouteChange,
  position: RoutePosition,
  shiftM: number,
): number | null {
  const getOffsetM = (distanceM: number) =>
    getDistanceM(position, getPositionAt(change.newRoute, distanceM));

  const expectedM = position.distanceFromStartM + shiftM;
  const isInRange = expectedM >= 0 && expectedM <= change.newRoute.distanceM;
  if (isInRange && getOffsetM(expectedM) <= IDENTICAL_OFFSET_M) return expectedM;

  for (const search of SEARCHES) {
    const distanceM = runSearch(change, position, shiftM, search);
    if (distanceM !== null && getOffsetM(distanceM) >= search.minOffsetM) return distanceM;
  }
  return null;
}
