import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { FinishedSummary } from '@/components/guidance/history/FinishedSummary';
import { LiveGuidance } from '@/components/guidance/live/LiveGuidance';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGuidanceState } from '@/hooks/useGuidance';

export function GuidanceScreen({ navigation }: ScreenProps<'Guidance'>) {
  const { t } = useTranslation();
  const active = useGuidanceState((state) => state.active);
  const lastEntry = useGuidanceState((state) => state.lastEntry);

  return (
    <Screen>
      {active && <LiveGuidance active={active} />}
      {lastEntry && <FinishedSummary entry={lastEntry} onDone={navigation.goBack} />}
      {!active && !lastEntry && (
        <>
          <Header title={t('guidance.title')} isModal />
          <EmptyState
            icon="navigate"
            title={t('guidance.notRunning.title')}
            message={t('guidance.notRunning.message')}
          />
        </>
      )}
    </Screen>
  );
}
