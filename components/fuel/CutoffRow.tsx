import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import { formatCutoff } from '@/src/plan/cutoffs';
import type { CutoffCheck } from '@/src/plan/fuel/fuelSummary';
import { colors } from '@/src/theme';

export function CutoffRow({ cue, cutoff, isResolved, marginS }: CutoffCheck) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const description = t(`fuel.cutoffs.description.${cutoff.type}`, {
    distance: formatter.formatDistance(cue.distanceFromStartM),
    time: formatCutoff(cutoff, formatter),
  });

  return (
    <Row accessible role="group">
      <LabelStack title={cue.title} description={description} />
      {marginS === null ? (
        <Text variant="caption" color={colors.warning} style={styles.requirement}>
          {t(isResolved ? 'fuel.cutoffs.needsGoal' : 'fuel.cutoffs.needsStart')}
        </Text>
      ) : (
        <View style={styles.margin}>
          <Text variant="figure" color={marginS < 0 ? colors.danger : colors.success}>
            {formatter.formatDuration(Math.abs(marginS))}
          </Text>
          <Text variant="caption" color={colors.muted}>
            {t(marginS < 0 ? 'fuel.cutoffs.late' : 'fuel.cutoffs.inHand')}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  margin: { alignItems: 'flex-end' },
  requirement: { maxWidth: '35%', textAlign: 'right' },
});
