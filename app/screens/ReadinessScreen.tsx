import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ReadinessForm } from '@/components/guidance/readiness/ReadinessForm';
import { ReturnToGuidanceButton } from '@/components/guidance/ReturnToGuidanceButton';
import { PlanLoader } from '@/components/plan/PlanLoader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGuidanceState } from '@/hooks/useGuidance';
import { colors } from '@/src/theme';

export function ReadinessScreen({ navigation, route: { params } }: ScreenProps<'Readiness'>) {
  const { t } = useTranslation();
  const runningPlanName = useGuidanceState(({ active }) => active?.plan.name);
  // A session that this screen starts is not a conflict.
  const [wasRunningOnOpen] = useState(runningPlanName !== undefined);
  const openGuidance = () => navigation.replace('Guidance');

  return (
    <PlanLoader planId={params.planId}>
      {({ plan, route }) => (
        <Screen>
          <Header title={t('readiness.title')} subtitle={plan.name} />
          {wasRunningOnOpen && runningPlanName ? (
            <EmptyState
              icon="navigate"
              color={colors.success}
              title={t('readiness.sessionRunning.title')}
              message={t('readiness.sessionRunning.message', { name: runningPlanName })}
            >
              <ReturnToGuidanceButton onPress={openGuidance} />
            </EmptyState>
          ) : (
            <ReadinessForm plan={plan} route={route} onStarted={openGuidance} />
          )}
        </Screen>
      )}
    </PlanLoader>
  );
}
