import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TimelinePoint } from '@/src/plan/timeline/timeline';
import { colors } from '@/src/theme';

import { timelineMetrics } from './metrics';
import { TimelineRow } from './TimelineRow';

interface EndpointRowProps {
  type: 'start' | 'finish';
  point: TimelinePoint;
  description?: string | null;
}

export function EndpointRow({ type, point, description }: EndpointRowProps) {
  const { t } = useTranslation();
  const isFinish = type === 'finish';
  return (
    <View accessible style={styles.row}>
      <TimelineRow
        point={point}
        title={t(`timeline.${type}`)}
        icon={isFinish ? 'flag' : 'play'}
        color={colors.text}
        isLast={isFinish}
      >
        {!!description && (
          <Text variant="caption" color={colors.muted}>
            {description}
          </Text>
        )}
      </TimelineRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: timelineMetrics.actionsWidth },
});
