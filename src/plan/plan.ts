import { z } from 'zod';

import { getElevationAt, getElevationChange } from '@/src/route/elevation';
import type { Route } from '@/src/route/route';

import { cueContentSchema, cueSchema } from './cue';
import { metricAlertSchema } from './metricAlert';
import { SECONDS_PER_DAY } from './units/conversion';

export const MAX_PLAN_NAME_LENGTH = 60;
export const MAX_CUE_COUNT = 100;
export const MAX_GOAL_TIME_S = 30 * SECONDS_PER_DAY;
const THUMBNAIL_SAMPLE_COUNT = 80;

export const ACTIVITIES = ['road_run', 'trail_run', 'hike', 'cycle'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const planNameSchema = z.string().trim().min(1).max(MAX_PLAN_NAME_LENGTH);

/** The rule that generated the cues whose `seriesId` is this `id`. */
const seriesSchema = z.object({
  id: z.string().min(1),
  interval: z.discriminatedUnion('type', [
    z.object({ type: z.literal('distance'), distanceM: z.number().min(1) }),
    z.object({ type: z.literal('time'), durationS: z.number().min(1) }),
  ]),
  fromM: z.number().min(0),
  toM: z.number().min(0),
  avoidsSteepGrades: z.boolean(),
  template: cueContentSchema,
});

/** The athlete's own hourly intake targets; null where none is set. */
const fuelTargetsSchema = z.object({
  carbohydrateG: z.number().positive().max(300).nullable(),
  fluidMl: z.number().positive().max(5000).nullable(),
  sodiumMg: z.number().positive().max(5000).nullable(),
  caffeineMg: z.number().positive().max(1000).nullable(),
});

export const planSchema = z.object({
  id: z.string().min(1),
  /** Incremented by every saved edit. */
  revision: z.int().min(1),
  name: planNameSchema,
  activity: z.enum(ACTIVITIES),
  isSample: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Identifies the plan's immutable GPX and points files. Replacing the route changes it. */
  routeId: z.string().min(1),
  distanceM: z.number().positive(),
  ascentM: z.number().min(0),
  descentM: z.number().min(0),
  /** Evenly spaced elevations, null in gaps, so that lists draw a profile without the route. */
  thumbnailElevationsM: z.array(z.number().nullable()).min(2),
  /** Finish time including planned stops. */
  goalTimeS: z.number().positive().max(MAX_GOAL_TIME_S).nullable(),
  /** Wall-clock `YYYY-MM-DDTHH:mm` with no time zone, so it still holds after travel to the race. */
  startLocalTime: z.iso.datetime({ local: true, precision: -1 }).nullable(),
  fuelTargets: fuelTargetsSchema,
  metricAlert: metricAlertSchema.nullable(),
  /** Sorted by `distanceFromStartM`. */
  cues: z.array(cueSchema).max(MAX_CUE_COUNT),
  series: z.array(seriesSchema).max(MAX_CUE_COUNT),
});

export type Plan = z.infer<typeof planSchema>;
export type Series = z.infer<typeof seriesSchema>;
export type FuelTargets = z.infer<typeof fuelTargetsSchema>;
type RouteSummary = Pick<Plan, 'distanceM' | 'ascentM' | 'descentM' | 'thumbnailElevationsM'>;

export type RouteThumbnail = Pick<Plan, 'distanceM' | 'thumbnailElevationsM'>;

export function summarizeRoute(route: Route): RouteSummary {
  const sampleSpacingM = route.distanceM / (THUMBNAIL_SAMPLE_COUNT - 1);
  const thumbnailElevationsM = Array.from({ length: THUMBNAIL_SAMPLE_COUNT }, (_, index) => {
    const elevationM = getElevationAt(route, index * sampleSpacingM);
    return elevationM === null ? null : Math.round(elevationM);
  });
  return { distanceM: route.distanceM, ...getElevationChange(route), thumbnailElevationsM };
}

/** The thumbnail as a route for drawing a profile. Its coordinates are all zero. */
export function getThumbnailRoute({ distanceM, thumbnailElevationsM }: RouteThumbnail): Route {
  const eleM = Float64Array.from(thumbnailElevationsM, (elevationM) => elevationM ?? NaN);
  const cumDistM = eleM.map((_, index) => (index / (eleM.length - 1)) * distanceM);
  const zeros = new Float64Array(eleM.length);
  return { lat: zeros, lon: zeros, eleM, cumDistM, distanceM };
}

export function createPlan(
  fields: Pick<Plan, 'id' | 'routeId' | 'name' | 'activity' | 'createdAt'>,
  route: Route,
): Plan {
  return {
    ...fields,
    ...summarizeRoute(route),
    revision: 1,
    isSample: false,
    updatedAt: fields.createdAt,
    goalTimeS: null,
    startLocalTime: null,
    fuelTargets: { carbohydrateG: null, fluidMl: null, sodiumMg: null, caffeineMg: null },
    metricAlert: null,
    cues: [],
    series: [],
  };
}
