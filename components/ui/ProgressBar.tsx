import { StyleSheet, View } from 'react-native';

import { clamp } from '@/src/route/math';
import { colors, radii } from '@/src/theme';

interface ProgressBarProps {
  label: string;
  /** In [0, 1]. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  bar: { height: '100%', backgroundColor: colors.accent, borderRadius: radii.pill },
});
