import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toScreenPoint } from '@/src/route/display/camera';
import type { Point } from '@/src/route/plane';

import { anchorStyles } from '../pins/anchorStyles';

import type { Scene } from './scene';

interface MapAnchorProps {
  scene: Scene;
  /** In the route's plane. */
  point: Point;
  /** To the right, in pixels. */
  offsetPx?: number;
  isInteractive?: boolean;
  children: ReactNode;
}

/** Keeps its child centered on `point`, at its own size, while the map moves. */
export function MapAnchor({
  scene,
  point,
  offsetPx = 0,
  isInteractive = false,
  children,
}: MapAnchorProps) {
  const { size } = scene;
  const { live } = scene.viewport;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(live.get(), size, point);
    return { transform: [{ translateX: x + offsetPx }, { translateY: y }] };
  });
  return (
    <Animated.View
      style={[anchorStyles.anchor, !isInteractive && anchorStyles.decorative, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
