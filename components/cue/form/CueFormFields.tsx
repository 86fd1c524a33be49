import { DeliveryPreview } from '@/components/cue/preview/DeliveryPreview';
import type { DraftPlacement } from '@/src/plan/delivery/preview';

import { ApplyToKindSwitch } from './ApplyToKindSwitch';
import { BasicFields } from './BasicFields';
import { DeliveryDisclosure } from './DeliveryDisclosure';
import { DeliveryFields } from './DeliveryFields';
import { PresetPicker } from './PresetPicker';
import { SavePresetButton } from './SavePresetButton';
import type { CueForm } from './useCueForm';

/** The whole cue form, as children of a ScrollContent. */
export function CueFormFields({ form, ...placement }: DraftPlacement & { form: CueForm }) {
  return (
    <>
      <BasicFields form={form} />
      <PresetPicker form={form} />
      <DeliveryDisclosure form={form}>
        <DeliveryFields form={form} placement={placement} />
        <ApplyToKindSwitch form={form} placement={placement} />
        <SavePresetButton form={form} />
      </DeliveryDisclosure>
      <DeliveryPreview content={form.content} placement={placement} />
    </>
  );
}
