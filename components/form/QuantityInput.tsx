import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { layout } from '@/components/ui/layout';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { QuantityField } from '@/src/plan/cueForm/quantityFields';

import { ParsedTextField } from './ParsedTextField';

interface QuantityInputProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  field: QuantityField;
}

/** The input for a QuantityField. It fills its share of a FieldRow. */
export function QuantityInput<Values extends FieldValues, Output>({
  field,
  ...props
}: QuantityInputProps<Values, Output>) {
  return (
    <ParsedTextField
      keyboardType="decimal-pad"
      unit={field.unit}
      parse={field.parse}
      formatValue={field.formatValue}
      style={layout.fill}
      {...props}
    />
  );
}
