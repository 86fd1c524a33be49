import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { capitalizeText } from '@/src/plan/delivery/phrasing';
import { type CommonDrink, type CommonFood, getItemName } from '@/src/plan/fuel/commonItems';

import type { CueForm } from '../useCueForm';

interface CommonItemPickerProps<Item> {
  form: CueForm;
  name: 'nutrition.item' | 'drink.item';
  items: readonly Item[];
  onSelect: (item: Item) => void;
}

/** A free-text item, with chips that fill in a common one. */
export function CommonItemPicker<Item extends CommonFood | CommonDrink>({
  form: { control, setField },
  name,
  items,
  onSelect,
}: CommonItemPickerProps<Item>) {
  const { t } = useTranslation();
  const itemName = useWatch({ control, name }).trim().toLowerCase();

  function selectItem(item: Item) {
    if (getItemName(item.id) === itemName) return;
    setField(name, getItemName(item.id));
    onSelect(item);
  }

  return (
    <>
      <ChipGroup label={t('cueForm.action')}>
        {items.map((item) => (
          <Chip
            key={item.id}
            label={capitalizeText(getItemName(item.id))}
            isSelected={getItemName(item.id) === itemName}
            onPress={() => selectItem(item)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name={name}
        label={t('cueForm.item')}
        placeholder={t('cueForm.itemPlaceholder.custom')}
        autoCapitalize="none"
      />
    </>
  );
}
