import type { z } from 'zod';

import { moveCue, sortCues } from '@/src/plan/cue';
import { replaceCues } from '@/src/plan/cueEdits';
import { type Plan, planSchema } from '@/src/plan/plan';
import { fitSeries } from '@/src/plan/series/seriesEdits';
import { getDistanceM } from '@/src/route/geo';
import { getPositionAt, type Route } from '@/src/route/route';
import { type DecodedRecord, decodeRecord, encodeRecord } from '@/src/storage/record';

/** Allows for a tool that rounded the track's coordinates. */
const MAX_CUE_OFFSET_M = 5;

/** A plan without the fields that identify it on one device or derive from its route. */
const portablePlanSchema = planSchema.omit({
  id: true,
  revision: true,
  createdAt: true,
  updatedAt: true,
  routeId: true,
  distanceM: true,
  ascentM: true,
  descentM: true,
  thumbnailElevationsM: true,
});

export type PortablePlan = z.infer<typeof portablePlanSchema>;

export type PlanExtension =
  | DecodedRecord<PortablePlan>
  | { readonly status: 'absent' }
  | { readonly status: 'route_changed' };

export function encodePlanExtension(plan: Plan): string {
  return encodeRecord(portablePlanSchema.parse(plan));
}

/** Validates `text`, and that its cues lie on `route`: another tool may have edited the track. */
export function decodePlanExtension(text: string, route: Route): PlanExtension {
  if (text === '') return { status: 'absent' };
  const record = decodeRecord(portablePlanSchema, text);
  if (record.status !== 'readable') return record;

  const cues = sortCues(record.value.cues);
  const areCuesOnRoute = cues.every(
    (cue) => getDistanceM(cue, getPositionAt(route, cue.distanceFromStartM)) <= MAX_CUE_OFFSET_M,
  );
  if (!areCuesOnRoute) return { status: 'route_changed' };
  return { status: 'readable', value: { ...record.value, cues } };
}

/** Fills the empty `plan` from `portablePlan`. Ids are new, since a file can be imported twice. */
export function restorePlan(
  plan: Plan,
  portablePlan: PortablePlan,
  route: Route,
  createId: () => string,
): Plan {
  const series = portablePlan.series.map((rule) => ({
    ...fitSeries(rule, route.distanceM, route.distanceM),
    id: createId(),
  }));
  const newSeriesIds = new Map<string | null, string>(
    portablePlan.series.map(({ id }, index) => [id, series[index].id]),
  );
  const cues = portablePlan.cues.map((cue) => ({
    ...moveCue(cue, route, cue.distanceFromStartM),
    id: createId(),
    seriesId: newSeriesIds.get(cue.seriesId) ?? null,
  }));
  const metricAlert = portablePlan.metricAlert && { ...portablePlan.metricAlert, id: createId() };
  return replaceCues({ ...plan, ...portablePlan, series, metricAlert }, cues);
}
