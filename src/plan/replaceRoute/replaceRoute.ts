import type { Route } from '@/src/route/route';

import { type Cue, sortCues } from '../cue';
import { replaceCues } from '../cueEdits';
import { type Plan, summarizeRoute } from '../plan';
import { fitSeries } from '../series/seriesEdits';

import type { CueTransfer } from './cueTransfer';

export function listKeptCues(transfers: readonly CueTransfer[]): Cue[] {
  return sortCues(transfers.filter(({ isKept }) => isKept).map(({ newCue }) => newCue));
}

/** Fits the range of `series` to the new distance. One that ran to the finish still does. */

export function replaceRoute(
  plan: Plan,
  { route, routeId }: { route: Route; routeId: string },
  transfers: readonly CueTransfer[],
): Plan {
  const series = plan.series.map((rule) => fitSeries(rule, plan.distanceM, route.distanceM));
  return replaceCues(
    { ...plan, ...summarizeRoute(route), routeId, series },
    listKeptCues(transfers),
  );
}
