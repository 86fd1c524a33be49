import { type CompassPoint, getCompassPoint } from '@/src/route/compass';
import { type Coordinate, getBearingDegrees, getDistanceM } from '@/src/route/geo';
import { findNearestPosition } from '@/src/route/passes';
import { getPoint } from '@/src/route/route';

import type { ActiveSession } from '../session/session';

/** A straight line from the athlete to a target. */
interface Direction {
  readonly distanceM: number;
  readonly compassPoint: CompassPoint;
}

function getDirection(from: Coordinate, to: Coordinate): Direction {
  return {
    distanceM: getDistanceM(from, to),
    compassPoint: getCompassPoint(getBearingDegrees(from, to)),
  };
}

/** Null before the first usable fix. */
export function getDirectionToRoute({ session, route }: ActiveSession): Direction | null {
  const { lastFix } = session.engine;
  return lastFix && getDirection(lastFix, findNearestPosition(route, lastFix));
}

/** Null before the first usable fix. */
export function getDirectionToStart({ session, route }: ActiveSession): Direction | null {
  const { lastFix } = session.engine;
  return lastFix && getDirection(lastFix, getPoint(route, 0));
}

/** The athlete's coordinate while off the route, and null otherwise. */
export function getOffRouteCoordinate({ session }: ActiveSession): Coordinate | null {
  const { status, lastFix } = session.engine;
  const isOffRoute = status.type === 'off_course' || status.type === 'off_route_before_joining';
  return isOffRoute ? lastFix : null;
}
