import { SAME_PATH_WIDTH_M, selectClosestDistance } from '../approaches';
import { findPassesWithin, getHeadingDegrees } from '../passes';
import { findRangesInBounds, type Point } from '../plane';
import { type DistanceRange, isInRange } from '../range';
import { getPositionAt, type Route } from '../route';
import { type Camera, getPlanePoint, getVisibleBounds, isInBounds } from './camera';
import { getSeparation, type Size } from './path';
import { getRoundStep, listMultiples } from './ticks';

const MIN_LABEL_INTERVAL_PX = 70;
const ARROW_SLOTS_PER_LABEL = 4;
const MIN_SPACING_PX = 44;
const OBSTACLE_CLEARANCE_PX = 26;
const HEADING_WINDOW_PX = 10;

/** A place on the line, with `point` in the route's plane. */
interface LineMark {
  readonly distanceM: number;
  readonly point: Point;
}

export interface MapMarks {
  readonly labels: readonly (LineMark & { readonly text: string })[];
  readonly arrows: readonly (LineMark & { readonly headingDegrees: number })[];
}

interface MarkOptions {
  /** A kilometer or a mile. */
  readonly unitM: number;
  readonly focusRange: DistanceRange;
  /** Points of the route's plane that the marks stay clear of. */
  readonly obstacles: readonly Point[];
}

/** Where passes share a road, only one is marked: the first in `focusRange`, or else the first. */
function isOnMarkedPass(route: Route, distanceM: number, focusRange: DistanceRange): boolean {
  const passesM = findPassesWithin(route, getPositionAt(route, distanceM), SAME_PATH_WIDTH_M).map(
    (pass) => pass.distanceFromStartM,
  );
  const markedM = passesM.find((passM) => isInRange(focusRange, passM)) ?? passesM[0];
  return selectClosestDistance(passesM, distanceM) === markedM;
}

/** Distance labels and direction arrows for the part of the route that `camera` shows. */
export function placeMapMarks(
  route: Route,
  camera: Camera,
  size: Size,
  { unitM, focusRange, obstacles }: MarkOptions,
): MapMarks {
  const { metersPerPixel } = camera;
  const bounds = getVisibleBounds(camera, size);
  const visibleRanges = findRangesInBounds(route, bounds);

  function placeEvery(stepM: number, avoidedPoints: readonly Point[]): LineMark[] {
    const distancesM = visibleRanges.flatMap(({ firstIndex, lastIndex }) =>
      listMultiples(stepM, route.cumDistM[firstIndex], route.cumDistM[lastIndex]),
    );
    const marks: LineMark[] = [];
    for (const distanceM of distancesM) {
      const point = getPlanePoint(route, distanceM);
      const getGapPx = (other: Point) => getSeparation(point, other) / metersPerPixel;
      const isFree =
        isInBounds(bounds, point) &&
        avoidedPoints.every((other) => getGapPx(other) >= OBSTACLE_CLEARANCE_PX) &&
        marks.every((mark) => getGapPx(mark.point) >= MIN_SPACING_PX) &&
        isOnMarkedPass(route, distanceM, focusRange);
      if (isFree) marks.push({ distanceM, point });
    }
    return marks;
  }

  const labelStepM = getRoundStep((MIN_LABEL_INTERVAL_PX * metersPerPixel) / unitM) * unitM;
  const labels = placeEvery(labelStepM, obstacles).map((mark) => ({
    ...mark,
    text: String(Number((mark.distanceM / unitM).toFixed(2))),
  }));
  const arrows = placeEvery(labelStepM / ARROW_SLOTS_PER_LABEL, [
    ...obstacles,
    ...labels.map((label) => label.point),
  ]).map((mark) => ({
    ...mark,
    headingDegrees: getHeadingDegrees(route, mark.distanceM, HEADING_WINDOW_PX * metersPerPixel),
  }));
  return { labels, arrows };
}
