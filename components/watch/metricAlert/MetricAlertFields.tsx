import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParsedTextField } from '@/components/form/ParsedTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import type { MetricAlertForm } from '@/hooks/useMetricAlertForm';
import type { Metric } from '@/src/plan/metricAlert';
import { spacing } from '@/src/theme';
import { getWording } from '@/src/watch/metricAlert/notation';

import { metricIcons } from './metricIcons';

const BOUND_NAMES = ['low', 'high'] as const;

interface MetricAlertFieldsProps {
  form: MetricAlertForm;
  metrics: readonly Metric[];
}

export function MetricAlertFields({ form, metrics }: MetricAlertFieldsProps) {
  const { t } = useTranslation();
  const { unit, parseBound, formatBound } = form.notation;
  return (
    <>
      <ChipGroup label={t('metricAlert.metricLabel')}>
        {metrics.map((metric) => (
          <Chip
            key={metric}
            label={t(`metricAlert.metric.${metric}`)}
            icon={metricIcons[metric]}
            isSelected={metric === form.metric}
            onPress={() => form.selectMetric(metric)}
          />
        ))}
      </ChipGroup>
      <Row key={form.metric} style={styles.bounds}>
        {BOUND_NAMES.map((boundName) => (
          <ParsedTextField
            key={boundName}
            control={form.control}
            name={`bounds.${form.metric}.${boundName}`}
            label={t(`metricAlert.${getWording(form.metric)}.${boundName}.label`)}
            unit={unit}
            hint={t('metricAlert.boundHint')}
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
