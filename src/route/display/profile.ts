import { getElevationAt } from '../elevation';
import { findFloorIndex } from '../math';
import type { Point } from '../plane';
import { type DistanceRange, getRangeFraction, getSpanM } from '../range';
import type { Route } from '../route';

import { buildPolylinePath, type Size } from './path';

/** Keeps a few meters of noise on a flat course from looking like mountains. */
const MIN_ELEVATION_SPAN_M = 60;
const TOP_MARGIN = 0.06;
const BOTTOM_MARGIN = 0.12;
const MIN_STEP_PX = 0.5;

export interface ElevationRange {
  readonly minM: number;
  readonly maxM: number;
}

/** Visits both ends of the part of `range` that is on the route, and each point between them. */
function forEachSample(
  route: Route,
  range: DistanceRange,
  visit: (distanceM: number, elevationM: number) => void,
): void {
  const { cumDistM, eleM } = route;
  const fromM = Math.max(0, range.fromM);
  const toM = Math.min(route.distanceM, range.toM);
  visit(fromM, getElevationAt(route, fromM) ?? NaN);
  for (let index = findFloorIndex(cumDistM, fromM) + 1; cumDistM[index] < toM; index++) {
    visit(cumDistM[index], eleM[index]);
  }
  visit(toM, getElevationAt(route, toM) ?? NaN);
}

/** The vertical extent, with margins, of a profile of `range`. Null if it has no elevation. */
export function getElevationRange(route: Route, range: DistanceRange): ElevationRange | null {
  const extent = { minM: Infinity, maxM: -Infinity };
  forEachSample(route, range, (_distanceM, elevationM) => {
    if (elevationM < extent.minM) extent.minM = elevationM;
    if (elevationM > extent.maxM) extent.maxM = elevationM;
  });
  const { minM, maxM } = extent;
  if (minM > maxM) return null;
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, maxM - minM);
  return { minM: minM - spanM * BOTTOM_MARGIN, maxM: minM + spanM * (1 + TOP_MARGIN) };
}

/** Pixels from the top of the plot. A gap lies on the baseline, a flat strip in the middle. */
export function getProfileY(
  elevationRange: ElevationRange | null,
  height: number,
  elevationM: number | null,
): number {
  if (elevationRange === null) return height / 2;
  if (elevationM === null) return height;
  const { minM, maxM } = elevationRange;
  return ((maxM - elevationM) / (maxM - minM)) * height;
}

/** One polyline for each stretch with elevation. Gaps narrower than a pixel are bridged. */
function traceProfile(
  route: Route,
  range: DistanceRange,
  elevationRange: ElevationRange,
  { width, height }: Size,
): Point[][] {
  const pixelsPerMeter = width / getSpanM(range);
  const polylines: Point[][] = [];
  let lastPoint = { x: -Infinity, y: 0 };
  let isAfterGap = true;

  forEachSample(route, range, (distanceM, elevationM) => {
    if (Number.isNaN(elevationM)) {
      isAfterGap = true;
      return;
    }
    const x = (distanceM - range.fromM) * pixelsPerMeter;
    const y = getProfileY(elevationRange, height, elevationM);
    if (isAfterGap && x - lastPoint.x > 1) polylines.push([]);
    isAfterGap = false;
    if (x - lastPoint.x < MIN_STEP_PX && Math.abs(y - lastPoint.y) < MIN_STEP_PX) return;
    lastPoint = { x, y };
    polylines[polylines.length - 1].push(lastPoint);
  });
  return polylines;
}

function traceFlatStrip(route: Route, range: DistanceRange, { width, height }: Size): Point[] {
  return [Math.max(0, range.fromM), Math.min(route.distanceM, range.toM)].map((distanceM) => ({
    x: getRangeFraction(range, distanceM) * width,
    y: getProfileY(null, height, null),
  }));
}

/** SVG path data for `range` in a plot of `size`. Without elevation the line is flat. */
export function buildProfilePaths(
  route: Route,
  range: DistanceRange,
  elevationRange: ElevationRange | null,
  size: Size,
): { linePath: string; areaPath: string } {
  const polylines = elevationRange
    ? traceProfile(route, range, elevationRange, size)
    : [traceFlatStrip(route, range, size)];
  const linePaths = polylines.map(buildPolylinePath);
  const areaPaths = linePaths.map(
    (linePath, index) => `${linePath}V${size.height}H${polylines[index][0].x.toFixed(1)}Z`,
  );
  return { linePath: linePaths.join(''), areaPath: areaPaths.join('') };
}
