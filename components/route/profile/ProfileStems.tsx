import { Circle, G, Line } from 'react-native-svg';

import { getProfileY } from '@/src/route/display/profile';
import { getElevationAt } from '@/src/route/elevation';
import { type DistanceRange, getRangeFraction } from '@/src/route/range';
import type { PinnedCue } from '@/src/services/routeMap';
import { colors, cueKindColors } from '@/src/theme';

import { DIMMED_OPACITY } from '../pins/Pin';

import type { Plot } from './plot';

interface ProfileStemsProps {
  plot: Plot;
  /** The distances at the edges of the enclosing Svg, which is `width` wide. */
  range: DistanceRange;
  width: number;
  cueGroups: readonly PinnedCue[][];
}

/** A dot on the curve for every cue, and a stem up to the pin of each group. */
export function ProfileStems({ plot, range, width, cueGroups }: ProfileStemsProps) {
  const { route, elevationRange, height } = plot;

  return cueGroups.flatMap((cues) =>
    cues.map(({ id, kind, distanceFromStartM, isDimmed }, index) => {
      const x = getRangeFraction(range, distanceFromStartM) * width;
      const y = getProfileY(elevationRange, height, getElevationAt(route, distanceFromStartM));
      const stemColor = cues.length === 1 ? cueKindColors[kind] : colors.placeholder;
      // Not set on the G: on Android each translucent group allocates a bitmap of the whole Svg.
      const opacity = isDimmed ? DIMMED_OPACITY : 1;
      return (
        <G key={id}>
          {index === 0 && (
            <Line
              x1={x}
              y1={0}
              x2={x}
              y2={y}
              stroke={stemColor}
              strokeOpacity={0.7 * opacity}
              strokeDasharray={[2, 3]}
            />
          )}
          <Circle
            cx={x}
            cy={y}
            r={3}
            fill={cueKindColors[kind]}
            fillOpacity={opacity}
            stroke={colors.background}
            strokeOpacity={opacity}
          />
        </G>
      );
    }),
  );
}
