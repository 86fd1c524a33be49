import type { Point } from '../plane';
import type { Route } from '../route';

import { getPlanePoint } from './camera';
import { getSeparation } from './path';

const MIN_SPACING_PX = 24;

export interface RouteFlag {
  readonly type: 'start' | 'finish' | 'startAndFinish';
  readonly distanceM: number;
  /** Moves the flag sideways, out from under a pin. */
  readonly offsetPx: number;
}

/** The start and the finish, as one flag where two would overlap. `pinPoints` are in the route's plane. */
export function listFlags(
  route: Route,
  metersPerPixel: number,
  pinPoints: readonly Point[],
): RouteFlag[] {
  const isOverlapping = (a: Point, b: Point) =>
    getSeparation(a, b) < MIN_SPACING_PX * metersPerPixel;

  function createFlag(type: RouteFlag['type'], distanceM: number): RouteFlag {
    const point = getPlanePoint(route, distanceM);
    const pinPoint = pinPoints.find((candidate) => isOverlapping(candidate, point));
    if (!pinPoint) return { type, distanceM, offsetPx: 0 };
    const toPinPx = (pinPoint.x - point.x) / metersPerPixel;
    return {
      type,
      distanceM,
      offsetPx: toPinPx + (toPinPx > 0 ? -MIN_SPACING_PX : MIN_SPACING_PX),
    };
  }

  return isOverlapping(getPlanePoint(route, 0), getPlanePoint(route, route.distanceM))
    ? [createFlag('startAndFinish', 0)]
    : [createFlag('start', 0), createFlag('finish', route.distanceM)];
}
