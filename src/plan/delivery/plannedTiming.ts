import type { Route } from '@/src/route/route';

import { createSchedule } from '../pacing/schedule';
import type { Plan } from '../plan';

import type { DeliveryTiming } from './deliveryTemplate';

/** The clocks for an arrival at `distanceM` on schedule. Both are null without a goal time. */
export function getPlannedTiming(plan: Plan, route: Route, distanceM: number): DeliveryTiming {
  const plannedS = createSchedule(plan, route)?.getElapsedAt(distanceM) ?? null;
  return { raceTimeS: plannedS, cutoffClockS: plannedS };
}
