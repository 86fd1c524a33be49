import { useTranslation } from 'react-i18next';

import { formatOptionalInput } from '@/src/plan/cueForm/formValues';
import { COMMON_DRINKS, type CommonDrink } from '@/src/plan/fuel/commonItems';
import { getIntake } from '@/src/plan/fuel/intake';

import { FieldRow } from '../FieldRow';
import { QuantityInput } from '../QuantityInput';
import type { CueForm } from '../useCueForm';
import { CommonItemPicker } from './CommonItemPicker';

export function DrinkFields({ form }: { form: CueForm }) {
  const { t } = useTranslation();
  const { control, content, fields, setField } = form;

  function fillCarbohydrate({ carbohydrateGPerMl }: CommonDrink) {
    const carbohydrateG = Math.round(carbohydrateGPerMl * getIntake(content).fluidMl);
    setField('drink.carbohydrate', formatOptionalInput(fields.carbohydrate, carbohydrateG));
  }

  return (
    <>
      <CommonItemPicker
        form={form}
        name="drink.item"
        items={COMMON_DRINKS}
        onSelect={fillCarbohydrate}
      />
      <FieldRow>
        <QuantityInput
          control={control}
          name="drink.volume"
          field={fields.volume}
          label={t('cueForm.volume')}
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
