import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { applyGoal } from '@/src/plan/pacing/goal';
import { createGoalFormSchema, getGoalFormValues } from '@/src/plan/pacing/goalForm';
import type { Plan } from '@/src/plan/plan';

import { useFormatter } from './useSettings';

export type GoalFormControl = ReturnType<typeof useGoalForm>['control'];

export function useGoalForm(plan: Plan) {
  const schema = createGoalFormSchema(plan, useFormatter());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getGoalFormValues(plan),
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control });
  const { data: goal } = schema.safeParse(useWatch({ control }));

  return {
    control,
    handleSubmit,
    isDirty,
    /** `plan` with the form's values applied, or null while they are invalid. */
    draftPlan: goal ? applyGoal(plan, goal) : null,
  };
}
