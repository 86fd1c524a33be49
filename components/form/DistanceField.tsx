import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import type { TextFieldProps } from '@/components/ui/TextField';
import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { useFormatter } from '@/hooks/useSettings';
import { formatExactDistance } from '@/src/plan/units/formatInput';
import { parseDistance } from '@/src/plan/units/parse';

import { ParsedTextField } from './ParsedTextField';

interface DistanceFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function DistanceField<Values extends FieldValues, Output>(
  props: DistanceFieldProps<Values, Output>,
) {
  const { distanceSymbol } = useDisplayUnits();
  const formatter = useFormatter();
  return (
    <ParsedTextField
      inputMode="decimal"
      unit={distanceSymbol}
      selectTextOnFocus
      parse={(text) => parseDistance(text, formatter.units)}
      formatValue={(distanceM) => formatExactDistance(distanceM, formatter)}
      {...props}
    />
  );
}
