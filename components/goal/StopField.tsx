import { useTranslation } from 'react-i18next';

import { ParsedTextField } from '@/components/form/ParsedTextField';
import type { GoalFormControl } from '@/hooks/useGoalForm';
import { useFormatter } from '@/hooks/useSettings';
import { getCommonStopS, listAidStations } from '@/src/plan/pacing/goal';
import type { Plan } from '@/src/plan/plan';
import { formatExactDuration } from '@/src/plan/units/formatInput';
import { parseMinutes } from '@/src/plan/units/parseTime';

/** Sets one planned stop for all aid stations. Renders nothing if the plan has none. */
export function StopField({ control, plan }: { control: GoalFormControl; plan: Plan }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const count = listAidStations(plan).length;
  if (count === 0) return null;

  return (
    <ParsedTextField
      control={control}
      name="stop"
      label={t('goal.stop')}
      unit={t('units.symbol.min')}
      placeholder={getCommonStopS(plan) === null ? t('goal.stopVaries') : '0'}
      hint={t('goal.stopHint')}
      keyboardType="numbers-and-punctuation"

      parse={parseMinutes}
      formatValue={(stopS) =>
        t('goal.stopReading', { count, stop: formatExactDuration(stopS, formatter) })
      }
    />
  );
}
