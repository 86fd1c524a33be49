import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { createSeriesFormSchema, getSeriesFormValues } from '@/src/plan/series/seriesForm';
import type { SeriesRule } from '@/src/plan/series/seriesLayout';

import { useFormatter } from './useSettings';

export type SeriesRuleControl = ReturnType<typeof useSeriesRuleForm>['control'];

export function useSeriesRuleForm(initialRule: SeriesRule | undefined, courseDistanceM: number) {
  const formatter = useFormatter();
  const [schema] = useState(() => createSeriesFormSchema(courseDistanceM, formatter));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getSeriesFormValues(initialRule, courseDistanceM, formatter.units),
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control });
  const { data: draftRule } = schema.safeParse(useWatch({ control }));

  return {
    control,
    handleSubmit,
    isDirty,
    /** Null while the form's values are invalid. */
    draftRule: draftRule ?? null,
  };
}
