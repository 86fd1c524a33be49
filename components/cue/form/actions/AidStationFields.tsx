import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { FormTextField } from '@/components/form/FormTextField';
import { QuantityInput } from '@/components/form/QuantityInput';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { AID_SERVICES } from '@/src/plan/cueAction';
import { capitalizeText } from '@/src/plan/delivery/phrasing';
import type { DraftPlacement } from '@/src/plan/delivery/preview';

import type { CueForm } from '../useCueForm';

import { CutoffFields } from './CutoffFields';

interface AidStationFieldsProps {
  form: CueForm;
  placement: DraftPlacement | null;
}

export function AidStationFields({ form, placement }: AidStationFieldsProps) {
  const { t } = useTranslation();
  const { control, fields, setField } = form;
  const services = useWatch({ control, name: 'aid_station.services' });
  const lineCount = useWatch({ control, name: 'aid_station.checklist' }).split('\n').length;

  function toggleService(toggled: (typeof AID_SERVICES)[number]) {
    const nextServices = AID_SERVICES.filter((service) =>
      service === toggled ? !services.includes(service) : services.includes(service),
    );
    setField('aid_station.services', nextServices);
  }

  return (
    <>
      <ChipGroup label={t('cueForm.services')} role="group">
        {AID_SERVICES.map((service) => (
          <Chip
            key={service}
            role="checkbox"
            label={capitalizeText(t(`delivery.service.${service}`))}
            isSelected={services.includes(service)}
            onPress={() => toggleService(service)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="aid_station.checklist"
        label={t('cueForm.checklist')}
        placeholder={t('cueForm.checklistPlaceholder')}
        multiline
        numberOfLines={lineCount + 1}
      />
      <FieldRow>
        <QuantityInput
          control={control}
          name="aid_station.plannedStop"
          field={fields.plannedStop}
          label={t('cueForm.plannedStop')}
          placeholder={t('cueForm.none')}
          keyboardType="numbers-and-punctuation"
        />
      </FieldRow>
      {placement && <CutoffFields form={form} placement={placement} />}
    </>
  );
}
