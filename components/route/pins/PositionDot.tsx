import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '@/src/theme';

interface PositionDotProps {
  color?: string;
  haloSize?: number;
}

export function PositionDot({ color = colors.accent, haloSize = 24 }: PositionDotProps) {
  return (
    <View
      style={[
        styles.halo,
        { width: haloSize, height: haloSize, backgroundColor: applyOpacity(color, 0.3) },
      ]}
    >
      <View style={[styles.dot, { borderColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  dot: {
    width: 16,
    height: 16,
    backgroundColor: colors.text,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
});
