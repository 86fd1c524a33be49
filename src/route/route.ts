import { type Coordinate, getDistanceM, wrapLongitude } from './geo';
import { clamp, findFloorIndex } from './math';

/** Parallel arrays with one element per route point. */
interface PointColumns {
  readonly lat: Float64Array;
  readonly lon: Float64Array;
  /** NaN where the point has no elevation. */
  readonly eleM: Float64Array;
}

/** An immutable polyline of at least two points. Consecutive points may coincide. */
export interface Route extends PointColumns {
  readonly cumDistM: Float64Array;
  readonly distanceM: number;
}

/** A position on the polyline, usually between two of its points. */
export interface RoutePosition extends Coordinate {
  /** Index of the route point at or before the position. */
  readonly pointIndex: number;
  readonly distanceFromStartM: number;
}

/** A GPX `<wpt>`. Absent text elements are empty strings. */
export interface Waypoint extends Coordinate {
  readonly name: string;
  readonly description: string;
  readonly symbol: string;
  readonly type: string;
}

export function getPoint(columns: PointColumns, index: number): Coordinate {
  return { lat: columns.lat[index], lon: columns.lon[index] };
}

export function createRoute(columns: PointColumns): Route {
  const pointCount = columns.lat.length;
  const cumDistM = new Float64Array(pointCount);
  let previousPoint = getPoint(columns, 0);
  for (let index = 1; index < pointCount; index++) {
    const point = getPoint(columns, index);
    cumDistM[index] = cumDistM[index - 1] + getDistanceM(previousPoint, point);
    previousPoint = point;
  }
  return { ...columns, cumDistM, distanceM: cumDistM[pointCount - 1] };
}

/** The position at `distanceM` from the start, clamped to the route. */
export function getPositionAt(route: Route, distanceM: number): RoutePosition {
  const { lat, lon, cumDistM } = route;
  const distanceFromStartM = clamp(distanceM, 0, route.distanceM);
  const pointIndex = findFloorIndex(cumDistM, distanceFromStartM);
  const nextIndex = Math.min(pointIndex + 1, cumDistM.length - 1);
  const segmentLengthM = cumDistM[nextIndex] - cumDistM[pointIndex];
  const fraction =
    segmentLengthM > 0 ? (distanceFromStartM - cumDistM[pointIndex]) / segmentLengthM : 0;
  return {
    lat: lat[pointIndex] + fraction * (lat[nextIndex] - lat[pointIndex]),
    lon: wrapLongitude(
      lon[pointIndex] + fraction * wrapLongitude(lon[nextIndex] - lon[pointIndex]),
    ),
    pointIndex,
    distanceFromStartM,
  };
}

/** Caches the result of `compute` for as long as its route argument is reachable. */
export function memoizeByRoute<Result extends object>(
  compute: (route: Route) => Result,
): (route: Route) => Result {
  const cache = new WeakMap<Route, Result>();
  return (route) => {
    const cached = cache.get(route);
    if (cached) return cached;
    const result = compute(route);
    cache.set(route, result);
    return result;
  };
}
