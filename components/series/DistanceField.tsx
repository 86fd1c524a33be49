import { useTranslation } from 'react-i18next';

import { ParsedTextField } from '@/components/form/ParsedTextField';
import { layout } from '@/components/ui/layout';
import type { SeriesRuleControl } from '@/hooks/useSeriesRuleForm';
import { useFormatter } from '@/hooks/useSettings';
import { DISPLAY_UNITS } from '@/src/plan/units/conversion';
import { formatExactDistance } from '@/src/plan/units/formatInput';
import { parseDistance } from '@/src/plan/units/parse';

interface DistanceFieldProps {
  control: SeriesRuleControl;
  name: 'distance' | 'from' | 'to';
  label: string;
  placeholder?: string;
}

export function DistanceField(props: DistanceFieldProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ParsedTextField
      unit={t(`units.symbol.${DISPLAY_UNITS[formatter.units].distance}`)}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      parse={(text) => parseDistance(text, formatter.units)}
      formatValue={(distanceM) => formatExactDistance(distanceM, formatter)}
      style={layout.fill}
      {...props}
    />
  );
}
