import { View } from 'react-native';
import { useStore } from 'zustand';

import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { Plan } from '@/src/plan/plan';
import { describePlannedTime, describeTerrain, formatPosition } from '@/src/plan/positionText';
import type { RouteCursor } from '@/src/route/cursor';
import type { Route } from '@/src/route/route';
import { colors } from '@/src/theme';

import type { SizeClass } from '../sizeClass';

interface CursorReadoutProps {
  plan: Plan;
  route: Route;
  cursor: RouteCursor;
  sizeClass: SizeClass;
}

/** Always two lines, because a change of height would resize the map in the middle of a scrub. */
export function CursorReadout({ plan, route, cursor, sizeClass }: CursorReadoutProps) {
  const formatter = useFormatter();
  const distanceM = useStore(cursor.state, (state) => state.distanceM);
  const isCompact = sizeClass === 'compact';
  // Only a tablet has room for the time of day beside the profile's buttons.
  const startLocalTime = sizeClass === 'wide' ? plan.startLocalTime : null;
  const plannedTime = isCompact
    ? null
    : describePlannedTime({ ...plan, startLocalTime }, route, distanceM);

  return (
    <View accessible style={layout.fill}>
      <Text variant="caption" color={colors.muted} numberOfLines={1}>
        <Text variant="label">{formatPosition(distanceM, formatter)}</Text>
        {plannedTime !== null && ` · ${plannedTime}`}
      </Text>
      <Text variant="caption" color={colors.muted} numberOfLines={1}>
        {describeTerrain(route, distanceM, formatter, isCompact ? 'terse' : 'full')}
      </Text>
    </View>
  );
}
