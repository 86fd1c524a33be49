import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { applyOpacity, radii } from '@/src/theme';

const SPIN_ANIMATION = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: '1s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} satisfies CSSAnimationProperties;

interface StatusRingProps {
  icon: IconName;
  color: string;
  isSpinning: boolean;
}

export function StatusRing({ icon, color, isSpinning }: StatusRingProps) {
  const isMotionReduced = useReducedMotion();
  const arcColors = { borderColor: applyOpacity(color, 0.25), borderTopColor: color };
  return (
    <View style={styles.container}>
      {isSpinning ? (
        <Animated.View style={[styles.ring, arcColors, !isMotionReduced && SPIN_ANIMATION]} />
      ) : (
        <View style={[styles.ring, { borderColor: color }]} />
      )}
      <Icon name={icon} size={30} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, borderRadius: radii.pill, borderWidth: 6 },
});
