import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { HourlyBar } from '@/src/plan/fuel/hourlyBars';
import { formatIntake, type Nutrient } from '@/src/plan/fuel/intake';
import { formatHoursMinutes } from '@/src/plan/units/format';
import { applyOpacity, colors, spacing } from '@/src/theme';

import { nutrientStyles } from './nutrientStyles';

const PLOT_HEIGHT = 112;
const LINE_WIDTH = 2;

interface HourlyBarColumnProps {
  bar: HourlyBar;
  index: number;
  nutrient: Nutrient;
}

export function HourlyBarColumn({ bar, index, nutrient }: HourlyBarColumnProps) {
  const { t } = useTranslation();
  const { endS, value, isBelowTarget, valueFraction, targetFraction } = bar;
  const { color } = nutrientStyles[nutrient];
  const quantity = formatIntake(nutrient, value, useFormatter());
  const [numeral] = quantity.split(/\s/);
  const labelKey = isBelowTarget ? 'fuel.hourly.barBelowTarget' : 'fuel.hourly.bar';
  const backgroundColor = isBelowTarget ? applyOpacity(color, 0.14) : color;

  return (
    <View
      accessible
      role="img"
      aria-label={t(labelKey, { hour: index + 1, quantity })}
      style={styles.column}
    >
      <Text variant="micro" color={isBelowTarget ? colors.muted : colors.text} isCentered>
        {numeral}
      </Text>
      <View style={styles.plot}>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { height: valueFraction * PLOT_HEIGHT, backgroundColor, borderColor: color },
            ]}
          />
        </View>
        {targetFraction !== null && (
          <View
            style={[styles.target, { bottom: targetFraction * PLOT_HEIGHT - LINE_WIDTH / 2 }]}
          />
        )}
      </View>
      <Text variant="micro" color={colors.muted} isCentered style={styles.time}>
        {formatHoursMinutes(endS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, minWidth: 44, gap: 6 },
  plot: { height: PLOT_HEIGHT, alignItems: 'center', paddingHorizontal: spacing.xs },
  track: {
    flex: 1,
    width: '100%',
    maxWidth: 56,
    justifyContent: 'flex-end',
    backgroundColor: colors.raised,
    borderRadius: 6,
  },
  bar: { borderRadius: 6, borderWidth: 1.5 },
  target: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LINE_WIDTH,
    backgroundColor: colors.text,
  },
  time: { fontWeight: '400' },
});
