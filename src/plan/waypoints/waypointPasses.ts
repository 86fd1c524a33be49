import type { Coordinate } from '@/src/route/geo';
import {
  estimateNearestPosition,
  findPasses,
  findPassesWithin,
  type Pass,
} from '@/src/route/passes';
import type { Route } from '@/src/route/route';

import type { CueContent } from '../cue';

/** The cost of an exact search grows with its radius, up to a scan of the whole route. */
const MAX_EXACT_OFFSET_M = 2000;
/** A return within this distance is the way out of a spur. It is less than a lap of a track. */
const MAX_SPUR_LENGTH_M = 300;

const START_PATTERN = /\b(start|d[eé]part|partenza|salida)\b/i;
const FINISH_PATTERN = /\b(finish|arriv[eé]e|arrivo|ziel|meta)\b/i;

/** Every pass by `waypoint`. A remote waypoint gets one approximate pass. */
export function findWaypointPasses(route: Route, waypoint: Coordinate): Pass[] {
  const estimate = estimateNearestPosition(route, waypoint);
  const isRemote =
    estimate.offsetM > MAX_EXACT_OFFSET_M &&
    findPassesWithin(route, waypoint, MAX_EXACT_OFFSET_M).length === 0;
  return isRemote ? [estimate] : findPasses(route, waypoint);
}

/** True for the way out of a spur, for "Start" on a later pass and for "Finish" on an earlier one. */
export function isIncidentalPass(
  { kind, title }: CueContent,
  distancesM: readonly number[],
  passIndex: number,
): boolean {
  const isStart = START_PATTERN.test(title);
  const isFinish = FINISH_PATTERN.test(title);
  if (kind === 'note' && isStart !== isFinish)
    return passIndex !== (isStart ? 0 : distancesM.length - 1);
  return passIndex > 0 && distancesM[passIndex] - distancesM[passIndex - 1] <= MAX_SPUR_LENGTH_M;
}
