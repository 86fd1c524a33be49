import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ParsedTextField } from '@/components/form/ParsedTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/useSettings';
import { DISPLAY_UNITS } from '@/src/plan/units/conversion';
import { parseDistance } from '@/src/plan/units/parse';

interface CourseDistanceFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function CourseDistanceField<Values extends FieldValues, Output>(
  props: CourseDistanceFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { units, formatDistance } = useFormatter();
  return (
    <ParsedTextField
      inputMode="decimal"
      unit={t(`units.symbol.${DISPLAY_UNITS[units].distance}`)}
      parse={(text) => parseDistance(text, units)}
      formatValue={(distanceM) => formatDistance(distanceM, 2)}
      {...props}
    />
  );
}
