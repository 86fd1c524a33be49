import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { MAX_CUTOFF_DAY_OFFSET } from '@/src/plan/cueAction';
import { colors, spacing } from '@/src/theme';

interface DayStepperProps {
  /** Calendar days after the start. */
  dayOffset: number;
  startTimeMs: number | null;
  onChange: (dayOffset: number) => void;
}

export function DayStepper({ dayOffset, startTimeMs, onChange }: DayStepperProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.stepper}>
      <IconButton
        label={t('cueForm.cutoff.previousDay')}
        icon="chevron-back"
        variant="round"
        isDisabled={dayOffset === 0}
        onPress={() => onChange(dayOffset - 1)}
      />
      <View accessible aria-live="polite" style={styles.day}>
        <Text variant="strong">{t('cueForm.cutoff.day', { day: dayOffset + 1 })}</Text>
        {startTimeMs !== null && (
          <Text variant="caption" color={colors.muted}>
            {format(addDays(startTimeMs, dayOffset), 'EEE d')}
          </Text>
        )}
      </View>
      <IconButton
        label={t('cueForm.cutoff.nextDay')}
        icon="chevron-forward"
        variant="round"
        isDisabled={dayOffset === MAX_CUTOFF_DAY_OFFSET}
        onPress={() => onChange(dayOffset + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The top padding skips the height of the time field's label.
  stepper: { gap: spacing.xs, paddingTop: spacing.lg },
  day: { minWidth: 56, alignItems: 'center' },
});
