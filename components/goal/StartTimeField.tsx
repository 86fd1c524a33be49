import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { GoalFormControl } from '@/hooks/useGoalForm';
import { useServices } from '@/hooks/useRuntime';
import { formatStartLocalTime, suggestStartLocalTime } from '@/src/plan/pacing/startTime';
import type { Plan } from '@/src/plan/plan';

export function StartTimeField({ control, plan }: { control: GoalFormControl; plan: Plan }) {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useServices();
  const { value, onChange } = useController({ control, name: 'startLocalTime' }).field;
  const startDate = value === null ? null : parseISO(value);
  const getInitialValue = () => plan.startLocalTime ?? suggestStartLocalTime(clock.getNowMs());
  const setStartDate = (date: Date) => onChange(formatStartLocalTime(date));

  return (
    <>
      <SwitchRow
        label={t('goal.start')}
        description={t('goal.startDescription')}
        value={startDate !== null}
        onValueChange={(isOn) => onChange(isOn ? getInitialValue() : null)}
      />
      {startDate && (
        <Row style={styles.pickers}>
          <DateTimePicker
            label={t('goal.startDate')}
            mode="date"
            value={startDate}
            onChange={setStartDate}
          />
          <DateTimePicker
            label={t('goal.startTime')}
            mode="time"
            value={startDate}
            onChange={setStartDate}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { flexWrap: 'wrap' },
});
