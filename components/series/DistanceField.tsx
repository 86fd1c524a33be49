import { ParsedTextField } from '@/components/form/ParsedTextField';
import { layout } from '@/components/ui/layout';
import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import type { SeriesRuleControl } from '@/hooks/useSeriesRuleForm';
import { useFormatter } from '@/hooks/useSettings';
import { formatExactDistance } from '@/src/plan/units/formatInput';
import { parseDistance } from '@/src/plan/units/parse';

interface DistanceFieldProps {
  control: SeriesRuleControl;
  name: 'distance' | 'from' | 'to';
  label: string;
  placeholder?: string;
}

export function DistanceField(props: DistanceFieldProps) {
  const { distanceSymbol } = useDisplayUnits();
  const formatter = useFormatter();
  return (
    <ParsedTextField
      unit={distanceSymbol}
      inputMode="decimal"

      selectTextOnFocus
      parse={(text) => parseDistance(text, formatter.units)}
      formatValue={(distanceM) => formatExactDistance(distanceM, formatter)}
      style={layout.fill}
      {...props}
    />
  );
}
