import {
  findApproaches,
  getPointOffsetM,
  SAME_PATH_WIDTH_M,
  selectClosestDistance,
  selectNearest,
} from './approaches';
import { type Coordinate, getDistanceM } from './geo';
import { clamp } from './math';
import { findNearestPosition, findPassesWithin, getHeadingCosine } from './passes';
import { createPlane } from './plane';
import { type DistanceRange, getRangeDistanceM, getSpanM } from './range';
import { getPositionAt, type Route } from './route';

/** A tap is drawn to a round distance that is this near. */
export const TAP_SNAP_PX = 4;
/** A drag is rounded only to the precision of the screen, so that it stays smooth. */
export const DRAG_SNAP_PX = 1;
/** A finger that moves further than this is dragging. */
export const MAX_TAP_TRAVEL_PX = 10;
const MAX_TAP_OFFSET_PX = 28;
/** Legs this close are drawn as one line, so a tap cannot choose between them. */
const LEG_OVERLAP_PX = 4;
/** A dragged pin gets past a bend of this size that first leads away from the finger. */
const DRAG_BEND_PX = 16;
/** In kilometers or miles, roundest first. */
const ROUND_STEPS = [10, 5, 1, 0.5, 0.1, 0.05, 0.01];

/** A finger on the map. */
export interface MapTouch {
  readonly coordinate: Coordinate;
  readonly metersPerPixel: number;
}

/** The roundest distance within `toleranceM` of `distanceM`. `unitM` is a kilometer or a mile. */
export function snapDistance(
  route: Route,
  distanceM: number,
  toleranceM: number,
  unitM: number,
): number {
  const clampedM = clamp(distanceM, 0, route.distanceM);
  if (route.distanceM - clampedM <= toleranceM) return route.distanceM;
  const candidatesM = ROUND_STEPS.map((step) => step * unitM).map(
    (stepM) => Math.round(clampedM / stepM) * stepM,
  );
  return candidatesM.find((roundM) => Math.abs(roundM - clampedM) <= toleranceM) ?? clampedM;
}

/** A round distance near the middle of `range`. */
export function findRoundCenter(route: Route, range: DistanceRange, unitM: number): number {
  return snapDistance(route, getRangeDistanceM(range, 0.5), getSpanM(range) / 10, unitM);
}

/** The next multiple of `stepM` after `distanceM`, or before it if `stepM` is negative. */
export function stepDistance(route: Route, distanceM: number, stepM: number): number {
  // The margin keeps a value that is fractionally below a multiple from stepping onto that multiple.
  const stepCount = Math.floor(distanceM / stepM + 0.1) + 1;
  return clamp(stepCount * stepM, 0, route.distanceM);
}

/**
 * Follows the line from `fromM` for as long as it leads towards `target`, past bends of up to
 * `bendM`. Where both legs of a turnaround fit, the one nearer to `originM` along the route wins.
 */
function slideTowards(
  route: Route,
  target: Coordinate,
  { fromM, originM, bendM }: { fromM: number; originM: number; bendM: number },
): number {
  const plane = createPlane(target);
  const start = getPositionAt(route, fromM);
  const maxIndex = route.cumDistM.length - 1;

  function findEndIndex(startIndex: number, step: 1 | -1): number {
    let minOffsetM = getDistanceM(start, target);
    let index = startIndex;
    for (; index > 0 && index < maxIndex; index += step) {
      const offsetM = getPointOffsetM(route, index, plane);
      if (offsetM > minOffsetM + bendM) break;
      minOffsetM = Math.min(minOffsetM, offsetM);
    }
    return index;
  }

  const fromIndex = Math.min(start.pointIndex, maxIndex - 1);
  const approaches = findApproaches(route, target, {
    firstIndex: findEndIndex(fromIndex, -1),
    lastIndex: findEndIndex(fromIndex + 1, 1),
  });
  const maxOffsetM = selectNearest(approaches).offsetM + SAME_PATH_WIDTH_M;
  const fittingM = approaches
    .filter(({ offsetM }) => offsetM <= maxOffsetM)
    .map(({ distanceFromStartM }) => distanceFromStartM);
  return selectClosestDistance(fittingM, originM);
}

/** Rounds the first of the passes over one coordinate, and moves the others the same way on the ground. */
function snapPasses(
  route: Route,
  passesM: readonly number[],
  toleranceM: number,
  unitM: number,
): number[] {
  const [firstM, ...laterM] = passesM;
  // Rounding must not carry a pass around a nearby turnaround.
  const maxShiftM = Math.min(...laterM.map((passM, index) => (passM - passesM[index]) / 4));
  const roundM = snapDistance(route, firstM, Math.min(toleranceM, maxShiftM), unitM);
  const followFirst = (passM: number) =>
    clamp(passM + (roundM - firstM) * getHeadingCosine(route, firstM, passM), 0, route.distanceM);
  return [roundM, ...laterM.map(followFirst)];
}

/** The distance of each pass under a tap, in course order. Empty for a tap far from the line. */
export function resolveMapTap(route: Route, touch: MapTouch, unitM: number): number[] {
  const { coordinate, metersPerPixel } = touch;
  const nearest = findNearestPosition(route, coordinate);
  if (nearest.offsetM > MAX_TAP_OFFSET_PX * metersPerPixel) return [];

  const radiusM = Math.max(SAME_PATH_WIDTH_M, LEG_OVERLAP_PX * metersPerPixel);
  const passes = findPassesWithin(route, nearest, radiusM);
  const passesM = passes.map((pass) => pass.distanceFromStartM);
  return snapPasses(route, passesM, TAP_SNAP_PX * metersPerPixel, unitM);
}

/** Where a pin at `distanceM`, picked up at `settledM`, moves to on its own pass. */
export function resolveMapDrag(
  route: Route,
  { distanceM, settledM }: { distanceM: number; settledM: number },
  { coordinate, metersPerPixel }: MapTouch,
  unitM: number,
): number {
  const bendM = DRAG_BEND_PX * metersPerPixel;
  const slidM = slideTowards(route, coordinate, { fromM: distanceM, originM: settledM, bendM });
  return snapDistance(route, slidM, DRAG_SNAP_PX * metersPerPixel, unitM);
}
