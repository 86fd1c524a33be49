import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import type { RouteCursor } from '@/src/route/cursor';
import { clamp } from '@/src/route/math';
import { getRangeDistanceM, getSpanM, shiftRange, zoomRange } from '@/src/route/range';
import { DRAG_SNAP_PX, MAX_TAP_TRAVEL_PX, snapDistance, TAP_SNAP_PX } from '@/src/route/snapping';

import type { Plot } from './plot';
import { ProfileSlider } from './ProfileSlider';

interface ProfileTouchSurfaceProps {
  plot: Plot;
  cursor: RouteCursor;
  onTap: (distanceM: number) => void;
}

/** One finger taps or drags the cursor. Two fingers zoom and pan. */
export function ProfileTouchSurface({ plot, cursor, onTap }: ProfileTouchSurfaceProps) {
  const { distanceUnitM } = useDisplayUnits();
  const { route, width } = plot;
  const { drawn, live, commitGesture } = plot.viewport;
  const maxM = route.distanceM;

  function getDistanceAtX(x: number, snapPx: number): number {
    const distanceM = getRangeDistanceM(drawn, x / width);
    const toleranceM = (snapPx * getSpanM(drawn)) / width;
    return clamp(snapDistance(route, distanceM, toleranceM, distanceUnitM), drawn.fromM, drawn.toM);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_TRAVEL_PX)
    .onStart(({ x }) => onTap(getDistanceAtX(x, TAP_SNAP_PX)));

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MAX_TAP_TRAVEL_PX)
    .onUpdate(({ x }) => cursor.dragTo(getDistanceAtX(x, DRAG_SNAP_PX)))
    .onEnd(() => cursor.endDrag());

  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX }) => {
      live.set(shiftRange(live.get(), (-changeX / width) * getSpanM(live.get()), maxM));
    })
    .onEnd(() => scheduleOnRN(commitGesture, live.get()));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX }) => {
      const anchorM = getRangeDistanceM(live.get(), focalX / width);
      live.set(zoomRange(live.get(), scaleChange, anchorM, maxM));
    })
    .onEnd(() => scheduleOnRN(commitGesture, live.get()));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), scrub, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ProfileSlider plot={plot} cursor={cursor} onActivate={onTap} />
      </View>
    </GestureDetector>
  );
}
