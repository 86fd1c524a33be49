import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { TimelinePoint } from '@/src/plan/timeline/timeline';
import { formatHoursMinutes } from '@/src/plan/units/format';
import { colors, sizes } from '@/src/theme';

import { IconFigure } from './IconFigure';
import { timelineMetrics } from './metrics';
import { Rail } from './Rail';

interface TimelineRowProps {
  point: TimelinePoint;
  title: string;
  icon: IconName;
  color: string;
  isLast?: boolean;
  /** Lines below the title. */
  children?: ReactNode;
}

export function TimelineRow({
  point,
  title,
  icon,
  color,
  isLast = false,
  children,
}: TimelineRowProps) {
  const { formatDistance } = useFormatter();
  const { distanceM, elapsedS, timeOfDay } = point;

  return (
    <View style={styles.row}>
      <View>
        <IconAvatar icon={icon} color={color} size={timelineMetrics.avatarSize} />
        {!isLast && <Rail />}
      </View>
      <View style={[layout.fill, styles.text]}>
        <Text variant="strong">{title}</Text>
        {children}
      </View>
      <View style={[styles.text, styles.figures]}>
        <Text variant="figure">{formatDistance(distanceM)}</Text>
        {elapsedS !== null && (
          <IconFigure icon="stopwatch-outline" value={formatHoursMinutes(elapsedS)} />
        )}
        {timeOfDay !== null && (
          <Text variant="caption" color={colors.accent}>
            {timeOfDay}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, since a swipe slides the row over its Delete button.
  row: {
    flexDirection: 'row',
    gap: timelineMetrics.gap,
    minHeight: sizes.touchTarget,
    backgroundColor: colors.background,
  },
  text: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: timelineMetrics.avatarSize,
  },
  figures: { alignItems: 'flex-end' },
});
