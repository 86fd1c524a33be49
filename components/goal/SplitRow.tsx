import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import { getPaceNotation } from '@/src/plan/pacing/pace';
import type { Split } from '@/src/plan/pacing/splits';
import { formatPlannedTimeOfDay } from '@/src/plan/pacing/startTime';
import type { Plan } from '@/src/plan/plan';
import { formatHoursMinutesSeconds } from '@/src/plan/units/format';
import { colors, radii, spacing } from '@/src/theme';

interface SplitRowProps {
  plan: Plan;
  split: Split;
  /** The speed that fills the bar. */
  maxSpeedMps: number;
}

export function SplitRow({ plan, split, maxSpeedMps }: SplitRowProps) {
  const { t } = useTranslation();
  const { formatDistance, formatLength, units } = useFormatter();
  const { toM, ascentM, speedMps, elapsedS } = split;
  const notation = getPaceNotation(plan.activity, units);
  const timeOfDay = formatPlannedTimeOfDay(plan, elapsedS);

  return (
    <Row accessible>
      <Text variant="label" style={styles.distance}>
        {formatDistance(toM)}
      </Text>
      <View style={[layout.fill, styles.pace]}>
        <Text variant="caption" color={colors.muted}>
          {notation.formatValue(speedMps)} {notation.unit}
          {ascentM >= 1 && ` · ${t('timeline.legAscent', { length: formatLength(ascentM) })}`}
        </Text>
        <View style={[styles.bar, { width: `${(speedMps / maxSpeedMps) * 100}%` }]} />
      </View>
      <View style={styles.time}>
        <Text variant="figure">{formatHoursMinutesSeconds(Math.round(elapsedS))}</Text>
        {timeOfDay !== null && (
          <Text variant="caption" color={colors.muted}>
            {timeOfDay}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  distance: { minWidth: 66 },
  pace: { gap: spacing.xs },
  bar: { height: 4, backgroundColor: colors.accent, borderRadius: radii.pill },
  time: { minWidth: 86, alignItems: 'flex-end' },
});
