import type { DraftPlacement } from '@/src/plan/delivery/preview';

import { AidStationFields } from './actions/AidStationFields';
import { DrinkFields } from './actions/DrinkFields';
import { EquipmentFields } from './actions/EquipmentFields';
import { HazardFields } from './actions/HazardFields';
import { NutritionFields } from './actions/NutritionFields';
import { AlertFields } from './AlertFields';
import { FactPicker } from './FactPicker';
import type { CueForm } from './useCueForm';

interface DeliveryFieldsProps {
  form: CueForm;
  /** Null for a preset, which has no position. */
  placement: DraftPlacement | null;
}

export function DeliveryFields({ form, placement }: DeliveryFieldsProps) {
  const { kind } = form.content;
  return (
    <>
      {kind === 'nutrition' && <NutritionFields form={form} />}
      {kind === 'drink' && <DrinkFields form={form} />}
      {kind === 'aid_station' && <AidStationFields form={form} placement={placement} />}
      {kind === 'equipment' && <EquipmentFields form={form} />}
      {kind === 'hazard' && <HazardFields form={form} />}
      <FactPicker form={form} placement={placement} />
      <AlertFields form={form} />
    </>
  );
}
