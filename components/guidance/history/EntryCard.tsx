import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { activityIcons } from '@/components/plan/activityIcons';
import { ProfileThumbnail } from '@/components/plan/ProfileThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { Row } from '@/components/ui/Row';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import {
  formatEntryDate,
  type HistoryEntry,
  listFiredCues,
} from '@/src/guidance/history/historyEntry';
import { colors, spacing } from '@/src/theme';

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
      <Card style={styles.card}>
        <Row>
          <IconAvatar icon={activityIcons[entry.plan.activity]} />
          <Row style={styles.heading}>
            <View style={styles.name}>
              <Text variant="heading" numberOfLines={2}>
                {entry.plan.name}
              </Text>
              <Text variant="caption" color={colors.muted}>
                {date}
              </Text>
            </View>
            <Badge label={endReason} {...endReasonAppearances[entry.endReason]} />
          </Row>
        </Row>
        <ProfileThumbnail plan={{ ...entry.plan, cues: listFiredCues(entry) }} />
        <EntryStats entry={entry} />
      </Card>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  name: { flexShrink: 1 },
});
