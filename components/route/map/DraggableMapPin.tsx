import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { RouteCursor } from '@/src/route/cursor';
import { getPlanePoint } from '@/src/route/display/camera';
import { getRoutePlane, unprojectPoint } from '@/src/route/plane';
import type { DraggablePin } from '@/src/services/routeMap';
import { applyOpacity, cueKindColors, radii } from '@/src/theme';

import { CuePin } from '../pins/CuePin';

import { DRAGGABLE_PIN_SIZE } from './mapLayout';
import type { Scene } from './scene';
import { usePinInView } from './usePinInView';

interface DraggableMapPinProps extends DraggablePin {
  scene: Scene;
  cursor: RouteCursor;
}

export function DraggableMapPin({ scene, cursor, kind, radiusM, onDrag }: DraggableMapPinProps) {
  const { route, size } = scene;
  const { drawn, live, animateTo } = scene.viewport;
  const color = cueKindColors[kind];

  usePinInView(cursor, { route, camera: drawn, size, animateTo });

  // A gesture that is unmounted part-way is never finalized.
  useEffect(() => cursor.endDrag, [cursor]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => {
      const { metersPerPixel } = drawn;
      const origin = getPlanePoint(route, cursor.state.getState().settledM);
      const coordinate = unprojectPoint(getRoutePlane(route), {
        x: origin.x + translationX * metersPerPixel,
        y: origin.y + translationY * metersPerPixel,
      });
      onDrag({ coordinate, metersPerPixel });
    })
    .onFinalize(() => cursor.endDrag());

  const radiusStyle = useAnimatedStyle(() => {
    const diameter = (2 * radiusM) / live.get().metersPerPixel;
    return { width: diameter, height: diameter };
  });

  return (
    <>
      <Animated.View
        style={[
          styles.radius,
          { borderColor: color, backgroundColor: applyOpacity(color, 0.18) },
          radiusStyle,
        ]}
      />
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.handle}>
          <CuePin kind={kind} size={DRAGGABLE_PIN_SIZE} isSelected />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  radius: { position: 'absolute', borderRadius: radii.pill, borderWidth: 1, pointerEvents: 'none' },
  handle: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
