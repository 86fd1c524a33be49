import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getPlanePoint, toScreenPoint } from '@/src/route/display/camera';

import type { Scene } from './scene';
import { anchorStyles } from '../pins/anchorStyles';

interface MapAnchorProps {
  scene: Scene;
  distanceM: number;
  /** To the right, in pixels. */
  offsetPx?: number;
  children: ReactNode;
}

/** Keeps its child centered on the line at `distanceM`, at its own size, while the map moves. */
export function MapAnchor({ scene, distanceM, offsetPx = 0, children }: MapAnchorProps) {
  const { route, size } = scene;
  const { live } = scene.viewport;
  const point = getPlanePoint(route, distanceM);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(live.get(), size, point);
    return { transform: [{ translateX: x + offsetPx }, { translateY: y }] };
  });
  return <Animated.View style={[anchorStyles.anchor, animatedStyle]}>{children}</Animated.View>;
}
