import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { Row } from '@/components/ui/Row';
import { StatRow } from '@/components/ui/StatRow';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { WatchStatusBadge } from '@/components/watch/WatchStatusBadge';
import { useFormatter } from '@/hooks/useSettings';
import type { Plan } from '@/src/plan/plan';
import { colors, spacing } from '@/src/theme';

import { activityIcons } from './activityIcons';
import { ProfileThumbnail } from './ProfileThumbnail';

interface PlanCardProps {
  plan: Plan;
  onPress: () => void;
  onDelete: () => void;
}

export function PlanCard({ plan, onPress, onDelete }: PlanCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatLength } = useFormatter();

  const activity = t(`common.activity.${plan.activity}`);
  const distance = formatDistance(plan.distanceM);
  const hasElevation = plan.thumbnailElevationsM.some((elevationM) => elevationM !== null);
  const ascent = hasElevation ? formatLength(plan.ascentM) : t('plans.noElevation');

  return (
    <SwipeableRow
      label={plan.name}
      description={t('plans.cardSummary', { activity, distance, ascent, count: plan.cues.length })}
      deleteLabel={t('plans.delete.label', { name: plan.name })}
      onPress={onPress}
      onDelete={onDelete}
    >
      <Card style={styles.card}>
        <Row>
          <IconAvatar icon={activityIcons[plan.activity]} />
          <Row style={styles.heading}>
            <View style={styles.name}>
              <Text variant="heading" numberOfLines={2}>
                {plan.name}
              </Text>
              <Text variant="caption" color={colors.muted}>
                {plan.isSample ? t('plans.sampleActivity', { activity }) : activity}
              </Text>
            </View>
            <WatchStatusBadge plan={plan} />
          </Row>
        </Row>
        <ProfileThumbnail plan={plan} />
        <StatRow
          stats={[
            { label: t('common.distance'), value: distance },
            { label: t('common.ascent'), value: ascent },
            { label: t('common.cues'), value: String(plan.cues.length) },
          ]}
        />
      </Card>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  name: { flexShrink: 1 },
});
