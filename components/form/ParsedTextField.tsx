import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';

import type { TextFieldProps } from '@/components/ui/TextField';
import type { TextParser } from '@/src/plan/units/parseResult';

import { FormTextField } from './FormTextField';

interface ParsedTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  parse: TextParser;
  formatValue: (value: number) => string;
}

/** A FormTextField that shows its parsed value. `hint` shows if that only repeats the text. */
export function ParsedTextField<Values extends FieldValues, Output>({
  parse,
  formatValue,
  hint,
  ...props
}: ParsedTextFieldProps<Values, Output>) {
  const text: string = useWatch({ control: props.control, name: props.name });
  const result = parse(text);
  const formattedValue = result.isValid ? formatValue(result.value) : null;
  const repeatsField = formattedValue === `${text} ${props.unit ?? ''}`.trim();
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      hint={formattedValue === null || repeatsField ? hint : formattedValue}
      {...props}
    />
  );
}
