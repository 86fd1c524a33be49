import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import { describeEntry } from '@/src/plan/timeline/entryText';
import type { TimelineEntry } from '@/src/plan/timeline/timeline';
import { colors, cueKindColors, sizes } from '@/src/theme';

import { timelineMetrics } from './metrics';
import { TimelineRow } from './TimelineRow';

interface CueRowProps {
  entry: TimelineEntry;
  onPress: () => void;
  onDelete: () => void;
  onOpenActions: () => void;
}

export function CueRow({ entry, onPress, onDelete, onOpenActions }: CueRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, kind, title } = entry.cue;
  const { summary, stop, cutoff, spokenDescription } = describeEntry(entry, formatter);

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <SwipeableRow
          key={id}
          label={`${title}, ${formatter.formatDistance(entry.distanceM)}`}
          description={spokenDescription}
          deleteLabel={t('timeline.deleteCue', { title })}
          onPress={onPress}
          onDelete={onDelete}
        >
          <TimelineRow
            point={entry}
            title={title}
            icon={cueKindIcons[kind]}
            color={cueKindColors[kind]}
          >
            <Text variant="caption" color={colors.muted} numberOfLines={2}>
              {summary}
            </Text>
            {stop !== null && <Text variant="caption">{stop}</Text>}
            {cutoff && (
              <Text variant="caption" color={cutoff.isMissed ? colors.danger : colors.success}>
                {cutoff.text}
              </Text>
            )}
          </TimelineRow>
        </SwipeableRow>
      </View>
      <IconButton
        label={t('timeline.actionsFor', { title })}
        icon="ellipsis-vertical"
        color={colors.placeholder}
        onPress={onOpenActions}
        style={styles.actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the list's side padding.
  row: { flexDirection: 'row', marginRight: timelineMetrics.actionsWidth - sizes.touchTarget },
  actions: { alignSelf: 'flex-start' },
});
