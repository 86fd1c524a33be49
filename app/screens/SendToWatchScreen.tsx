import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RootNavigation, ScreenProps } from '@/app/navigation/routes';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { PayloadSummary } from '@/components/watch/PayloadSummary';
import { RaceDaySteps } from '@/components/watch/RaceDaySteps';
import { TransferButton } from '@/components/watch/TransferButton';
import { TransferStatus } from '@/components/watch/TransferStatus';
import { WatchUnavailable } from '@/components/watch/WatchUnavailable';
import { useSendToWatch, useWatchConnection, useWatchStatus } from '@/hooks/useWatch';

export function SendToWatchScreen({ route }: ScreenProps<'SendToWatch'>) {
  return (
    <PlanLoader planId={route.params.planId}>
      {(loadedPlan) => <SendToWatch {...loadedPlan} />}
    </PlanLoader>
  );
}

function SendToWatch({ plan, route }: LoadedPlan) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const connection = useWatchConnection();
  const status = useWatchStatus(plan);
  const sendPlan = useSendToWatch(plan, route);
  const params = { planId: plan.id };

  const renderPhoneGuidanceButton = (variant: 'filled' | 'tinted') => (
    <Button
      label={t('watch.startPhoneGuidance')}
      icon="play"
      variant={variant}
      onPress={() => navigation.replace('Readiness', params)}
    />
  );

  return (
    <Screen>
      <Header title={t('watch.title')} subtitle={plan.name} />
      {connection.status === 'ready' ? (
        <>
          <ScrollContent>
            <TransferStatus status={status} />
            <PayloadSummary
              plan={plan}
              onEditMetricAlert={() => navigation.navigate('MetricAlert', params)}
            />
            {status.type !== 'failed' && <RaceDaySteps />}
          </ScrollContent>
          <Footer>
            {status.type === 'failed' && renderPhoneGuidanceButton('tinted')}
            <TransferButton status={status} onSend={sendPlan} onDone={navigation.goBack} />
          </Footer>
        </>
      ) : (
        <>
          <ScrollContent>
            <WatchUnavailable status={connection.status} />
          </ScrollContent>
          <Footer>{renderPhoneGuidanceButton('filled')}</Footer>
        </>
      )}
    </Screen>
  );
}
