import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '@/src/theme';

interface PositionDotProps {
  color?: string;
  /** A large dot covers a distance label, and its halo shows around a pin that covers the dot. */
  isLarge?: boolean;
}

export function PositionDot({ color = colors.accent, isLarge = false }: PositionDotProps) {
  return (
    <View
      style={[
        styles.halo,
        isLarge && styles.largeHalo,
        { backgroundColor: applyOpacity(color, 0.3) },
      ]}
    >
      <View style={[styles.dot, isLarge && styles.largeDot, { borderColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 4, borderRadius: radii.pill },
  largeHalo: { padding: 9 },
  dot: {
    width: 16,
    height: 16,
    backgroundColor: colors.text,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
  largeDot: { width: 24, height: 24, borderWidth: 5 },
});
