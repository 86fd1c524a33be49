import { SAME_PATH_WIDTH_M, selectClosestDistance } from '@/src/route/approaches';
import { getDistanceM, RADIANS_PER_DEGREE } from '@/src/route/geo';
import { findPassesWithin, getHeadingDegrees } from '@/src/route/passes';
import { getPositionAt, type Route, type RoutePosition } from '@/src/route/route';

/** A position further than this from the new route is not on it. */
const MAX_OFFSET_M = 200;
/** Within this offset, the two files hold the same stretch of line. */
const IDENTICAL_OFFSET_M = 0.5;
/** Long enough to smooth out a street corner or a switchback. */
const HEADING_WINDOW_M = 200;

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

function filterByHeading(route: Route, distancesM: number[], heading: number): number[] {
  return distancesM.filter(
    (distanceM) =>
      Math.cos(
        (getHeadingDegrees(route, distanceM, HEADING_WINDOW_M) - heading) * RADIANS_PER_DEGREE,
      ) > 0,
  );
}

/** The distances of the pass that `position` is on, along the old route and along the new one. */
function pairPasses(
  { oldRoute, newRoute }: RouteChange,
  position: RoutePosition,
  shiftM: number,
  { radiusM, isDirected }: Search,
): { oldM: number; newM: number } | null {
  const [allOldM, allNewM] = [oldRoute, newRoute].map((route) =>
    findPassesWithin(route, position, radiusM).map((pass) => pass.distanceFromStartM),
  );
  const oldM = selectClosestDistance(allOldM, position.distanceFromStartM);
  const pairInOrder = (oldPassesM: number[], newPassesM: number[]) => ({
    oldM,
    newM: newPassesM[oldPassesM.indexOf(oldM)],
  });

  // The order of several passes is better evidence than their headings, which vary on a bend.
  if (allOldM.length === allNewM.length && (allOldM.length > 1 || !isDirected))
    return pairInOrder(allOldM, allNewM);
  if (!isDirected) return null;

  const heading = getHeadingDegrees(oldRoute, oldM, HEADING_WINDOW_M);
  const oldPassesM = filterByHeading(oldRoute, allOldM, heading);
  const newPassesM = filterByHeading(newRoute, allNewM, heading);
  if (newPassesM.length === 0) return null;
  if (oldPassesM.length === newPassesM.length) return pairInOrder(oldPassesM, newPassesM);

  // Passes were added or removed. If removed, the closest one may belong to another old pass.
  const newM = selectClosestDistance(newPassesM, oldM + shiftM);
  const isMutual = selectClosestDistance(oldPassesM, newM - shiftM) === oldM;
  return isMutual || newPassesM.length > oldPassesM.length ? { oldM, newM } : null;
}

/**
 * The distance along the new route of the same coordinate and pass as `position` on the old route, or
 * null if there is none. `shiftM` is how far the preceding stretch has shifted along the route.
 */
export function matchPass(
  change: RouteChange,
  position: RoutePosition,
  shiftM: number,
): number | null {
  const getOffsetM = (distanceM: number) =>
    getDistanceM(position, getPositionAt(change.newRoute, distanceM));

  for (const search of SEARCHES) {
    const pair = pairPasses(change, position, shiftM, search);
    if (!pair || getOffsetM(pair.newM) < search.minOffsetM) continue;
    // One pass covers a coordinate twice beside a turnaround, so prefer the same position within the pass.
    const alignedM = position.distanceFromStartM + (pair.newM - pair.oldM);
    return getOffsetM(alignedM) <= IDENTICAL_OFFSET_M ? alignedM : pair.newM;
  }
  return null;
}
