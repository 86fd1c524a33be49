import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { HAZARD_TYPES } from '@/src/plan/cueAction';

import type { CueForm } from '../useCueForm';

export function HazardFields({ form: { control, setField } }: { form: CueForm }) {
  const { t } = useTranslation();
  const selectedType = useWatch({ control, name: 'hazard.type' });
  return (
    <>
      <ChipGroup label={t('cueForm.hazardType')}>
        {HAZARD_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`delivery.hazard.${type}`)}
            isSelected={type === selectedType}
            onPress={() => setField('hazard.type', type)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="hazard.advice"
        label={t('cueForm.advice')}
        placeholder={t('delivery.defaultAdvice')}
      />
    </>
  );
}
