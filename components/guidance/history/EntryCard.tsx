import { useTranslation } from 'react-i18next';

import { CourseCard } from '@/components/plan/CourseCard';
import { Badge } from '@/components/ui/Badge';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import {
  formatEntryDate,
  type HistoryEntry,
  listFiredCues,
} from '@/src/guidance/history/historyEntry';

import { endReasonAppearances } from './endReasons';
import { EntryStats } from './EntryStats';

interface EntryCardProps {
  entry: HistoryEntry;
  onPress: () => void;
  onDelete: () => void;
}

export function EntryCard({ entry, onPress, onDelete }: EntryCardProps) {
  const { t } = useTranslation();
  const date = formatEntryDate(entry);
  const endReason = t(`history.endReason.${entry.endReason}`);

  return (
    <SwipeableRow
      label={entry.plan.name}
      description={`${date}, ${endReason}`}
      deleteLabel={t('history.deleteNamed', { name: entry.plan.name })}
      onPress={onPress}
      onDelete={onDelete}
    >
      <CourseCard
        plan={{ ...entry.plan, cues: listFiredCues(entry) }}
        subtitle={date}
        badge={<Badge label={endReason} {...endReasonAppearances[entry.endReason]} />}
      >
        <EntryStats entry={entry} />
      </CourseCard>
    </SwipeableRow>
  );
}
