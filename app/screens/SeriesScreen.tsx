import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RootNavigation, ScreenProps } from '@/app/navigation/routes';
import { CueFormFields } from '@/components/cue/form/CueFormFields';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { CrowdingNotice } from '@/components/series/CrowdingNotice';
import { SeriesFooter } from '@/components/series/SeriesFooter';
import { SeriesNotice } from '@/components/series/SeriesNotice';
import { SeriesPreview } from '@/components/series/SeriesPreview';
import { SeriesRuleFields } from '@/components/series/SeriesRuleFields';
import { SteepGradeSwitch } from '@/components/series/SteepGradeSwitch';
import { useSeriesEditor } from '@/components/series/useSeriesEditor';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { MAX_CUE_COUNT } from '@/src/plan/plan';
import { hasElevation } from '@/src/route/elevation';

export function SeriesScreen({ route: { params } }: ScreenProps<'Series'>) {
  return (
    <PlanLoader planId={params.planId}>
      {(loadedPlan) => <SeriesEditor {...loadedPlan} seriesId={params.seriesId} />}
    </PlanLoader>
  );
}

function SeriesEditor({ plan, route, seriesId }: LoadedPlan & { seriesId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const editor = useSeriesEditor(plan, route, seriesId);
  const { cueForm, ruleControl, draftRule, seriesLayout, previewCues, otherCues, isNew } = editor;

  return (
    <Screen>
      <Header title={t(isNew ? 'series.newTitle' : 'series.editTitle')} subtitle={plan.name} />
      <ScrollContent>
        {editor.hasDiverged && <Notice message={t('series.modified')} />}
        <SeriesPreview
          route={route}
          capacity={MAX_CUE_COUNT - otherCues.length}
          content={cueForm.content}
          rule={draftRule}
          cues={previewCues}
        />
        <SeriesRuleFields control={ruleControl} />
        {seriesLayout && <SeriesNotice seriesLayout={seriesLayout} needsGoal={editor.needsGoal} />}
        <CrowdingNotice cues={previewCues} otherCues={otherCues} />
        {hasElevation(route) && (
          <SteepGradeSwitch
            control={ruleControl}
            activity={plan.activity}
            seriesLayout={seriesLayout}
          />
        )}
        <Text variant="heading" role="heading">
          {t('series.eachCue')}
        </Text>
        <CueFormFields
          form={cueForm}
          plan={{ ...plan, cues: otherCues }}
          route={route}
          distanceM={previewCues[0]?.distanceFromStartM ?? 0}
        />
      </ScrollContent>
      <SeriesFooter
        editor={editor}
        onSetGoal={() => navigation.navigate('Goal', { planId: plan.id })}
      />
      <UnsavedChangesGuard hasUnsavedChanges={editor.isDirty} isSaved={editor.isSaved} />
    </Screen>
  );
}
