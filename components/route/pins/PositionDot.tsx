import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '@/src/theme';

export function PositionDot() {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: {
    width: 16,
    height: 16,
    backgroundColor: colors.text,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    borderWidth: 3,
    boxShadow: `0 0 0 4px ${applyOpacity(colors.accent, 0.25)}`,
    pointerEvents: 'none',
  },
});
