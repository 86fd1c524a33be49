import type { RouteCursor } from '../cursor';
import type { Coordinate } from '../geo';
import { findFloorIndex } from '../math';
import {
  type Bounds,
  getBounds,
  getRouteBounds,
  getRoutePlane,
  type Point,
  projectCoordinate,
} from '../plane';
import { type DistanceRange, getSpanM } from '../range';
import { getPositionAt, type Route } from '../route';

import type { Size } from './path';

const MIN_METERS_PER_PIXEL = 0.5;
const MIN_MARGIN_PX = 20;
const MARGIN_FRACTION = 0.1;

/** The point of the route's plane at the center of a map, and the map's scale. */
export type Camera = {
  readonly x: number;
  readonly y: number;
  readonly metersPerPixel: number;
};

/** The position at `distanceM`, in the route's plane. */
export function getPlanePoint(route: Route, distanceM: number): Point {
  return projectCoordinate(getRoutePlane(route), getPositionAt(route, distanceM));
}

export function toScreenPoint(camera: Camera, size: Size, planePoint: Point): Point {
  'worklet';
  return {
    x: size.width / 2 + (planePoint.x - camera.x) / camera.metersPerPixel,
    y: size.height / 2 + (planePoint.y - camera.y) / camera.metersPerPixel,
  };
}

export function toPlanePoint(camera: Camera, size: Size, screenPoint: Point): Point {
  'worklet';
  return {
    x: camera.x + (screenPoint.x - size.width / 2) * camera.metersPerPixel,
    y: camera.y + (screenPoint.y - size.height / 2) * camera.metersPerPixel,
  };
}

/** Magnifies by `factor`, within the limits of scale. The plane point `anchor` stays fixed. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  anchor: Point,
  maxMetersPerPixel: number,
): Camera {
  'worklet';
  const metersPerPixel = Math.max(
    MIN_METERS_PER_PIXEL,
    Math.min(maxMetersPerPixel, camera.metersPerPixel / factor),
  );
  const ratio = metersPerPixel / camera.metersPerPixel;
  return {
    x: anchor.x + (camera.x - anchor.x) * ratio,
    y: anchor.y + (camera.y - anchor.y) * ratio,
    metersPerPixel,
  };
}

export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const { x: minX, y: minY } = toPlanePoint(camera, size, { x: 0, y: 0 });
  const { x: maxX, y: maxY } = toPlanePoint(camera, size, { x: size.width, y: size.height });
  return { minX, minY, maxX, maxY };
}

export function isInBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): boolean {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

function extendBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): Bounds {
  return {
    minX: Math.min(minX, x),
    minY: Math.min(minY, y),
    maxX: Math.max(maxX, x),
    maxY: Math.max(maxY, y),
  };
}

function getRangeBounds(route: Route, range: DistanceRange): Bounds {
  if (getSpanM(range) >= route.distanceM) return getRouteBounds(route);
  const innerBounds = getBounds(route, {
    firstIndex: findFloorIndex(route.cumDistM, range.fromM) + 1,
    lastIndex: findFloorIndex(route.cumDistM, range.toM),
  });
  const endPoints = [getPlanePoint(route, range.fromM), getPlanePoint(route, range.toM)];
  return endPoints.reduce(extendBounds, innerBounds);
}

/** The closest camera that shows `range` and `extraCoordinate`, clear of the edges and `rightInsetPx`. */
export function fitCamera(
  route: Route,
  range: DistanceRange,
  size: Size,
  rightInsetPx: number,
  extraCoordinate?: Coordinate,
): Camera {
  const rangeBounds = getRangeBounds(route, range);
  const { minX, minY, maxX, maxY } = extraCoordinate
    ? extendBounds(rangeBounds, projectCoordinate(getRoutePlane(route), extraCoordinate))
    : rangeBounds;
  const marginPx = Math.max(MIN_MARGIN_PX, MARGIN_FRACTION * Math.min(size.width, size.height));
  const metersPerPixel = Math.max(
    MIN_METERS_PER_PIXEL,
    (maxX - minX) / Math.max(1, size.width - 2 * marginPx - rightInsetPx),
    (maxY - minY) / Math.max(1, size.height - 2 * marginPx),
  );
  return {
    x: (minX + maxX + rightInsetPx * metersPerPixel) / 2,
    y: (minY + maxY) / 2,
    metersPerPixel,
  };
}

/** The zoom buttons keep a visible cursor in place, since the middle of a loop is empty ground. */
export function getZoomAnchor(
  route: Route,
  camera: Camera,
  size: Size,
  cursor?: RouteCursor,
): Point {
  const point = cursor && getPlanePoint(route, cursor.state.getState().distanceM);
  return point && isInBounds(getVisibleBounds(camera, size), point) ? point : camera;
}
