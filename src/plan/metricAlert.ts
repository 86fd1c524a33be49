import { z } from 'zod';

export const METRICS = ['heart_rate', 'pace', 'speed', 'power', 'cadence'] as const;

/** Bounds are in beats/min, s/km, m/s, watts, or steps or revolutions per minute, by `metric`. */
export const metricAlertSchema = z.object({
  id: z.string().min(1),
  metric: z.enum(METRICS),
  low: z.number().positive().nullable(),
  high: z.number().positive().nullable(),
});

export type Metric = (typeof METRICS)[number];
export type MetricAlert = z.infer<typeof metricAlertSchema>;
