import { i18n } from '@/src/i18n';

import {
  type Approach,
  findApproaches,
  getPointOffsetM,
  SAME_PATH_WIDTH_M,
  selectNearest,
} from './approaches';
import { type Coordinate, getBearingDegrees, RADIANS_PER_DEGREE } from './geo';
import { findFloorIndex } from './math';
import {
  createPlane,
  findNearestBlock,
  findRangesInBounds,
  getRoutePlane,
  projectCoordinate,
} from './plane';
import { getPositionAt, type Route, type RoutePosition } from './route';

/** How far the line must leave the search circle to end a pass, so that jitter does not split it. */
const EXIT_MARGIN_M = 10;
const ROUNDING_MARGIN_M = 0.01;
const HEADING_WINDOW_M = 40;
/** Headings more than 120 degrees apart are opposite. */
const MAX_OPPOSITE_COSINE = -0.5;

/** The position at which one pass of the line comes closest to a coordinate. */
export interface Pass extends RoutePosition, Approach {}

function createPass(route: Route, { distanceFromStartM, offsetM }: Approach): Pass {
  return { ...getPositionAt(route, distanceFromStartM), offsetM };
}

function findApproachesWithin(route: Route, target: Coordinate, radiusM: number): Approach[] {
  const plane = getRoutePlane(route);
  const { x, y } = projectCoordinate(plane, target);
  // The route's plane is true to scale only at the latitude of its origin.
  const radiusX = (radiusM * plane.metersPerLonDegree) / createPlane(target).metersPerLonDegree;
  const bounds = { minX: x - radiusX, minY: y - radiusM, maxX: x + radiusX, maxY: y + radiusM };
  return findRangesInBounds(route, bounds)
    .flatMap((range) => findApproaches(route, target, range))
    .filter(({ offsetM }) => offsetM <= radiusM);
}

/** A cheap approximation of `findNearestPosition`, for many targets that are far from the route. */
export function estimateNearestPosition(route: Route, target: Coordinate): Pass {
  const block = findNearestBlock(route, projectCoordinate(getRoutePlane(route), target));
  return createPass(route, selectNearest(findApproaches(route, target, block)));
}

/** The position on the line, between two points if need be, that is nearest to `target`. */
export function findNearestPosition(route: Route, target: Coordinate): Pass {
  const estimate = estimateNearestPosition(route, target);
  const candidates = findApproachesWithin(route, target, estimate.offsetM + ROUNDING_MARGIN_M);
  return createPass(route, selectNearest([...candidates, estimate]));
}

/** One pass for each time that the line comes within `radiusM` of `target`, in course order. */
export function findPassesWithin(route: Route, target: Coordinate, radiusM: number): Pass[] {
  const plane = createPlane(target);

  function exitsBetween(from: Approach, to: Approach): boolean {
    const firstIndex = findFloorIndex(route.cumDistM, from.distanceFromStartM) + 1;
    for (let index = firstIndex; route.cumDistM[index] < to.distanceFromStartM; index++) {
      if (getPointOffsetM(route, index, plane) > radiusM + EXIT_MARGIN_M) return true;
    }
    return false;
  }

  const groups: Approach[][] = [];
  findApproachesWithin(route, target, radiusM).forEach((approach, index, approaches) => {
    if (index === 0 || exitsBetween(approaches[index - 1], approach)) groups.push([]);
    groups[groups.length - 1].push(approach);
  });
  return groups.map((group) => createPass(route, selectNearest(group)));
}

/** The nearest pass to `target` and those at most `toleranceM` further off, in course order. */
export function findPasses(
  route: Route,
  target: Coordinate,
  toleranceM = SAME_PATH_WIDTH_M,
): Pass[] {
  return findPassesWithin(route, target, findNearestPosition(route, target).offsetM + toleranceM);
}

/** The direction of travel at `distanceM`, in degrees clockwise from north. */
export function getHeadingDegrees(
  route: Route,
  distanceM: number,
  windowM = HEADING_WINDOW_M,
): number {
  return getBearingDegrees(
    getPositionAt(route, distanceM - windowM / 2),
    getPositionAt(route, distanceM + windowM / 2),
  );
}

/** 1 where the route runs the same way at both distances, and -1 where it runs opposite ways. */
export function getHeadingCosine(route: Route, firstM: number, secondM: number): number {
  const angleDegrees = getHeadingDegrees(route, firstM) - getHeadingDegrees(route, secondM);
  return Math.cos(angleDegrees * RADIANS_PER_DEGREE);
}

/** "way out", "way back" or "pass 2 of 4" for each of the ascending distances of one coordinate. */
export function getPassLabels(route: Route, distancesM: readonly number[]): string[] {
  const [firstM, secondM] = distancesM;
  if (distancesM.length === 2 && getHeadingCosine(route, firstM, secondM) < MAX_OPPOSITE_COSINE) {
    return [i18n.t('route.pass.wayOut'), i18n.t('route.pass.wayBack')];
  }
  return distancesM.map((_, index) =>
    i18n.t('route.pass.numbered', { number: index + 1, total: distancesM.length }),
  );
}
