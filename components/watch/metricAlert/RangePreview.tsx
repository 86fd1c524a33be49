import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MetricAlertForm } from '@/hooks/useMetricAlertForm';
import { colors, spacing } from '@/src/theme';
import { formatRange } from '@/src/watch/metricAlert/notation';

import { metricIcons } from './metricIcons';
import { ZoneBar } from './ZoneBar';

export function RangePreview({ form: { metric, range, notation } }: { form: MetricAlertForm }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row style={styles.headline}>
        <IconAvatar icon={metricIcons[metric]} size={52} />
        <View accessible style={layout.fill}>
          <Text variant="caption" color={colors.muted}>
            {t(`metricAlert.target.${metric}`)}
          </Text>
          {range ? (
            <Text variant="title">
              {formatRange(range, notation)}{' '}
              <Text variant="strong" color={colors.muted}>
                {notation.unit}
              </Text>
            </Text>
          ) : (
            <Text variant="title" color={colors.placeholder}>
              {t('metricAlert.noRange')}
            </Text>
          )}
        </View>
      </Row>
      <ZoneBar metric={metric} bounds={range ?? { low: null, high: null }} />
      <Text variant="caption" color={colors.muted}>
        {t('metricAlert.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  headline: { gap: 12 },
});
