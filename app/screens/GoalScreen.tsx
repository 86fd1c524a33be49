import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { GoalFields } from '@/components/goal/GoalFields';
import { GoalNotices } from '@/components/goal/GoalNotices';
import { SplitsTable } from '@/components/goal/SplitsTable';
import { StartTimeField } from '@/components/goal/StartTimeField';
import { StopField } from '@/components/goal/StopField';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useGoalForm } from '@/hooks/useGoalForm';
import { useEditPlan } from '@/hooks/usePlans';
import { useServices } from '@/hooks/useRuntime';
import { useFormatter } from '@/hooks/useSettings';
import { saveGoal } from '@/src/plan/pacing/goal';
import { createSchedule } from '@/src/plan/pacing/schedule';
import { colors } from '@/src/theme';

export function GoalScreen({ route: { params } }: ScreenProps<'Goal'>) {
  return (
    <PlanLoader planId={params.planId}>{(loadedPlan) => <GoalEditor {...loadedPlan} />}</PlanLoader>
  );
}

function GoalEditor({ plan, route }: LoadedPlan) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { formatDistance } = useFormatter();
  const { control, handleSubmit, isDirty, draftPlan } = useGoalForm(plan);
  const { mutate, isPending, isSuccess } = useEditPlan(plan.id);
  const startLocalTime = useWatch({ control, name: 'startLocalTime' });
  const isSaving = isPending || isSuccess;
  const schedule = draftPlan && createSchedule(draftPlan, route);

  const submitGoal = handleSubmit((goal) =>
    mutate((latestPlan) => saveGoal(latestPlan, route, goal, createId)),
  );
  const clearGoal = () =>
    mutate((latestPlan) => ({ ...latestPlan, goalTimeS: null, startLocalTime }));

  return (
    <Screen>
      <Header
        title={t('goal.title')}
        subtitle={`${t(`common.activity.${plan.activity}`)} · ${formatDistance(plan.distanceM)}`}
      />
      <ScrollContent>
        <Card>
          <GoalFields control={control} plan={plan} schedule={schedule} />
          <StopField control={control} plan={plan} />
        </Card>
        <Card>
          <StartTimeField control={control} plan={plan} />
        </Card>
        {draftPlan && <GoalNotices plan={plan} draftPlan={draftPlan} route={route} />}
        {schedule && <SplitsTable plan={draftPlan} route={route} schedule={schedule} />}
      </ScrollContent>
      <Footer>
        <Row>
          {plan.goalTimeS !== null && !isSaving && (
            <Button label={t('goal.clear')} color={colors.danger} onPress={clearGoal} />
          )}
          <Button
            variant="filled"
            label={t('common.save')}
            isDisabled={!isDirty}
            isBusy={isSaving}
            onPress={submitGoal}
            style={layout.fill}
          />
        </Row>
      </Footer>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} isSaved={isSuccess} />
    </Screen>
  );
}
