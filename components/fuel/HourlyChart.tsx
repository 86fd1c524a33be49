import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useSettings';
import type { HourlyIntake } from '@/src/plan/fuel/fuelSummary';
import { listHourlyBars } from '@/src/plan/fuel/hourlyBars';
import { formatIntake, type Nutrient } from '@/src/plan/fuel/intake';
import { spacing } from '@/src/theme';

import { HourlyBarColumn } from './HourlyBarColumn';

interface HourlyChartProps {
  hours: readonly HourlyIntake[];
  nutrient: Nutrient;
  hourlyTarget: number | null;
  onEditTargets: () => void;
}

export function HourlyChart({ hours, nutrient, hourlyTarget, onEditTargets }: HourlyChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const bars = listHourlyBars(hours, nutrient, hourlyTarget);
  const metCount = bars.filter((bar) => !bar.isBelowTarget).length;

  return (
    <Card>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.bars}>
        {bars.map((bar, index) => (
          <HourlyBarColumn key={index} bar={bar} index={index} nutrient={nutrient} />
        ))}
      </ScrollView>
      <Row>
        {hourlyTarget === null ? (
          <LabelStack
            title={t('fuel.hourly.noTarget')}
            description={t('fuel.hourly.noTargetHint')}
          />
        ) : (
          <LabelStack
            title={t('fuel.hourly.target', {
              quantity: formatIntake(nutrient, hourlyTarget, formatter),
            })}
            description={t('fuel.hourly.met', { metCount, count: bars.length })}
          />
        )}
        <Button label={t('fuel.targets.edit')} icon="create-outline" onPress={onEditTargets} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1, paddingBottom: spacing.xs },
});
