import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { activityIcons } from '@/components/plan/activityIcons';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { formatEntryDate, type HistoryEntry } from '@/src/guidance/history/historyEntry';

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
      label={entry.planName}
      description={`${date}, ${endReason}`}
      deleteLabel={t('history.deleteNamed', { name: entry.planName })}
      onPress={onPress}
      onDelete={onDelete}
    >
      <Card>
        <Row style={styles.heading}>
          <IconAvatar icon={activityIcons[entry.activity]} />
          <LabelStack title={entry.planName} description={date} />
          <Badge label={endReason} {...endReasonAppearances[entry.endReason]} />
        </Row>
        <EntryStats entry={entry} />
      </Card>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 12 },
});
