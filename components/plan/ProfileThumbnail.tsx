import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ProfileCurve } from '@/components/route/profile/ProfileCurve';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getThumbnailRoute, type RouteThumbnail } from '@/src/plan/plan';
import { getElevationRange, getProfileY } from '@/src/route/display/profile';
import { getElevationAt } from '@/src/route/elevation';
import { clamp } from '@/src/route/math';
import { getFullRange, getRangeFraction } from '@/src/route/range';
import type { PinnedCue } from '@/src/services/routeMap';
import { cueKindColors } from '@/src/theme';

const HEIGHT = 48;
const DOT_RADIUS = 4;

export type ThumbnailPlan = RouteThumbnail & { cues: readonly PinnedCue[] };

export function ProfileThumbnail({ plan }: { plan: ThumbnailPlan }) {
  const { size, onLayout } = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
      {size && <ThumbnailCanvas plan={plan} width={size.width} />}
    </View>
  );
}

function ThumbnailCanvas({ plan, width }: { plan: ThumbnailPlan; width: number }) {
  const route = getThumbnailRoute(plan);
  const range = getFullRange(route);
  const elevationRange = getElevationRange(route, range);

  return (
    <Svg width={width} height={HEIGHT}>
      <ProfileCurve
        plot={{ route, elevationRange, height: HEIGHT }}
        range={range}
        width={width}
        tintedRanges={[]}
        doneM={0}
      />
      {plan.cues.map(({ id, kind, distanceFromStartM }) => (
        <Circle
          key={id}
          cx={clamp(
            getRangeFraction(range, distanceFromStartM) * width,
            DOT_RADIUS,
            width - DOT_RADIUS,
          )}
          cy={getProfileY(elevationRange, HEIGHT, getElevationAt(route, distanceFromStartM))}
          r={DOT_RADIUS}
          fill={cueKindColors[kind]}
        />
      ))}
    </Svg>
  );
}
