import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useSettings';
import type { FuelSummary } from '@/src/plan/fuel/fuelSummary';
import { formatIntake, formatTotalIntake, type Nutrient, NUTRIENTS } from '@/src/plan/fuel/intake';
import { applyOpacity, colors, radii, spacing } from '@/src/theme';

import { nutrientStyles } from './nutrientStyles';

interface NutrientTilesProps {
  summary: FuelSummary;
  value: Nutrient;
  onChange: (nutrient: Nutrient) => void;
}

/** The plan's totals. They double as the selector of the charted nutrient. */
export function NutrientTiles({
  summary: { total, hourlyAverage },
  value,
  onChange,
}: NutrientTilesProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <View role="radiogroup" aria-label={t('fuel.totals')} style={styles.grid}>
      {NUTRIENTS.map((nutrient) => {
        const { color, icon } = nutrientStyles[nutrient];
        const name = t(`fuel.nutrient.${nutrient}`);
        const totalText = formatTotalIntake(nutrient, total[nutrient], formatter);
        const caption = hourlyAverage
          ? t('fuel.perHour', {
              quantity: formatIntake(nutrient, hourlyAverage[nutrient], formatter),
            })
          : t('fuel.inAll');
        const selectedSurface = { backgroundColor: applyOpacity(color, 0.1), borderColor: color };
        return (
          <Touchable
            key={nutrient}
            role="radio"
            label={[name, totalText, caption].join(', ')}
            aria-checked={nutrient === value}
            onPress={() => onChange(nutrient)}
            style={[styles.tile, nutrient === value && selectedSurface]}
          >
            <Row style={styles.name}>
              <Icon name={icon} size={15} color={color} />
              <Text variant="label" color={color}>
                {name}
              </Text>
            </Row>
            <Text variant="figure" style={styles.total}>
              {totalText}
            </Text>
            <Text variant="caption" color={colors.muted}>
              {caption}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 12,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  name: { gap: 6 },
  total: { marginTop: spacing.xs, fontSize: 20, lineHeight: 26 },
});
