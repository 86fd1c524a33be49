import { getElevationChange } from '@/src/route/elevation';
import type { Route } from '@/src/route/route';

import type { UnitSystem } from '../settings';
import { getDistanceUnitM } from '../units/conversion';

import type { Schedule } from './schedule';

/** In kilometers or miles. */
const SPLIT_LENGTHS = [1, 2, 5, 10, 20, 50, 100, 200];
const MAX_SPLIT_COUNT = 12;
/** A remainder shorter than this fraction of a split joins the split before it. */
const MIN_SPLIT_FRACTION = 0.1;

export interface Split {
  readonly toM: number;
  readonly ascentM: number;
  /** Average while moving. */
  readonly speedMps: number;
  /** Planned time from the start to `toM`, including stops. */
  readonly elapsedS: number;
}

/** Splits of a round length. The last one ends at the finish. */
export function listSplits(schedule: Schedule, route: Route, units: UnitSystem): Split[] {
  const minLengthM = route.distanceM / MAX_SPLIT_COUNT;
  const lengthM =
    SPLIT_LENGTHS.map((length) => length * getDistanceUnitM(units)).find(
      (candidateM) => candidateM >= minLengthM,
    ) ?? minLengthM;
  const splitCount = Math.max(1, Math.ceil(route.distanceM / lengthM - MIN_SPLIT_FRACTION));

  return Array.from({ length: splitCount }, (_, index) => {
    const fromM = index * lengthM;
    const toM = index === splitCount - 1 ? route.distanceM : fromM + lengthM;
    return {
      toM,
      ascentM: getElevationChange(route, fromM, toM).ascentM,
      speedMps: (toM - fromM) / schedule.getMovingTimeBetween(fromM, toM),
      elapsedS: schedule.getElapsedAt(toM),
    };
  });
}
