import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { QuantityInput } from '@/components/form/QuantityInput';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEditPlan } from '@/hooks/usePlans';
import { useSettings } from '@/hooks/useSettings';
import { NUTRIENTS } from '@/src/plan/fuel/intake';
import { createTargetsFormModel } from '@/src/plan/fuel/targetsForm';
import type { Plan } from '@/src/plan/plan';
import { colors } from '@/src/theme';

const NUTRIENT_ROWS = [NUTRIENTS.slice(0, 2), NUTRIENTS.slice(2)];

export function TargetsSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { fields, schema, defaultValues } = createTargetsFormModel(plan.fuelTargets, units);
  const { control, handleSubmit } = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema),
  });
  const { isDirty } = useFormState({ control });
  const { mutate, isPending } = useEditPlan(plan.id);
  const saveTargets = handleSubmit((fuelTargets) =>
    mutate((latestPlan) => ({ ...latestPlan, fuelTargets }), { onSuccess: onClose }),
  );

  return (
    <Sheet title={t('fuel.targets.title')} hasUnsavedChanges={isDirty} onClose={onClose}>
      <ScrollContent>
        <Text color={colors.muted}>{t('fuel.targets.hint')}</Text>
        {NUTRIENT_ROWS.map((nutrients, rowIndex) => (
          <FieldRow key={rowIndex}>
            {nutrients.map((nutrient) => (
              <QuantityInput
                key={nutrient}
                control={control}
                name={nutrient}
                field={fields[nutrient]}
                label={t(`fuel.nutrient.${nutrient}`)}
                placeholder={t('cueForm.none')}
              />
            ))}
          </FieldRow>
        ))}
      </ScrollContent>
      <Footer>
        <Button
          label={t('common.save')}
          variant="filled"
          isBusy={isPending}
          onPress={saveTargets}
        />
      </Footer>
    </Sheet>
  );
}
