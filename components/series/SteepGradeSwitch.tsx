import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import type { SeriesRuleControl } from '@/hooks/useSeriesRuleForm';
import type { Activity } from '@/src/plan/plan';
import { type SeriesLayout, STEEP_GRADES } from '@/src/plan/series/seriesLayout';
import { formatNumber } from '@/src/plan/units/format';

interface SteepGradeSwitchProps {
  control: SeriesRuleControl;
  activity: Activity;
  seriesLayout: SeriesLayout | null;
}

export function SteepGradeSwitch({ control, activity, seriesLayout }: SteepGradeSwitchProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'avoidsSteepGrades' }).field;
  const { shiftedCount = 0, steepCount = 0 } = seriesLayout ?? {};
  const sentences = [
    t('series.avoidSteepDescription', { grade: formatNumber(STEEP_GRADES[activity] * 100) }),
    shiftedCount > 0 && t('series.shifted', { count: shiftedCount }),
    steepCount > 0 && t(value ? 'series.stillSteep' : 'series.steep', { count: steepCount }),
  ];

  return (
    <SwitchRow
      label={t('series.avoidSteep')}
      description={sentences.filter(Boolean).join(' ')}
      value={value}
      onValueChange={onChange}
    />
  );
}
