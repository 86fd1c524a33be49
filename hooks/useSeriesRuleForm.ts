import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { createSeriesFormSchema, getSeriesFormValues } from '@/src/plan/series/seriesForm';
import type { SeriesRule } from '@/src/plan/series/seriesLayout';

import { useFormatter } from './useSettings';

export type SeriesRuleControl = ReturnType<typeof useSeriesRuleForm>['control'];

export function useSeriesRuleForm(initialRule: SeriesRule | undefined, courseDistanceM: number) {
  const formatter = useFormatter();
  const [schema] = useState(() => createSeriesFormSchema(courseDistanceM, formatter));
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getSeriesFormValues(initialRule, courseDistanceM, formatter.units),
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control });
  const { data: draftRule, success: isValid } = schema.safeParse(useWatch({ control }));

  // Only the edited field is revalidated, but correcting `from` also resolves the error of `to`.
  useEffect(() => {
    if (isValid) clearErrors();
  }, [isValid, clearErrors]);

  return {
    control,
    handleSubmit,
    isDirty,
    /** Null while the form's values are invalid. */
    draftRule: draftRule ?? null,
  };
}
