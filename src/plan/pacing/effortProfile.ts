import { getGradeAt } from '@/src/route/elevation';
import { memoizeByRoute, type Route } from '@/src/route/route';

import type { Activity } from '../plan';

import { getPaceFactor } from './gradeModel';

const SEGMENT_LENGTH_M = 100;

/** Effort is the distance on level ground that takes the same time. Both arrays are ascending. */
interface EffortProfile {
  readonly cumDistM: Float64Array;
  readonly cumEffortM: Float64Array;
  readonly totalEffortM: number;
}

function createEffortProfile(route: Route, activity: Activity): EffortProfile {
  const segmentCount = Math.ceil(route.distanceM / SEGMENT_LENGTH_M);
  const lengthM = route.distanceM / segmentCount;
  const cumDistM = new Float64Array(segmentCount + 1);
  const cumEffortM = new Float64Array(segmentCount + 1);
  for (let index = 1; index <= segmentCount; index++) {
    cumDistM[index] = (index / segmentCount) * route.distanceM;
    // An elevation gap counts as level ground.
    const grade = getGradeAt(route, cumDistM[index] - lengthM / 2) ?? 0;
    cumEffortM[index] = cumEffortM[index - 1] + lengthM * getPaceFactor(activity, grade);
  }
  return { cumDistM, cumEffortM, totalEffortM: cumEffortM[segmentCount] };
}

const getProfileCache = memoizeByRoute(() => new Map<Activity, EffortProfile>());

export function getEffortProfile(route: Route, activity: Activity): EffortProfile {
  const cache = getProfileCache(route);
  const profile = cache.get(activity) ?? createEffortProfile(route, activity);
  cache.set(activity, profile);
  return profile;
}
