import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import { useFormatter } from '@/hooks/useSettings';
import {
  getEntryTimeS,
  type HistoryEntry,
  listFiredCues,
} from '@/src/guidance/history/historyEntry';
import { formatHoursMinutesSeconds } from '@/src/plan/units/format';

export function EntryStats({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const cueCounts = { count: listFiredCues(entry).length, total: entry.cues.length };

  return (
    <StatRow
      stats={[
        { label: t('common.distance'), value: formatDistance(entry.coveredM) },
        {
          label: t(entry.endSplit.raceTimeS === null ? 'history.guidedTime' : 'history.raceTime'),
          value: formatHoursMinutesSeconds(getEntryTimeS(entry)),
        },
        { label: t('history.cuesFired'), value: t('guidance.countOfTotal', cueCounts) },
      ]}
    />
  );
}
