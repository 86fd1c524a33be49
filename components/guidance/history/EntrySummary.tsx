import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/route/ElevationProfile';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { HistoryEntry } from '@/src/guidance/history/historyEntry';
import { getThumbnailRoute } from '@/src/plan/plan';
import { spacing } from '@/src/theme';

import { CueResultRow } from './CueResultRow';
import { EntryHero } from './EntryHero';
import { EntryStats } from './EntryStats';

const PROFILE_HEIGHT = 124;

function SummaryHeader({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const pins = entry.cues.map((cue) => ({ ...cue, isDimmed: cue.outcome !== 'fired' }));
  return (
    <View style={styles.header}>
      <EntryHero entry={entry} />
      {entry.endReason === 'plan_deleted' && <Notice message={t('history.planDeleted')} />}
      <Card>
        <ElevationProfile
          route={getThumbnailRoute(entry.plan)}
          cues={pins}
          height={PROFILE_HEIGHT}
        />
        <EntryStats entry={entry} />
      </Card>
      {entry.cues.length > 0 && (
        <Text variant="heading" role="heading">
          {t('common.cues')}
        </Text>
      )}
    </View>
  );
}

export function EntrySummary({ entry }: { entry: HistoryEntry }) {
  return (
    <FlashList
      tabIndex={0}
      data={entry.cues}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CueResultRow result={item} startedAtMs={entry.startedAtMs} />}
      ListHeaderComponent={<SummaryHeader entry={entry} />}
      contentContainerStyle={layout.listContent}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
});
