import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { TextParser } from '@/src/plan/units/parseResult';

interface ParsedTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  parse: TextParser;
  formatValue: (value: number) => string;
}

/** A FormTextField that shows how its text was read. `hint` shows while the text does not parse. */
export function ParsedTextField<Values extends FieldValues, Output>({
  parse,
  formatValue,
  hint,
  ...props
}: ParsedTextFieldProps<Values, Output>) {
  const result = parse(useWatch({ control: props.control, name: props.name }));
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      hint={result.isValid ? formatValue(result.value) : hint}
      {...props}
    />
  );
}
