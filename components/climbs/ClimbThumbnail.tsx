import Svg, { Path } from 'react-native-svg';

import type { Climb } from '@/src/route/climbs';
import { buildProfilePaths, getElevationRange } from '@/src/route/display/profile';
import type { Route } from '@/src/route/route';
import { colors } from '@/src/theme';

const SIZE = { width: 72, height: 44 };

export function ClimbThumbnail({ route, climb }: { route: Route; climb: Climb }) {
  const { linePath, areaPath } = buildProfilePaths(
    route,
    climb,
    getElevationRange(route, climb),
    SIZE,
  );
  return (
    <Svg {...SIZE} aria-hidden>
      <Path d={areaPath} fill={colors.warning} fillOpacity={0.2} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.warning}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
