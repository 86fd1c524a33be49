import { type ReactNode, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LabelStack } from '@/components/ui/LabelStack';
import { useScrollToOffset } from '@/components/ui/ScrollContent';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useSettings';
import { summarizeDelivery } from '@/src/plan/delivery/actionText';
import { colors, radii, spacing } from '@/src/theme';

import type { CueForm } from './useCueForm';

/** Space above the expanded fields that keeps the header in view. */
const HEADER_CLEARANCE = 80;

export function DeliveryDisclosure({ form, children }: { form: CueForm; children: ReactNode }) {
  const { t } = useTranslation();
  const summary = summarizeDelivery(form.content, useFormatter());
  const scrollToOffset = useScrollToOffset();
  const isScrollPendingRef = useRef(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [lastSubmitCount, setLastSubmitCount] = useState(0);
  const { errors, submitCount } = useFormState({ control: form.control });

  // A submit that fails on a collapsed field reveals it.
  if (submitCount !== lastSubmitCount) {
    setLastSubmitCount(submitCount);
    if (errors[form.content.kind]) setIsExpanded(true);
  }

  function toggleFields() {
    isScrollPendingRef.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function scrollToFields({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (isScrollPendingRef.current) scrollToOffset(layout.y - HEADER_CLEARANCE);
    isScrollPendingRef.current = false;
  }

  return (
    <>
      <Touchable
        label={t('cueForm.delivery')}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={toggleFields}
        style={styles.header}
      >
        <Icon name="options" size={22} color={colors.accent} />
        <LabelStack title={t('cueForm.delivery')} description={summary} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={colors.muted} />
      </Touchable>
      {isExpanded && (
        <View onLayout={scrollToFields} style={styles.fields}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.md,
  },
});
