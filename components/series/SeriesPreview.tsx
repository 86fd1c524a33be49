import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { ElevationProfile } from '@/components/route/ElevationProfile';
import { Card } from '@/components/ui/Card';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { Cue, CueContent } from '@/src/plan/cue';
import type { SeriesRule } from '@/src/plan/series/seriesLayout';
import { describeRule } from '@/src/plan/series/seriesText';
import type { Route } from '@/src/route/route';
import { colors, spacing } from '@/src/theme';

interface SeriesPreviewProps {
  route: Route;
  content: CueContent;
  rule: SeriesRule | null;
  cues: readonly Cue[];
  capacity: number;
}

export function SeriesPreview({ route, content, rule, cues, capacity }: SeriesPreviewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <Card style={styles.card}>
      <Row accessible>
        <CueKindAvatar kind={content.kind} />
        <LabelStack
          title={
            rule ? describeRule(content.title, rule.interval, formatter) : t('series.incomplete')
          }
          description={t('series.count', { count: cues.length, capacity })}
        />
      </Row>
      <ElevationProfile route={route} cues={cues} height={124} />
      <FlatList
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={cues}
        contentContainerStyle={styles.cues}
        renderItem={({ item }) => (
          <View accessible>
            <Text variant="caption" color={colors.muted}>
              {item.title}
            </Text>
            <Text variant="label">{formatter.formatDistance(item.distanceFromStartM)}</Text>
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  // The height is reserved, so that the fields below do not move while a value is being typed.
  cues: { minHeight: 36, gap: spacing.md },
});
