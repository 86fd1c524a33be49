import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ElevationProfile } from '@/components/route/ElevationProfile';
import { useGuidanceState } from '@/hooks/useGuidance';
import { useServices } from '@/hooks/useRuntime';
import { listPendingCues } from '@/src/guidance/view/outlook';
import type { Cue } from '@/src/plan/cue';
import type { Route } from '@/src/route/route';
import { radii } from '@/src/theme';

const PROFILE_HEIGHT = 124;
/** The map is reframed once per step, so that it does not move on every fix. */
const MAP_STEP_M = 500;
const MAP_BEHIND_M = 500;
const MAP_AHEAD_M = 3000;

interface CourseViewProps {
  route: Route;
  cues: readonly Cue[];
  positionM: number;
  showsMap: boolean;
}

export function CourseView({ route, cues, positionM, showsMap }: CourseViewProps) {
  const { RouteMapView } = useServices();
  // Compared shallowly, so that the pins are laid out again only when a cue's outcome changes.
  const pendingCues = useGuidanceState(
    useShallow(({ active }) => new Set(active ? listPendingCues(active) : [])),
  );
  const pins = cues.map((cue) => ({ ...cue, isDimmed: !pendingCues.has(cue) }));
  const anchorM = positionM - (positionM % MAP_STEP_M);
  const focusRange = {
    fromM: Math.max(0, anchorM - MAP_BEHIND_M),
    toM: Math.min(route.distanceM, anchorM + MAP_AHEAD_M),
  };

  if (!showsMap)
    return (
      <ElevationProfile route={route} cues={pins} positionM={positionM} height={PROFILE_HEIGHT} />
    );
  return (
    <View style={styles.map}>
      <RouteMapView route={route} cues={pins} positionM={positionM} focusRange={focusRange} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, overflow: 'hidden', borderRadius: radii.sm },
});
