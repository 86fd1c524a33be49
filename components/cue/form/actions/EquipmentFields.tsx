import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EQUIPMENT_OPERATIONS } from '@/src/plan/cueAction';

import type { CueForm } from '../useCueForm';

export function EquipmentFields({ form: { control, setField } }: { form: CueForm }) {
  const { t } = useTranslation();
  const selectedOperation = useWatch({ control, name: 'equipment.operation' });
  return (
    <>
      <ChipGroup label={t('cueForm.action')}>
        {EQUIPMENT_OPERATIONS.map((operation) => (
          <Chip
            key={operation}
            label={t(`cueForm.operation.${operation}`)}
            isSelected={operation === selectedOperation}
            onPress={() => setField('equipment.operation', operation)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="equipment.item"
        label={t('cueForm.item')}
        placeholder={t('cueForm.itemPlaceholder.equipment')}
        autoCapitalize="none"
      />
    </>
  );
}
