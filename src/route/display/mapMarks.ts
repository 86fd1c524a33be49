import { getHeadingDegrees } from '../passes';
import { findRangesInBounds, type Point } from '../plane';
import type { Route } from '../route';
import { type Camera, getPlanePoint, getVisibleBounds, isInBounds } from './camera';
import { getSeparation, type Size } from './path';
import { getRoundStep, listMultiples } from './ticks';

const MIN_LABEL_INTERVAL_PX = 110;
const ARROW_INTERVAL_PX = 36;
/** On laps the marks of every lap fall on one line, and are thinned out to this spacing. */
const MIN_SPACING_PX = 56;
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

/** Distance labels, in units of `unitM`, and direction arrows, all clear of `obstacles`. */
export function placeMapMarks(
  route: Route,
  camera: Camera,
  size: Size,
  unitM: number,
  obstacles: readonly Point[],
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
        marks.every((mark) => getGapPx(mark.point) >= MIN_SPACING_PX);
      if (isFree) marks.push({ distanceM, point });
    }
    return marks;
  }

  const labelStepM = getRoundStep((MIN_LABEL_INTERVAL_PX * metersPerPixel) / unitM) * unitM;
  const labels = placeEvery(labelStepM, obstacles).map((mark) => ({
    ...mark,
    text: String(Number((mark.distanceM / unitM).toFixed(2))),
  }));
  const arrows = placeEvery(ARROW_INTERVAL_PX * metersPerPixel, [
    ...obstacles,
    ...labels.map((label) => label.point),
  ]).map((mark) => ({
    ...mark,
    headingDegrees: getHeadingDegrees(route, mark.distanceM, HEADING_WINDOW_PX * metersPerPixel),
  }));
  return { labels, arrows };
}
