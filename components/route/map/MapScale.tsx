import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { getRoundStep } from '@/src/route/display/ticks';
import { applyOpacity, colors, spacing } from '@/src/theme';

const MIN_BAR_WIDTH = 36;
/** In meters or feet. A longer bar is labeled in kilometers or miles. */
const MAX_SHORT_LENGTH = 500;

export function MapScale({ metersPerPixel }: { metersPerPixel: number }) {
  const { distanceUnitM, distanceSymbol, lengthUnitM, lengthSymbol } = useDisplayUnits();
  const minLengthM = MIN_BAR_WIDTH * metersPerPixel;
  const isShort = minLengthM <= MAX_SHORT_LENGTH * lengthUnitM;
  const unitM = isShort ? lengthUnitM : distanceUnitM;
  const length = getRoundStep(minLengthM / unitM);

  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, { width: (length * unitM) / metersPerPixel }]} />
      <Text variant="micro" color={colors.muted} allowFontScaling={false}>
        {length} {isShort ? lengthSymbol : distanceSymbol}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    bottom: spacing.xs,
    left: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    backgroundColor: applyOpacity(colors.map, 0.85),
    borderRadius: spacing.xs,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderColor: colors.muted, borderWidth: 1.5, borderTopWidth: 0 },
});
