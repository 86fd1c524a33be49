import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RootNavigation, ScreenProps } from '@/app/navigation/routes';
import { CueFormFields } from '@/components/cue/form/CueFormFields';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { CrowdingNotice } from '@/components/series/CrowdingNotice';
import { SeriesNotice } from '@/components/series/SeriesNotice';
import { SeriesPreview } from '@/components/series/SeriesPreview';
import { SeriesRuleFields } from '@/components/series/SeriesRuleFields';
import { SteepGradeSwitch } from '@/components/series/SteepGradeSwitch';
import { useSeriesEditor } from '@/components/series/useSeriesEditor';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { MAX_CUE_COUNT } from '@/src/plan/plan';
import { hasElevation } from '@/src/route/elevation';
import { colors } from '@/src/theme';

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
        {seriesLayout && (
          <SeriesNotice
            seriesLayout={seriesLayout}
            needsGoal={draftRule?.interval.type === 'time' && plan.goalTimeS === null}
            onSetGoal={() => navigation.navigate('Goal', { planId: plan.id })}
          />
        )}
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
      <Footer>
        <Row>
          {!isNew && (
            <Button
              label={t('series.delete')}
              color={colors.danger}
              isDisabled={editor.isSaving}
              onPress={editor.deleteSeries}
            />
          )}
          <Button
            variant="filled"
            label={isNew ? t('timeline.addCues', { count: previewCues.length }) : t('common.save')}
            isDisabled={!cueForm.canSave || seriesLayout?.distancesM.length === 0}
            isBusy={editor.isSaving}
            onPress={editor.submitSeries}
            style={layout.fill}
          />
        </Row>
      </Footer>
      <UnsavedChangesGuard hasUnsavedChanges={editor.isDirty} isSaved={editor.isSaved} />
    </Screen>
  );
}
