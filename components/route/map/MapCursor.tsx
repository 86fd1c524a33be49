import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCursorValue } from '@/hooks/useCursorValue';
import type { RouteCursor } from '@/src/route/cursor';
import { getPlanePoint, toScreenPoint } from '@/src/route/display/camera';

import { anchorStyles } from '../pins/anchorStyles';

import type { Scene } from './scene';

interface MapCursorProps {
  scene: Scene;
  cursor: RouteCursor;
  isInteractive?: boolean;
  children: ReactNode;
}

/** Keeps its child centered on the line at `cursor`. */
export function MapCursor({ scene, cursor, isInteractive = false, children }: MapCursorProps) {
  const { t } = useTranslation();
  const { route, size } = scene;
  const { live } = scene.viewport;
  const point = useCursorValue(cursor, (distanceM) => getPlanePoint(route, distanceM));
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(live.get(), size, point.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('route.map.cursor')}
      style={[anchorStyles.anchor, !isInteractive && anchorStyles.decorative, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
