import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { GoalFormControl } from '@/hooks/useGoalForm';
import { useFormatter } from '@/hooks/useSettings';
import type { GoalFormValues } from '@/src/plan/pacing/goalForm';
import { getPaceNotation } from '@/src/plan/pacing/pace';
import type { Schedule } from '@/src/plan/pacing/schedule';
import type { Plan } from '@/src/plan/plan';
import { formatHoursMinutesSeconds } from '@/src/plan/units/format';
import { formatExactDuration } from '@/src/plan/units/formatInput';
import { colors, typography } from '@/src/theme';

interface GoalFieldsProps {
  control: GoalFormControl;
  plan: Plan;
  /** Of the form's current values. */
  schedule: Schedule | null;
}

/** Two views of one goal: the field that was typed in holds the text, and the other is derived. */
export function GoalFields({ control, plan, schedule }: GoalFieldsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field: basisField } = useController({ control, name: 'basis' });
  const { field: goalField, fieldState } = useController({ control, name: 'goal' });
  const notation = getPaceNotation(plan.activity, formatter.units);
  const error = schedule ? undefined : fieldState.error?.message;

  const derivedTexts = {
    time: schedule ? formatHoursMinutesSeconds(schedule.finishTimeS) : '',
    pace: schedule ? notation.formatValue(plan.distanceM / schedule.movingTimeS) : '',
  };
  const reading =
    schedule &&
    t(schedule.stoppedTimeS > 0 ? 'goal.readingWithStops' : 'goal.reading', {
      time: formatExactDuration(schedule.finishTimeS, formatter),
      pace: `${derivedTexts.pace} ${notation.unit}`,
      stops: formatExactDuration(schedule.stoppedTimeS, formatter),
    });

  const getFieldProps = (basis: GoalFormValues['basis']): Partial<TextFieldProps> => ({
    value: basis === basisField.value ? goalField.value : derivedTexts[basis],
    onChangeText(text) {
      basisField.onChange(basis);
      goalField.onChange(text);
    },
    onBlur: goalField.onBlur,
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
    returnKeyType: 'done',
    style: layout.fill,
  });

  return (
    <>
      <Row style={styles.fields}>
        <TextField
          label={t('goal.finishTime')}
          placeholder={t('goal.finishTimePlaceholder')}
          {...getFieldProps('time')}
        />
        <TextField
          label={t(`goal.average.${notation.type}`)}
          placeholder={t(`goal.averagePlaceholder.${notation.type}`)}
          unit={notation.unit}
          {...getFieldProps('pace')}
        />
      </Row>
      <View style={styles.message}>
        {error ? (
          <Text variant="caption" color={colors.danger} role="alert">
            {error}
          </Text>
        ) : (
          <Text variant="caption" color={reading ? colors.accent : colors.muted}>
            {reading ?? t('goal.intro')}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  // Two lines are reserved, so that a change of message does not move the controls below it.
  message: { minHeight: 2 * typography.caption.lineHeight },
});
