import { StyleSheet } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LabelStack } from '@/components/ui/LabelStack';
import { useFormatter } from '@/hooks/useSettings';
import type { CueContent } from '@/src/plan/cue';
import { describeAction, summarizeDelivery } from '@/src/plan/delivery/actionText';
import { colors } from '@/src/theme';

export function PresetCard({ content, actionIcon }: { content: CueContent; actionIcon: IconName }) {
  const formatter = useFormatter();
  const { action, detail } = describeAction(content, formatter);
  const summary =
    [action, detail].filter(Boolean).join(' · ') || summarizeDelivery(content, formatter);
  return (
    <Card style={styles.card}>
      <CueKindAvatar kind={content.kind} />
      <LabelStack title={content.title} description={summary} />
      <Icon name={actionIcon} size={18} color={colors.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
});
