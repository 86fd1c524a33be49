import simplify from 'simplify-js';

import type { Coordinate } from '../geo';
import {
  findRangesInBounds,
  getRoutePlane,
  type Point,
  projectCoordinate,
  unprojectPoint,
} from '../plane';
import { getPoint, memoizeByRoute, type Route } from '../route';

import { type Camera, getVisibleBounds, toScreenPoint } from './camera';
import { buildPolylinePath, type Size } from './path';
import { getRoundStep, listMultiples } from './ticks';

const MAX_DISPLAY_POINT_COUNT = 10_000;
const INITIAL_TOLERANCE_M = 1;
const MIN_GRID_SPACING_PX = 36;

/** SVG path data for the part of the route that `camera` shows, accurate to about a pixel. */
export function buildRoutePath(route: Route, camera: Camera, size: Size): string {
  const plane = getRoutePlane(route);
  const ranges = findRangesInBounds(route, getVisibleBounds(camera, size));
  const paths = ranges.map(({ firstIndex, lastIndex }) => {
    const points: Point[] = [];
    let nextDistanceM = 0;
    for (let index = firstIndex; index <= lastIndex; index++) {
      if (route.cumDistM[index] < nextDistanceM && index < lastIndex) continue;
      points.push(toScreenPoint(camera, size, projectCoordinate(plane, getPoint(route, index))));
      nextDistanceM = route.cumDistM[index] + camera.metersPerPixel;
    }
    return buildPolylinePath(points);
  });
  return paths.join('');
}

/** The line for a native map: every point, or above 10,000 the most significant ones. */
export const getDisplayCoordinates = memoizeByRoute((route): Coordinate[] => {
  const coordinates = Array.from(route.lat, (_, index) => getPoint(route, index));
  if (coordinates.length <= MAX_DISPLAY_POINT_COUNT) return coordinates;

  const plane = getRoutePlane(route);
  let points = coordinates.map((coordinate) => projectCoordinate(plane, coordinate));
  for (
    let toleranceM = INITIAL_TOLERANCE_M;
    points.length > MAX_DISPLAY_POINT_COUNT;
    toleranceM *= 2
  ) {
    points = simplify(points, toleranceM);
  }
  return points.map((point) => unprojectPoint(plane, point));
});

/** SVG path data for a square grid that is fixed to the ground. */
export function buildGridPath(camera: Camera, size: Size): string {
  const { minX, minY, maxX, maxY } = getVisibleBounds(camera, size);
  const stepM = getRoundStep(MIN_GRID_SPACING_PX * camera.metersPerPixel);
  const listOffsets = (min: number, max: number) =>
    listMultiples(stepM, min, max).map((value) =>
      Math.round((value - min) / camera.metersPerPixel),
    );
  return [
    ...listOffsets(minX, maxX).map((x) => `M${x} 0V${size.height}`),
    ...listOffsets(minY, maxY).map((y) => `M0 ${y}H${size.width}`),
  ].join('');
}
