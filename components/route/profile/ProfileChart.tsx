import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Viewport } from '@/hooks/useViewport';
import { groupPins } from '@/src/route/display/pinGroups';
import { getElevationRange } from '@/src/route/display/profile';
import { hasElevation } from '@/src/route/elevation';
import { type DistanceRange, getSpanM, isInRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';
import type { PinnedCue } from '@/src/services/routeMap';

import { PinButton } from '../pins/PinButton';

import { AXIS_HEIGHT, PIN_CENTER_Y, PIN_LANE_HEIGHT, type Plot } from './plot';
import { ProfileAnchor } from './ProfileAnchor';
import { ProfileAxes } from './ProfileAxes';
import { ProfileCanvas } from './ProfileCanvas';

const PIN_SIZE = 26;
const PIN_SPACING_PX = 28;
const ELEVATION_AXIS_WIDTH = 38;

export interface ProfileChartProps {
  route: Route;
  /** In course order. */
  cues: readonly PinnedCue[];
  viewport: Viewport<DistanceRange>;
  /** Includes the lane of pins and the distance axis. */
  height: number;
  tintedRanges?: readonly DistanceRange[];
  doneM?: number;
  onCuesPress?: (cues: readonly PinnedCue[]) => void;
  /** Layers between the curve and the pins. */
  children: (plot: Plot) => ReactNode;
}

export function ProfileChart({
  route,
  cues,
  viewport,
  height,
  tintedRanges = [],
  doneM = 0,
  onCuesPress,
  children,
}: ProfileChartProps) {
  const { size, onLayout } = useLayoutSize();
  const range = viewport.drawn;
  const elevationRange = getElevationRange(route, range);
  const style = [styles.chart, hasElevation(route) && styles.besideAxis, { height }];
  if (!size) return <View onLayout={onLayout} style={style} />;

  const { width } = size;
  const plot = {
    route,
    viewport,
    elevationRange,
    width,
    height: height - PIN_LANE_HEIGHT - AXIS_HEIGHT,
  };
  const cueGroups = groupPins(
    cues.filter((cue) => isInRange(range, cue.distanceFromStartM)),
    (cue) => ({ x: cue.distanceFromStartM, y: 0 }),
    (PIN_SPACING_PX * getSpanM(range)) / width,
  ).map((group) => group.items);

  return (
    <View onLayout={onLayout} style={style}>
      <ProfileAxes plot={plot} />
      {/* The key mounts a new drawing together with its transform, so they never disagree for a frame. */}
      <ProfileCanvas
        key={`${range.fromM} ${range.toM}`}
        plot={plot}
        cueGroups={cueGroups}
        tintedRanges={tintedRanges}
        doneM={doneM}
      />
      {children(plot)}
      {cueGroups.map((group) => (
        <ProfileAnchor
          key={group[0].id}
          plot={plot}
          distanceM={group[0].distanceFromStartM}
          y={PIN_CENTER_Y}
          isInteractive={onCuesPress !== undefined}
        >
          <PinButton cues={group} size={PIN_SIZE} onPress={onCuesPress} />
        </ProfileAnchor>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: PIN_SIZE / 2 },
  besideAxis: { marginLeft: ELEVATION_AXIS_WIDTH, marginRight: 4 },
});
