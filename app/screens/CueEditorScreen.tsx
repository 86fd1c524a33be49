import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootNavigation, ScreenProps } from '@/app/navigation/routes';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { CueEditor } from '@/components/route/editor/CueEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSettings } from '@/hooks/useSettings';
import type { Cue } from '@/src/plan/cue';
import { type CueTarget, resolveCueTarget } from '@/src/plan/placing';
import { suggestCopyDistanceM } from '@/src/plan/timeline/suggestedDistance';

export function CueEditorScreen({ route: { params } }: ScreenProps<'CueEditor'>) {
  return (
    <PlanLoader planId={params.planId}>
      {(loadedPlan) => <LoadedCueEditor {...loadedPlan} target={params} />}
    </PlanLoader>
  );
}

function LoadedCueEditor({ plan, route, target }: LoadedPlan & { target: CueTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { defaultRadiusM, units } = useSettings();
  const [source, setSource] = useState(() => resolveCueTarget(target, plan.cues, defaultRadiusM));

  function editCopy(cue: Cue) {
    setSource({
      storedCue: null,
      content: cue,
      distancesM: [suggestCopyDistanceM(plan, cue, units)],
    });
  }

  if (!source) {
    return (
      <Screen>
        <Header title={t('cueEditor.editTitle')} isModal />
        <EmptyState
          icon="location"
          title={t('cueEditor.missing.title')}
          message={t('cueEditor.missing.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen isFullWidth>
      <CueEditor
        key={source.storedCue?.id}
        plan={plan}
        route={route}
        source={source}
        onClose={navigation.goBack}
        onDuplicate={editCopy}
        // Saving a series regenerates its cues, so this editor must not stay below it.
        onEditSeries={(seriesId) => navigation.replace('Series', { planId: plan.id, seriesId })}
      />
    </Screen>
  );
}
