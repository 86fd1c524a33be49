import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Plan } from '@/src/plan/plan';
import { colors, spacing } from '@/src/theme';

import { activityIcons } from './activityIcons';
import { ProfileThumbnail, type ThumbnailPlan } from './ProfileThumbnail';

interface CourseCardProps {
  plan: ThumbnailPlan & Pick<Plan, 'name' | 'activity'>;
  subtitle: string;
  badge: ReactNode;
  /** The figures below the profile. */
  children: ReactNode;
}

export function CourseCard({ plan, subtitle, badge, children }: CourseCardProps) {
  return (
    <Card style={styles.card}>
      <Row>
        <IconAvatar icon={activityIcons[plan.activity]} />
        <Row style={styles.heading}>
          <View style={styles.name}>
            <Text variant="heading" numberOfLines={2}>
              {plan.name}
            </Text>
            <Text variant="caption" color={colors.muted}>
              {subtitle}
            </Text>
          </View>
          {badge}
        </Row>
      </Row>
      <ProfileThumbnail plan={plan} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  name: { flexShrink: 1 },
});
