import { type Coordinate, getBearingDegrees, getDistanceM } from '@/src/route/geo';
import { findNearestPosition } from '@/src/route/passes';
import { getPoint } from '@/src/route/route';

import type { ActiveSession } from '../session/session';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const SECTOR_DEGREES = 360 / COMPASS_POINTS.length;

/** A straight line from the athlete to a target. */
export interface Direction {
  readonly distanceM: number;
  readonly compassPoint: (typeof COMPASS_POINTS)[number];
}

function getDirection(from: Coordinate, to: Coordinate): Direction {
  const sectorIndex = Math.round(getBearingDegrees(from, to) / SECTOR_DEGREES);
  return {
    distanceM: getDistanceM(from, to),
    compassPoint: COMPASS_POINTS[sectorIndex % COMPASS_POINTS.length],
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
