import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_PLAN_NAME_LENGTH, planNameSchema } from '@/src/plan/plan';

/** Shows an error while `value` fails `planNameSchema`. */
export function PlanNameField(props: Omit<TextFieldProps, 'label' | 'error'>) {
  const { t } = useTranslation();
  const isValid = planNameSchema.safeParse(props.value).success;
  return (
    <TextField
      label={t('planEditor.name')}
      error={isValid ? undefined : t('planEditor.nameError', { max: MAX_PLAN_NAME_LENGTH })}

      {...props}
    />
  );
}
