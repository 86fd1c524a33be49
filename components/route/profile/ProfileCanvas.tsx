import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {
  type DistanceRange,
  getRangeDistanceM,
  getRangeFraction,
  getSpanM,
} from '@/src/route/range';
import type { PinnedCue } from '@/src/services/routeMap';

import { PIN_LANE_HEIGHT, type Plot } from './plot';
import { ProfileCurve } from './ProfileCurve';
import { ProfileStems } from './ProfileStems';

interface ProfileCanvasProps {
  plot: Plot;
  cueGroups: readonly PinnedCue[][];
  tintedRanges: readonly DistanceRange[];
  doneM: number;
}

/** The drawing, with half a plot to spare on each side for a pinch or a pan to uncover. */
export function ProfileCanvas({ plot, cueGroups, tintedRanges, doneM }: ProfileCanvasProps) {
  const { width, height } = plot;
  const { drawn, live } = plot.viewport;
  const canvas = {
    range: { fromM: getRangeDistanceM(drawn, -0.5), toM: getRangeDistanceM(drawn, 1.5) },
    width: 2 * width,
  };

  const animatedStyle = useAnimatedStyle(() => {
    const centerFraction = getRangeFraction(live.get(), getRangeDistanceM(drawn, 0.5));
    const scaleX = getSpanM(drawn) / getSpanM(live.get());
    return { transform: [{ translateX: (centerFraction - 0.5) * width }, { scaleX }] };
  });

  return (
    <View aria-hidden style={[styles.clip, { height }]}>
      <Animated.View style={[{ width: canvas.width, left: -width / 2 }, animatedStyle]}>
        <Svg width={canvas.width} height={height}>
          <ProfileCurve plot={plot} {...canvas} tintedRanges={tintedRanges} doneM={doneM} />
          <ProfileStems plot={plot} {...canvas} cueGroups={cueGroups} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { marginTop: PIN_LANE_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
});
