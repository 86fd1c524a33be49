import type { Route } from '@/src/route/route';

import { simplifyRoute } from './simplifyRoute';

/** Well under GPS error. Rounding adds up to 0.15 m, which keeps the total under 2 m. */
const TOLERANCE_M = 1.8;
const MICRODEGREES_PER_DEGREE = 1e6;
const DECIMETERS_PER_METER = 10;

/** Parallel columns of integers. Each element is the difference from the previous value, or from 0. */
export interface EncodedRoute {
  readonly latDeltasE6: readonly number[];
  readonly lonDeltasE6: readonly number[];
  readonly distanceDeltasDm: readonly number[];
}

/** Values are rounded before they are subtracted, so rounding errors do not accumulate. */
function encodeDeltas(values: readonly number[], scale: number): number[] {
  const integers = values.map((value) => Math.round(value * scale));
  return integers.map((integer, index) => (index === 0 ? integer : integer - integers[index - 1]));
}

function decodeDeltas(deltas: readonly number[], scale: number): Float64Array {
  let sum = 0;
  return Float64Array.from(deltas, (delta) => {
    sum += delta;
    return sum / scale;
  });
}

/** Simplifies `route`. Kept points retain their original distances, so both devices agree on them. */
export function encodeRoute(route: Route): EncodedRoute {
  const keptIndices = simplifyRoute(route, TOLERANCE_M);
  const selectKept = (column: Float64Array) => keptIndices.map((index) => column[index]);
  return {
    latDeltasE6: encodeDeltas(selectKept(route.lat), MICRODEGREES_PER_DEGREE),
    lonDeltasE6: encodeDeltas(selectKept(route.lon), MICRODEGREES_PER_DEGREE),
    distanceDeltasDm: encodeDeltas(selectKept(route.cumDistM), DECIMETERS_PER_METER),
  };
}

/** The route as the watch follows it, without elevation. */
export function decodeRoute(encodedRoute: EncodedRoute): Route {
  const cumDistM = decodeDeltas(encodedRoute.distanceDeltasDm, DECIMETERS_PER_METER);
  return {
    lat: decodeDeltas(encodedRoute.latDeltasE6, MICRODEGREES_PER_DEGREE),
    lon: decodeDeltas(encodedRoute.lonDeltasE6, MICRODEGREES_PER_DEGREE),
    eleM: new Float64Array(cumDistM.length).fill(NaN),
    cumDistM,
    distanceM: cumDistM[cumDistM.length - 1],
  };
}
