import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useInputDelay } from '@/hooks/useInputDelay';
import type { DeliveryText } from '@/src/plan/delivery/deliveryTemplate';
import { colors, cueKindColors, spacing } from '@/src/theme';

import { CueCardChecklist } from './CueCardChecklist';
import { CueCardFacts } from './CueCardFacts';
import { CueCardHeadline } from './CueCardHeadline';

interface CueCardProps {
  delivery: DeliveryText;
  /** Indexes into `delivery.checklist`. */
  checkedIndexes: readonly number[];
  onToggleItem: (index: number) => void;
  onDismiss: () => void;
  /** Called on any touch, so that the owner can postpone an automatic dismissal. */
  onInteract?: () => void;
  /** The number of cards queued behind this one. */
  queuedCount?: number;
}

/** A fired cue, sized to be read at arm's length. Fills its parent. */
export function CueCard({
  delivery,
  checkedIndexes,
  onToggleItem,
  onDismiss,
  onInteract,
  queuedCount = 0,
}: CueCardProps) {
  const { t } = useTranslation();
  const inputDelayStyle = useInputDelay();
  const { kind, checklist, facts } = delivery;

  return (
    <View
      role="region"
      aria-label={t('delivery.card.label')}
      onTouchStart={onInteract}
      style={[styles.card, layout.column]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <CueCardHeadline delivery={delivery} />
        {checklist.length > 0 && (
          <CueCardChecklist
            items={checklist}
            checkedIndexes={checkedIndexes}
            onToggleItem={onToggleItem}
          />
        )}
        {facts.length > 0 && <CueCardFacts facts={facts} />}
      </ScrollView>
      <Footer>
        {queuedCount > 0 && (
          <Text variant="label" color={colors.muted} isCentered>
            {t('delivery.card.queued', { count: queuedCount })}
          </Text>
        )}
        <Button
          label={t('delivery.card.dismiss')}
          icon="checkmark"
          variant="filled"
          color={cueKindColors[kind]}
          onPress={onDismiss}
          style={[styles.dismissButton, inputDelayStyle]}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  dismissButton: { minHeight: 64 },
});
