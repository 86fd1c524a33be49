import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { anchorStyles } from '../pins/anchorStyles';

import { getPlacementStyle, type Plot } from './plot';

interface ProfileAnchorProps {
  plot: Plot;
  distanceM: number;
  y: number;
  isInteractive?: boolean;
  children: ReactNode;
}

/** Keeps its child centered on `distanceM`, at its own size, while the profile zooms and pans. */
export function ProfileAnchor({
  plot,
  distanceM,
  y,
  isInteractive = false,
  children,
}: ProfileAnchorProps) {
  const { width } = plot;
  const { live } = plot.viewport;
  const animatedStyle = useAnimatedStyle(() => getPlacementStyle(live.get(), width, distanceM, y));
  return (
    <Animated.View
      style={[anchorStyles.anchor, !isInteractive && anchorStyles.decorative, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
