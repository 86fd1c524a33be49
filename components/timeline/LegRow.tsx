import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import { MIN_CUE_SPACING_M } from '@/src/plan/placing';
import type { TimelineLeg } from '@/src/plan/timeline/timeline';
import { colors, radii, spacing } from '@/src/theme';

import { IconFigure } from './IconFigure';
import { Rail } from './Rail';

/** The distance, climb and planned time between two rows. */
export function LegRow({ leg, isCrowded = false }: { leg: TimelineLeg; isCrowded?: boolean }) {
  const { t } = useTranslation();
  const { formatDuration, formatLength, formatProximity } = useFormatter();
  const distance = formatProximity(leg.distanceM);
  const ascent = leg.ascentM >= 1 ? formatLength(leg.ascentM) : null;
  const descent = leg.descentM >= 1 ? formatLength(leg.descentM) : null;
  const extent = leg.movingTimeS ? `${distance} · ${formatDuration(leg.movingTimeS)}` : distance;
  const summary = isCrowded
    ? t('timeline.crowded', { spacing: formatLength(MIN_CUE_SPACING_M) })
    : extent;
  const spokenParts = [
    summary,
    ascent && t('timeline.legAscent', { length: ascent }),
    descent && t('timeline.legDescent', { length: descent }),
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View>
        <Rail />
      </View>
      <View style={styles.figures}>
        <Text variant="caption" color={isCrowded ? colors.warning : colors.muted}>
          {summary}
        </Text>
        {ascent !== null && <IconFigure icon="arrow-up" value={ascent} />}
        {descent !== null && <IconFigure icon="arrow-down" value={descent} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    backgroundColor: colors.card,
    borderRadius: radii.sm,
  },
});
