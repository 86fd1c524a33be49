import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Metric } from '@/src/plan/metricAlert';
import type { Plan } from '@/src/plan/plan';
import {
  createMetricAlertFormSchema,
  getInitialFormValues,
  hasFormChanged,
} from '@/src/watch/metricAlert/form';
import { getMetricNotation } from '@/src/watch/metricAlert/notation';

import { useSettings } from './useSettings';

export type MetricAlertForm = ReturnType<typeof useMetricAlertForm>;

export function useMetricAlertForm(plan: Plan, availableMetrics: readonly Metric[]) {
  const { units } = useSettings();
  const schema = createMetricAlertFormSchema(plan.activity, units);
  const initialValues = getInitialFormValues(plan, availableMetrics, units);
  const { control, handleSubmit, setValue, getFieldState, trigger } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
    // "2" is out of range on the way to "250", so a field is first validated when it is left.
    mode: 'onTouched',
  });
  const [metric, bounds] = useWatch({ control, name: ['metric', 'bounds'] });

  // Errors about the pair of bounds show at the high field, so editing the low one can resolve them.
  const lowText = bounds[metric].low;
  useEffect(() => {
    const highFieldName = `bounds.${metric}.high` as const;
    if (getFieldState(highFieldName).invalid) void trigger(highFieldName);
  }, [lowText, metric, getFieldState, trigger]);

  return {
    control,
    handleSubmit,
    metric,
    notation: getMetricNotation(metric, plan.activity, units),
    /** Null while the selected metric's fields are invalid. */
    range: schema.safeParse({ metric, bounds }).data ?? null,
    hasChanged: hasFormChanged({ metric, bounds }, initialValues),
    selectMetric: (nextMetric: Metric) => setValue('metric', nextMetric),
  };
}
