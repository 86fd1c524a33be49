import Flatbush from 'flatbush';

import { type Coordinate, METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from './geo';
import { getPoint, memoizeByRoute, type Route } from './route';

/** Indexing blocks of segments, not single ones, keeps the index cheap to build. */
const SEGMENTS_PER_BLOCK = 32;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Bounds {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

/** Consecutive route points. Both indices are inclusive. */
export interface IndexRange {
  readonly firstIndex: number;
  readonly lastIndex: number;
}

/**
 * An equirectangular projection in meters, with x east and y south as on a screen. Longitudes are
 * relative to `origin`, so a route across the antimeridian stays in one piece.
 */
export interface Plane {
  readonly origin: Coordinate;
  readonly metersPerLonDegree: number;
}

export function createPlane(origin: Coordinate): Plane {
  return {
    origin,
    metersPerLonDegree: METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}

export function projectCoordinate(plane: Plane, { lat, lon }: Coordinate): Point {
  return {
    x: wrapLongitude(lon - plane.origin.lon) * plane.metersPerLonDegree,
    y: (plane.origin.lat - lat) * METERS_PER_DEGREE,
  };
}

export function unprojectPoint(plane: Plane, { x, y }: Point): Coordinate {
  return {
    lat: plane.origin.lat - y / METERS_PER_DEGREE,
    lon: wrapLongitude(plane.origin.lon + x / plane.metersPerLonDegree),
  };
}

/** The plane in which `route` is indexed and drawn. */
export const getRoutePlane = memoizeByRoute((route) =>
  createPlane(getPoint(route, route.lat.length >> 1)),
);

/** The bounding box of some of the route's points, in the route's plane. */
export function getBounds(route: Route, { firstIndex, lastIndex }: IndexRange): Bounds {
  const plane = getRoutePlane(route);
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (let index = firstIndex; index <= lastIndex; index++) {
    const { x, y } = projectCoordinate(plane, getPoint(route, index));
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

function getBlock(route: Route, blockIndex: number): IndexRange {
  const firstIndex = blockIndex * SEGMENTS_PER_BLOCK;
  return { firstIndex, lastIndex: Math.min(firstIndex + SEGMENTS_PER_BLOCK, route.lat.length - 1) };
}

const getSpatialIndex = memoizeByRoute((route) => {
  const blockCount = Math.ceil((route.lat.length - 1) / SEGMENTS_PER_BLOCK);
  const spatialIndex = new Flatbush(blockCount);
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const { minX, minY, maxX, maxY } = getBounds(route, getBlock(route, blockIndex));
    spatialIndex.add(minX, minY, maxX, maxY);
  }
  spatialIndex.finish();
  return spatialIndex;
});

export const getRouteBounds = memoizeByRoute((route): Bounds => {
  const { minX, minY, maxX, maxY } = getSpatialIndex(route);
  return { minX, minY, maxX, maxY };
});

/** Disjoint ranges, in course order, that include every segment that intersects `bounds`. */
export function findRangesInBounds(route: Route, { minX, minY, maxX, maxY }: Bounds): IndexRange[] {
  const blockIndices = getSpatialIndex(route).search(minX, minY, maxX, maxY);
  const ranges: IndexRange[] = [];
  for (const blockIndex of blockIndices.sort((a, b) => a - b)) {
    const block = getBlock(route, blockIndex);
    const previous = ranges.at(-1);
    if (previous?.lastIndex === block.firstIndex) {
      ranges[ranges.length - 1] = { ...previous, lastIndex: block.lastIndex };
    } else {
      ranges.push(block);
    }
  }
  return ranges;
}

/** The block whose bounding box is nearest to `point`. The nearest segment may be in another. */
export function findNearestBlock(route: Route, { x, y }: Point): IndexRange {
  const [blockIndex] = getSpatialIndex(route).neighbors(x, y, 1);
  return getBlock(route, blockIndex);
}
