import { StyleSheet, View } from 'react-native';

import { useGuidanceState } from '@/hooks/useGuidance';
import { useServices } from '@/hooks/useRuntime';
import { getOffRouteCoordinate } from '@/src/guidance/view/directions';
import type { Route } from '@/src/route/route';
import type { PinnedCue } from '@/src/services/routeMap';
import { radii } from '@/src/theme';

/** The map is reframed once per step, so that it does not move on every fix. */
const FRAME_STEP_M = 500;
const FRAME_BEHIND_M = 500;
const FRAME_AHEAD_M = 3000;

interface CourseMapProps {
  route: Route;
  cues: readonly PinnedCue[];
  positionM: number;
}

/** The stretch of the course around the athlete. */
export function CourseMap({ route, cues, positionM }: CourseMapProps) {
  const { RouteMapView } = useServices();
  const offRouteCoordinate = useGuidanceState(
    ({ active }) => active && getOffRouteCoordinate(active),
  );
  const anchorM = positionM - (positionM % FRAME_STEP_M);
  const focusRange = {
    fromM: Math.max(0, anchorM - FRAME_BEHIND_M),
    toM: Math.min(route.distanceM, anchorM + FRAME_AHEAD_M),
  };

  return (
    <View style={styles.map}>
      <RouteMapView
        route={route}
        cues={cues}
        positionM={positionM}
        focusRange={focusRange}
        offRouteCoordinate={offRouteCoordinate ?? undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, overflow: 'hidden', borderRadius: radii.sm },
});
