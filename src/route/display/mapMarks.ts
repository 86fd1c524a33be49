import { SAME_PATH_WIDTH_M, selectClosestDistance } from '../approaches';
import { findPassesWithin, getHeadingDegrees } from '../passes';
import { type Bounds, type Point } from '../plane';
import { type DistanceRange, isInRange } from '../range';
import { getPositionAt, type Route } from '../route';

import { type Camera, getPlanePoint, getVisibleBounds } from './camera';
import { getSeparation, type Size } from './path';
import { getRoundStep } from './ticks';

const MIN_LABEL_INTERVAL_PX = 90;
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

/** The multiples of `stepM` along the route that are inside `bounds`. */
function listVisibleSteps(
  route: Route,
  stepM: number,
  { minX, minY, maxX, maxY }: Bounds,
): LineMark[] {
  const marks: LineMark[] = [];
  let stepIndex = 0;
  while (stepIndex * stepM <= route.distanceM) {
    const distanceM = stepIndex * stepM;
    const point = getPlanePoint(route, distanceM);
    const outsideM = Math.max(minX - point.x, point.x - maxX, minY - point.y, point.y - maxY);
    if (outsideM <= 0) marks.push({ distanceM, point });
    // The line needs `outsideM` to come back into view. Half of it allows for the plane's distortion.
    stepIndex += Math.max(1, Math.floor(outsideM / 2 / stepM));
  }
  return marks;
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

  function placeEvery(stepM: number, avoidedPoints: readonly Point[]): LineMark[] {
    const marks: LineMark[] = [];
    for (const { distanceM, point } of listVisibleSteps(route, stepM, bounds)) {
      const getGapPx = (other: Point) => getSeparation(point, other) / metersPerPixel;
      const isFree =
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
