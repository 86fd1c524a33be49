import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MetricAlertForm } from '@/hooks/useMetricAlertForm';
import { BOUND_NAMES } from '@/src/plan/metricAlert';
import { colors, spacing } from '@/src/theme';
import { getRangeParts, getBoundsLocaleKey } from '@/src/watch/metricAlert/notation';

import { ZoneGauge } from './ZoneGauge';

export function RangePreview({ form: { metric, range, notation } }: { form: MetricAlertForm }) {
  const { t } = useTranslation();
  const rangeParts = range && getRangeParts(range, notation);
  const targetColor = range ? colors.success : colors.border;
  // A side with no bound is part of the target.
  const sides = BOUND_NAMES.map((name) =>
    range && range[name] !== null
      ? {
          name,
          label: t(`metricAlert.${getBoundsLocaleKey(metric)}.${name}.zone`),
          color: colors.warning,
        }
      : { name, label: t('metricAlert.noLimit'), color: null },
  );

  return (
    <Card style={styles.card}>
      <ZoneGauge
        lowColor={sides[0].color ?? targetColor}
        targetColor={targetColor}
        highColor={sides[1].color ?? targetColor}
      >
        {!!rangeParts?.qualifier && (
          <Text variant="label" color={colors.muted} isCentered>
            {rangeParts.qualifier}
          </Text>
        )}
        <Text variant="title" color={range ? colors.text : colors.placeholder} isCentered>
          {rangeParts?.figure ?? t('metricAlert.noRange')}
        </Text>
        <Text variant="strong" color={colors.muted} isCentered>
          {notation.unit}
        </Text>
      </ZoneGauge>
      <Row aria-hidden style={styles.sideLabels}>
        {sides.map(({ name, label, color }) => (
          <Text key={name} variant="micro" color={color ?? colors.muted}>
            {label}
          </Text>
        ))}
      </Row>
      <Text variant="caption" color={colors.muted} isCentered>
        {t('metricAlert.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg, gap: spacing.sm },
  sideLabels: {
    width: '100%',
    maxWidth: 284,
    alignSelf: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
});
