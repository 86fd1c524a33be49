import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RootNavigation, ScreenProps } from '@/app/navigation/routes';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { ElevationProfile } from '@/components/route/ElevationProfile';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { WaypointChecklist } from '@/components/waypoints/WaypointChecklist';
import { useSingleFlightEditPlan } from '@/hooks/usePlans';
import { useSettings } from '@/hooks/useSettings';
import { useWaypointSelection } from '@/hooks/useWaypointSelection';
import { createDefaultContent } from '@/src/plan/cueDefaults';
import { upsertCues } from '@/src/plan/cueEdits';
import { suggestCueDistanceM } from '@/src/plan/timeline/suggestedDistance';
import { showToast } from '@/src/store/toastStore';

export function WaypointsScreen({ route: { params } }: ScreenProps<'Waypoints'>) {
  const { t } = useTranslation();
  return (
    <PlanLoader planId={params.planId}>
      {(loadedPlan) => (
        <Screen>
          <Header title={t('waypoints.title')} subtitle={loadedPlan.plan.name} />
          {loadedPlan.waypoints.length > 0 ? (
            <WaypointPicker {...loadedPlan} />
          ) : (
            <NoWaypoints {...loadedPlan} />
          )}
        </Screen>
      )}
    </PlanLoader>
  );
}

function WaypointPicker({ plan, route, waypoints }: LoadedPlan) {
  const { t } = useTranslation();
  const selection = useWaypointSelection(route, waypoints, plan.cues);
  const { mutate, isPending, isSuccess } = useSingleFlightEditPlan(plan.id);
  const count = selection.selectedCount;

  const addCues = () =>
    mutate((latestPlan) => upsertCues(latestPlan, selection.createCues()), {
      onSuccess: () => showToast('success', t('timeline.addedCues', { count })),
    });

  return (
    <>
      <WaypointChecklist
        selection={selection}
        header={<ElevationProfile route={route} cues={selection.pins} />}
      />
      <Footer>
        <Button
          variant="filled"
          label={t('timeline.addCues', { count })}
          isDisabled={count === 0}
          isBusy={isPending || isSuccess}
          onPress={addCues}
        />
      </Footer>
      <UnsavedChangesGuard hasUnsavedChanges={selection.isDirty} isSaved={isSuccess} />
    </>
  );
}

function NoWaypoints({ plan }: LoadedPlan) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { defaultRadiusM, units } = useSettings();

  const addAidStation = () =>
    navigation.replace('CueEditor', {
      planId: plan.id,
      distancesM: [suggestCueDistanceM(plan, units)],
      initialContent: createDefaultContent('aid_station', defaultRadiusM),
    });

  return (
    <ScrollContent>
      <EmptyState
        icon="location"
        title={t('waypoints.empty.title')}
        message={t('waypoints.empty.message')}
      >
        <Button
          variant="filled"
          icon="add"
          label={t('waypoints.empty.action')}
          onPress={addAidStation}
        />
      </EmptyState>
    </ScrollContent>
  );
}
