import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Metric } from '@/src/plan/metricAlert';
import { applyOpacity, colors, radii, spacing } from '@/src/theme';

const METRIC_ICONS: Record<Metric, IconName> = {
  heart_rate: 'heart',
  pace: 'stopwatch',
  speed: 'speedometer',
  power: 'flash',
  cadence: 'sync-circle',
};

interface MetricPickerProps {
  metrics: readonly Metric[];
  value: Metric;
  onChange: (metric: Metric) => void;
}

export function MetricPicker({ metrics, value, onChange }: MetricPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('metricAlert.metricLabel')} style={styles.tiles}>
      {metrics.map((metric) => {
        const label = t(`metricAlert.metric.${metric}`);
        const isSelected = metric === value;
        const color = isSelected ? colors.accent : colors.muted;
        return (
          <Touchable
            key={metric}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(metric)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon name={METRIC_ICONS[metric]} size={24} color={color} />
            <Text variant="micro" color={color} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 12,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  selected: { backgroundColor: applyOpacity(colors.accent, 0.14), borderColor: colors.accent },
});
