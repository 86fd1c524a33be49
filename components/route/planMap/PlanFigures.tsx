import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRouteStats } from '@/hooks/useRouteStats';
import { useFormatter } from '@/hooks/useSettings';
import { summarizeFuel } from '@/src/plan/fuel/fuelSummary';
import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';
import { colors, sizes } from '@/src/theme';

import type { SizeClass } from '../sizeClass';

interface PlanFiguresProps {
  plan: Plan;
  route: Route;
  sizeClass: SizeClass;
  onFuelPress: () => void;
}

export function PlanFigures({ plan, route, sizeClass, onFuelPress }: PlanFiguresProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const figures = useRouteStats(route);

  const { total, hourlyAverage } = summarizeFuel(plan, route);
  const amount = formatQuantity((hourlyAverage ?? total).carbohydrateG, 'g');
  const carbohydrate = hourlyAverage ? t('route.figures.perHour', { amount }) : amount;
  const valueVariant = sizeClass === 'compact' ? 'label' : 'figure';

  return (
    <Row style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="caption" color={colors.muted}>
            {label}
          </Text>
          <Text variant={valueVariant}>{value}</Text>
        </View>
      ))}
      <Touchable
        label={t('route.figures.openFuel', { amount: carbohydrate })}
        onPress={onFuelPress}
        style={styles.link}
      >
        <Row style={styles.linkLabel}>
          <Text variant="caption" color={colors.accent}>
            {t('route.figures.carbohydrate')}
          </Text>
          <Icon name="chevron-forward" size={12} color={colors.accent} />
        </Row>
        <Text variant={valueVariant}>{carbohydrate}</Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', justifyContent: 'space-between' },
  linkLabel: { gap: 0 },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
