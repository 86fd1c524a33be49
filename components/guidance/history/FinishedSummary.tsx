import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { useGuidanceState } from '@/hooks/useGuidance';
import { useRuntime } from '@/hooks/useRuntime';
import { formatEntryDate, type HistoryEntry } from '@/src/guidance/history/historyEntry';

import { EntrySummary } from './EntrySummary';

export function FinishedSummary({ entry, onDone }: { entry: HistoryEntry; onDone: () => void }) {
  const { t } = useTranslation();
  const { saveEntry } = useRuntime().guidance;
  const hasSaveFailed = useGuidanceState((state) => state.hasSaveFailed);

  return (
    <>
      <Header title={entry.plan.name} subtitle={formatEntryDate(entry)} isModal />
      <EntrySummary entry={entry} />
      <Footer>
        {hasSaveFailed && (
          <Notice
            tone="error"
            title={t('history.saveFailed.title')}
            message={t('history.saveFailed.message')}
          >
            <Button label={t('common.retry')} onPress={() => saveEntry(entry)} />
          </Notice>
        )}
        <Button label={t('common.done')} variant="filled" onPress={onDone} />
      </Footer>
    </>
  );
}
