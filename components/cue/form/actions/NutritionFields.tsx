import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { QuantityInput } from '@/components/form/QuantityInput';
import { formatOptionalInput } from '@/src/plan/cueForm/formValues';
import { COMMON_FOODS, type CommonFood } from '@/src/plan/fuel/commonItems';

import type { CueForm } from '../useCueForm';

import { CommonItemPicker } from './CommonItemPicker';

const QUANTITY_ROWS = [
  ['amount', 'carbohydrate'],
  ['caffeine', 'sodium'],
] as const;

export function NutritionFields({ form }: { form: CueForm }) {
  const { t } = useTranslation();
  const { control, fields, setField } = form;

  function fillNutrients({ carbohydrateG, sodiumMg }: CommonFood) {
    setField('nutrition.carbohydrate', formatOptionalInput(fields.carbohydrate, carbohydrateG));
    setField('nutrition.sodium', formatOptionalInput(fields.sodium, sodiumMg));
  }

  return (
    <>
      <CommonItemPicker
        form={form}
        name="nutrition.item"
        items={COMMON_FOODS}
        onSelect={fillNutrients}
      />
      {QUANTITY_ROWS.map((names, rowIndex) => (
        <FieldRow key={rowIndex}>
          {names.map((name) => (
            <QuantityInput
              key={name}
              control={control}
              name={`nutrition.${name}`}
              field={fields[name]}
              label={t(`cueForm.nutrition.${name}`)}
              placeholder={name === 'amount' ? undefined : t('cueForm.none')}
            />
          ))}
        </FieldRow>
      ))}
    </>
  );
}
