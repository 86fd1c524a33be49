import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { QuantityInput } from '@/components/form/QuantityInput';
import { formatOptionalInput } from '@/src/plan/cueForm/formValues';
import {
  COMMON_DRINKS,
  estimateDrinkCarbohydrateG,
  getItemName,
} from '@/src/plan/fuel/commonItems';

import type { CueForm } from '../useCueForm';

import { CommonItemPicker } from './CommonItemPicker';

export function DrinkFields({ form }: { form: CueForm }) {
  const { t } = useTranslation();
  const { control, content, fields, setField } = form;
  if (content.kind !== 'drink') return null;
  const { item, volumeMl, carbohydrateG } = content.action;

  function fillCarbohydrate(nextItem: string, nextVolumeMl: number) {
    const estimateG = estimateDrinkCarbohydrateG(nextItem, nextVolumeMl);
    setField('drink.carbohydrate', formatOptionalInput(fields.carbohydrate, estimateG));
  }

  /** An estimate follows the volume, but a value that the athlete typed does not. */
  function rescaleCarbohydrate(volumeText: string) {
    const result = fields.volume.parse(volumeText);
    const isEstimate = carbohydrateG === estimateDrinkCarbohydrateG(item, volumeMl);
    if (result.isValid && isEstimate) fillCarbohydrate(item, result.value);
  }

  return (
    <>
      <CommonItemPicker
        form={form}
        name="drink.item"
        items={COMMON_DRINKS}
        onSelect={({ id }) => fillCarbohydrate(getItemName(id), volumeMl)}
      />
      <FieldRow>
        <QuantityInput
          control={control}
          name="drink.volume"
          field={fields.volume}
          label={t('cueForm.volume')}
          onChange={({ nativeEvent }) => rescaleCarbohydrate(nativeEvent.text)}
        />
        <QuantityInput
          control={control}
          name="drink.carbohydrate"
          field={fields.carbohydrate}
          label={t('cueForm.carbohydrate')}
          placeholder={t('cueForm.none')}
        />
      </FieldRow>
    </>
  );
}
