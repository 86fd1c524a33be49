import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { IntakeGap } from '@/src/plan/fuel/fuelSummary';
import { colors, cueKindColors, radii, spacing } from '@/src/theme';

interface GapRowProps {
  kind: 'nutrition' | 'drink';
  gap: IntakeGap;
  routeDistanceM: number;
}

/** A gap's length, over a track that marks where it lies on the course. */
export function GapRow({ kind, gap: { fromM, toM, durationS }, routeDistanceM }: GapRowProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();
  const length = formatDistance(toM - fromM);
  const getPercent = (distanceM: number) => `${(100 * distanceM) / routeDistanceM}%` as const;
  const extent = { left: getPercent(fromM), width: getPercent(toM - fromM) };

  return (
    <View accessible role="group" style={styles.container}>
      <Row style={styles.row}>
        <CueKindAvatar kind={kind} size={36} />
        <LabelStack
          title={t(`fuel.gaps.${kind}`)}
          description={t('fuel.range', { from: formatDistance(fromM), to: formatDistance(toM) })}
        />
        <View style={styles.figures}>
          <Text variant="figure">{durationS === null ? length : formatDuration(durationS)}</Text>
          {durationS !== null && (
            <Text variant="caption" color={colors.muted}>
              {length}
            </Text>
          )}
        </View>
      </Row>
      <View style={styles.track}>
        <View style={[styles.track, extent, { backgroundColor: cueKindColors[kind] }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.xs },
  row: { gap: 12 },
  figures: { alignItems: 'flex-end' },
  track: { height: 6, backgroundColor: colors.border, borderRadius: radii.pill },
});
