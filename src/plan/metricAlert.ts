import { z } from 'zod';

import type { Activity, Plan } from './plan';
import { METERS_PER_UNIT, SECONDS_PER_UNIT } from './units/conversion';

export const METRICS = ['heart_rate', 'pace', 'speed', 'power', 'cadence'] as const;
export type Metric = (typeof METRICS)[number];

export const METRICS_BY_ACTIVITY: Record<Activity, Metric[]> = {
  road_run: ['heart_rate', 'pace', 'cadence'],
  trail_run: ['heart_rate', 'pace', 'cadence'],
  hike: ['heart_rate', 'pace'],
  cycle: ['heart_rate', 'speed', 'power', 'cadence'],
};

const MPS_PER_KMH = METERS_PER_UNIT.km / SECONDS_PER_UNIT.h;

/** Inclusive limits of either bound: wide enough for any athlete, narrow enough to catch typos. */
export const BOUND_LIMITS: Record<Metric, { min: number; max: number }> = {
  heart_rate: { min: 40, max: 230 },
  pace: { min: 90, max: 2400 },
  speed: { min: 3 * MPS_PER_KMH, max: 100 * MPS_PER_KMH },
  power: { min: 20, max: 2000 },
  cadence: { min: 20, max: 250 },
};

export const BOUND_NAMES = ['low', 'high'] as const;

type MetricBounds = Record<(typeof BOUND_NAMES)[number], number | null>;

export function isWithinLimits(metric: Metric, bound: number): boolean {
  return bound >= BOUND_LIMITS[metric].min && bound <= BOUND_LIMITS[metric].max;
}

export function hasAnyBound({ low, high }: MetricBounds): boolean {
  return low !== null || high !== null;
}

export function areBoundsOrdered({ low, high }: MetricBounds): boolean {
  return low === null || high === null || low < high;
}

/**
 * Bounds are in beats/min, s/km, m/s, watts, or steps or revolutions per minute, by `metric`.
 * For pace, `low` is therefore the faster one.
 */
export const metricAlertSchema = z
  .object({
    id: z.string().min(1),
    metric: z.enum(METRICS),
    low: z.number().nullable(),
    high: z.number().nullable(),
  })
  .refine(hasAnyBound, 'low and high are both null')
  .refine(areBoundsOrdered, 'low is not less than high')
  .refine(
    ({ metric, low, high }) =>
      [low, high].every((bound) => bound === null || isWithinLimits(metric, bound)),
    'low or high is outside BOUND_LIMITS',
  );

export type MetricAlert = z.infer<typeof metricAlertSchema>;
export type MetricRange = Omit<MetricAlert, 'id'>;

/** An alert that does not fit the plan's activity stays stored, but has no effect. */
export function getActiveMetricAlert({ activity, metricAlert }: Plan): MetricAlert | null {
  return metricAlert && METRICS_BY_ACTIVITY[activity].includes(metricAlert.metric)
    ? metricAlert
    : null;
}

export function requiresSensor(metric: Metric, activity: Activity): boolean {
  return activity === 'cycle' && (metric === 'power' || metric === 'cadence');
}
