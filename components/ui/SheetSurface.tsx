import { type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS, colors, radii, spacing } from '@/src/theme';

import { layout } from './layout';

const ENTRY_OFFSET = 48;
const DISMISS_OFFSET = 80;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface SheetSurfaceProps {
  /** Called when the user drags the handle down. */
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The panel of a bottom sheet. `withTiming` skips the animation under Reduce Motion. */
export function SheetSurface({ onDismiss, style, children }: SheetSurfaceProps) {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => {
      offsetY.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      if (event.translationY > DISMISS_OFFSET) scheduleOnRN(onDismiss);
      offsetY.set(withTiming(0, TIMING));
    });

  return (
    <Animated.View
      style={[
        styles.surface,
        layout.column,
        { paddingBottom: insets.bottom },
        style,
        animatedStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderTopWidth: 1,
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: { width: 40, height: 4, backgroundColor: colors.placeholder, borderRadius: radii.pill },
});
