import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { hasAnyBound, type Metric, type MetricBounds } from '@/src/plan/metricAlert';
import { colors, radii, spacing } from '@/src/theme';
import { getWording } from '@/src/watch/metricAlert/notation';

/** The target zone between the zones that raise an alert. A side with no bound has no such zone. */
export function ZoneBar({ metric, bounds }: { metric: Metric; bounds: MetricBounds }) {
  const { t } = useTranslation();
  const wording = getWording(metric);
  const isSet = hasAnyBound(bounds);
  const alertColor = isSet ? colors.warning : null;
  return (
    <View aria-hidden style={styles.zones}>
      {(!isSet || bounds.low !== null) && (
        <Zone label={t(`metricAlert.${wording}.low.zone`)} color={alertColor} flex={1} />
      )}
      <Zone label={t('metricAlert.targetZone')} color={isSet ? colors.success : null} flex={2} />
      {(!isSet || bounds.high !== null) && (
        <Zone label={t(`metricAlert.${wording}.high.zone`)} color={alertColor} flex={1} />
      )}
    </View>
  );
}

function Zone({ label, color, flex }: { label: string; color: string | null; flex: number }) {
  return (
    <View style={[styles.zone, { flex }]}>
      <View style={[styles.bar, { backgroundColor: color ?? colors.border }]} />
      <Text variant="micro" color={color ?? colors.muted} isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  zones: { flexDirection: 'row', gap: spacing.xs },
  zone: { gap: spacing.sm },
  bar: { height: 10, borderRadius: radii.pill },
});
