import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { QuantityInput } from '@/components/form/QuantityInput';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import type { DraftPlacement } from '@/src/plan/delivery/preview';

import type { CueForm } from '../useCueForm';

import { ClockCutoffFields } from './ClockCutoffFields';

const CUTOFF_TYPES = ['none', 'elapsed', 'clock'] as const;

export function CutoffFields({ form, placement }: { form: CueForm; placement: DraftPlacement }) {
  const { t } = useTranslation();
  const { control, fields, setField } = form;
  const selectedType = useWatch({ control, name: 'aid_station.cutoff.type' });

  return (
    <>
      <ChipGroup label={t('cueForm.cutoff.label')}>
        {CUTOFF_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`cueForm.cutoff.type.${type}`)}
            isSelected={type === selectedType}
            onPress={() => setField('aid_station.cutoff.type', type)}
          />
        ))}
      </ChipGroup>
      {selectedType === 'elapsed' && (
        <FieldRow>
          <QuantityInput
            control={control}
            name="aid_station.cutoff.elapsed"
            field={fields.cutoffElapsed}
            label={t('cueForm.cutoff.elapsed')}
            placeholder={t('cueForm.cutoff.elapsedPlaceholder')}
            keyboardType="numbers-and-punctuation"
          />
        </FieldRow>
      )}
      {selectedType === 'clock' && <ClockCutoffFields form={form} placement={placement} />}
      {selectedType === 'clock' && placement.plan.startLocalTime === null && (
        <Notice tone="warning" message={t('cueForm.cutoff.needsStartTime')} />
      )}
    </>
  );
}
