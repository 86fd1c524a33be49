import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { PlanLoader } from '@/components/plan/PlanLoader';
import { RehearsalPlayer } from '@/components/rehearsal/RehearsalPlayer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function RehearsalScreen({ navigation, route: { params } }: ScreenProps<'Rehearsal'>) {
  const { t } = useTranslation();
  return (
    <PlanLoader planId={params.planId}>
      {({ plan, route }) => (
        <Screen>
          <Header title={t('rehearsal.title')} subtitle={plan.name} />
          {plan.cues.length > 0 ? (
            <RehearsalPlayer plan={plan} route={route} />
          ) : (
            <EmptyState
              icon="play-circle"
              title={t('rehearsal.empty.title')}
              message={t('rehearsal.empty.message')}
            >
              <Button
                label={t('rehearsal.empty.action')}
                variant="filled"
                onPress={navigation.goBack}
              />
            </EmptyState>
          )}
        </Screen>
      )}
    </PlanLoader>
  );
}
