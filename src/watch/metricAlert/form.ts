import { z } from 'zod';

import { i18n } from '@/src/i18n';
import {
  areBoundsOrdered,
  BOUND_LIMITS,
  hasAnyBound,
  isWithinLimits,
  type Metric,
  type MetricRange,
  METRICS,
} from '@/src/plan/metricAlert';
import type { Activity, Plan } from '@/src/plan/plan';
import type { UnitSystem } from '@/src/plan/settings';
import { createOptionalParsedSchema, rejectText } from '@/src/plan/units/parseResult';

import { getMetricNotation, getBoundsLocaleKey, type MetricNotation } from './notation';

/** Each metric has its own pair of fields, so switching between metrics loses no text. */
const formValuesSchema = z.object({
  metric: z.enum(METRICS),
  bounds: z.record(z.enum(METRICS), z.object({ low: z.string(), high: z.string() })),
});

type MetricAlertFormValues = z.infer<typeof formValuesSchema>;

function createBoundsSchema(metric: Metric, { unit, parseBound, formatBound }: MetricNotation) {
  const boundSchema = createOptionalParsedSchema((text) => {
    const result = parseBound(text);
    if (!result.isValid || isWithinLimits(metric, result.value)) return result;
    const { min, max } = BOUND_LIMITS[metric];
    return rejectText(
      i18n.t('metricAlert.outOfRange', { min: formatBound(min), max: formatBound(max), unit }),
    );
  });

  return z
    .object({ low: boundSchema, high: boundSchema })
    .refine(hasAnyBound, { path: ['high'], error: i18n.t('metricAlert.missingBound') })
    .refine(areBoundsOrdered, {
      path: ['high'],
      error: i18n.t(`metricAlert.${getBoundsLocaleKey(metric)}.unordered`),
    });
}

/** Validates the fields of the selected metric only. */
export function createMetricAlertFormSchema(activity: Activity, units: UnitSystem) {
  return formValuesSchema.transform(({ metric, bounds }, context): MetricRange => {
    const notation = getMetricNotation(metric, activity, units);
    const result = createBoundsSchema(metric, notation).safeParse(bounds[metric]);
    if (result.success) return { metric, ...result.data };

    for (const { path, message } of result.error.issues) {
      context.addIssue({ code: 'custom', path: ['bounds', metric, ...path], message });
    }
    return z.NEVER;
  });
}

/** Starts from the plan's alert if its metric is one of `availableMetrics`, and blank otherwise. */
export function getInitialFormValues(
  { activity, metricAlert }: Plan,
  availableMetrics: readonly Metric[],
  units: UnitSystem,
): MetricAlertFormValues {
  function getFields(metric: Metric) {
    if (metric !== metricAlert?.metric) return { low: '', high: '' };
    const { formatBound } = getMetricNotation(metric, activity, units);
    const formatField = (bound: number | null) => (bound === null ? '' : formatBound(bound));
    return { low: formatField(metricAlert.low), high: formatField(metricAlert.high) };
  }

  return {
    metric:
      availableMetrics.find((metric) => metric === metricAlert?.metric) ?? availableMetrics[0],
    bounds: {
      heart_rate: getFields('heart_rate'),
      pace: getFields('pace'),
      speed: getFields('speed'),
      power: getFields('power'),
      cadence: getFields('cadence'),
    },
  };
}

/** Whether the selected metric's fields were edited. Selecting another metric is not an edit. */
export function hasFormChanged(
  { metric, bounds }: MetricAlertFormValues,
  initialValues: MetricAlertFormValues,
): boolean {
  const { low, high } = initialValues.bounds[metric];
  return bounds[metric].low !== low || bounds[metric].high !== high;
}
