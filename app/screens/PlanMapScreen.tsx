import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { RootNavigation } from '@/app/navigation/routes';
import type { LoadedPlan } from '@/components/plan/PlanLoader';
import { InteractiveProfile } from '@/components/route/InteractiveProfile';
import { CueGroupSheet } from '@/components/route/planMap/CueGroupSheet';
import { CursorReadout } from '@/components/route/planMap/CursorReadout';
import { PassSheet } from '@/components/route/planMap/PassSheet';
import { PlanActions } from '@/components/route/planMap/PlanActions';
import { PlanFigures } from '@/components/route/planMap/PlanFigures';
import { useCuePicking } from '@/components/route/planMap/useCuePicking';
import { usePlanCursor } from '@/components/route/planMap/usePlanCursor';
import { ProfileControls } from '@/components/route/profile/ProfileControls';
import { getSizeClass } from '@/components/route/sizeClass';
import { layout } from '@/components/ui/layout';
import { useIsGuiding } from '@/hooks/useGuidance';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useServices } from '@/hooks/useRuntime';
import { findClimbs } from '@/src/route/climbs';
import { spacing } from '@/src/theme';

const PROFILE_HEIGHTS = { compact: 124, regular: 172, wide: 260 };

export function PlanMapScreen({ plan, route }: LoadedPlan) {
  const navigation = useNavigation<RootNavigation>();
  const { RouteMapView } = useServices();
  const { size, onLayout } = useLayoutSize();
  const { cursor, viewport } = usePlanCursor(route);
  const isGuiding = useIsGuiding(plan.id);
  const params = { planId: plan.id };
  const { choice, cancelChoice, pickDistances, pickCue, handleMapTap, handleCuesPress } =
    useCuePicking(route, cursor, (target) =>
      navigation.navigate('CueEditor', { ...params, ...target }),
    );

  if (!size) return <View onLayout={onLayout} style={layout.fill} />;
  const sizeClass = getSizeClass(size);

  return (
    <View onLayout={onLayout} style={layout.fill}>
      <RouteMapView
        route={route}
        cues={plan.cues}
        focusRange={viewport.drawn}
        cursor={cursor}
        onTap={handleMapTap}
        onCuesPress={handleCuesPress}
      />
      <View style={styles[sizeClass]}>
        <PlanFigures
          plan={plan}
          route={route}
          sizeClass={sizeClass}
          onFuelPress={() => navigation.navigate('Fuel', params)}
        />
        <InteractiveProfile
          route={route}
          cues={plan.cues}
          viewport={viewport}
          cursor={cursor}
          height={PROFILE_HEIGHTS[sizeClass]}
          tintedRanges={findClimbs(route)}
          onTap={(distanceM) => pickDistances([distanceM])}
          onCuesPress={handleCuesPress}
        />
        <View style={styles.toolbar}>
          <CursorReadout plan={plan} route={route} cursor={cursor} sizeClass={sizeClass} />
          <ProfileControls route={route} viewport={viewport} cursor={cursor} canPan />
        </View>
        <PlanActions
          cursor={cursor}
          sizeClass={sizeClass}
          isGuiding={isGuiding}
          onAddCue={() => pickDistances([cursor.state.getState().distanceM])}
          onAddSeries={() => navigation.navigate('Series', params)}
          onSendToWatch={() => navigation.navigate('SendToWatch', params)}
          onStartGuidance={() =>
            isGuiding ? navigation.navigate('Guidance') : navigation.navigate('Readiness', params)
          }
        />
      </View>
      {choice?.type === 'pass' && (
        <PassSheet
          plan={plan}
          route={route}
          distancesM={choice.distancesM}
          onSelect={pickDistances}
          onClose={cancelChoice}
        />
      )}
      {choice?.type === 'cue' && (
        <CueGroupSheet cues={choice.cues} onSelect={pickCue} onClose={cancelChoice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  regular: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 12 },
  wide: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: spacing.xs,
  },
});
