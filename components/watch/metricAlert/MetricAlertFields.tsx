import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParsedTextField } from '@/components/form/ParsedTextField';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import type { MetricAlertForm } from '@/hooks/useMetricAlertForm';
import { BOUND_NAMES, type Metric } from '@/src/plan/metricAlert';
import { spacing } from '@/src/theme';
import { getBoundsLocaleKey } from '@/src/watch/metricAlert/notation';

import { MetricPicker } from './MetricPicker';

interface MetricAlertFieldsProps {
  form: MetricAlertForm;
  metrics: readonly Metric[];
}

export function MetricAlertFields({ form, metrics }: MetricAlertFieldsProps) {
  const { t } = useTranslation();
  const { unit, parseBound, formatBound } = form.notation;
  return (
    <>
      <MetricPicker metrics={metrics} value={form.metric} onChange={form.selectMetric} />
      <Row key={form.metric} style={styles.bounds}>
        {BOUND_NAMES.map((boundName) => (
          <ParsedTextField
            key={boundName}
            control={form.control}
            name={`bounds.${form.metric}.${boundName}`}
            label={t(`metricAlert.${getBoundsLocaleKey(form.metric)}.${boundName}.label`)}
            unit={unit}
            parse={parseBound}
            formatValue={(bound) => `${formatBound(bound)} ${unit}`}
            // A pace needs a colon. Android has no such keypad, and shows its full keyboard.
            keyboardType={form.metric === 'pace' ? 'numbers-and-punctuation' : 'decimal-pad'}
            style={layout.fill}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { alignItems: 'flex-start', gap: spacing.md },
});
