import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { CuePreviewProfile } from '@/components/plan/CuePreviewProfile';
import { Card } from '@/components/ui/Card';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useSettings';
import type { Cue, CueContent } from '@/src/plan/cue';
import { MAX_CUE_COUNT } from '@/src/plan/plan';
import type { SeriesRule } from '@/src/plan/series/seriesLayout';
import { describeRule, describeSpan } from '@/src/plan/series/seriesText';
import type { Route } from '@/src/route/route';

interface SeriesPreviewProps {
  route: Route;
  otherCues: readonly Cue[];
  content: CueContent;
  rule: SeriesRule | null;
  distancesM: readonly number[];
}

export function SeriesPreview({ route, otherCues, content, rule, distancesM }: SeriesPreviewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const capacity = t('series.capacity', { count: MAX_CUE_COUNT - otherCues.length });

  return (
    <Card style={styles.card}>
      <Row accessible>
        <CueKindAvatar kind={content.kind} />
        <LabelStack
          title={
            rule ? describeRule(content.title, rule.interval, formatter) : t('series.incomplete')
          }
          description={`${describeSpan(distancesM, formatter)} · ${capacity}`}
        />
      </Row>
      <CuePreviewProfile
        route={route}
        existingCues={otherCues}
        newCues={distancesM.map((distanceFromStartM) => ({ content, distanceFromStartM }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
});
