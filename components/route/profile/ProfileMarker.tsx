import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCursorValue } from '@/hooks/useCursorValue';
import type { RouteCursor } from '@/src/route/cursor';
import { getProfileY } from '@/src/route/display/profile';
import { getElevationAt } from '@/src/route/elevation';
import { colors } from '@/src/theme';

import { anchorStyles } from '../pins/anchorStyles';
import { PositionDot } from '../pins/PositionDot';

import { getPlacementStyle, PIN_CENTER_Y, PIN_LANE_HEIGHT, type Plot } from './plot';

const LINE_OVERHANG = 4;

interface ProfileMarkerProps {
  plot: Plot;
  cursor: RouteCursor;
  /** Shown above the line, in the lane of pins. */
  children?: ReactNode;
}

/** A vertical line at `cursor`, with a dot on the curve. */
export function ProfileMarker({ plot, cursor, children }: ProfileMarkerProps) {
  const { route, elevationRange, width, height } = plot;
  const { live } = plot.viewport;
  const position = useCursorValue(cursor, (distanceM) => ({
    distanceM,
    y: PIN_LANE_HEIGHT + getProfileY(elevationRange, height, getElevationAt(route, distanceM)),
  }));

  const markerStyle = useAnimatedStyle(() =>
    getPlacementStyle(live.get(), width, position.get().distanceM, 0),
  );
  const dotStyle = useAnimatedStyle(() => ({ transform: [{ translateY: position.get().y }] }));

  return (
    <Animated.View aria-hidden style={[styles.marker, markerStyle]}>
      <View style={[styles.line, { height: height + LINE_OVERHANG }]} />
      <Animated.View style={[anchorStyles.anchor, dotStyle]}>
        <PositionDot />
      </Animated.View>
      <View style={[anchorStyles.anchor, styles.head]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0, zIndex: 1, pointerEvents: 'none' },
  line: {
    top: PIN_LANE_HEIGHT - LINE_OVERHANG,
    left: -0.75,
    width: 1.5,
    backgroundColor: colors.text,
  },
  head: { transform: [{ translateY: PIN_CENTER_Y }] },
});
