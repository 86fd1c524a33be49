import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/src/theme';

export function PositionDot() {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: spacing.xs,
    backgroundColor: applyOpacity(colors.accent, 0.25),
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  dot: {
    width: 16,
    height: 16,
    backgroundColor: colors.text,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
});
