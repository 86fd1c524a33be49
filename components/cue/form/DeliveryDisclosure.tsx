import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LabelStack } from '@/components/ui/LabelStack';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useSettings';
import { summarizeDelivery } from '@/src/plan/delivery/actionText';
import { colors, radii, spacing } from '@/src/theme';

import type { CueForm } from './useCueForm';

export function DeliveryDisclosure({ form, children }: { form: CueForm; children: ReactNode }) {
  const { t } = useTranslation();
  const summary = summarizeDelivery(form.content, useFormatter());
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors } = useFormState({ control: form.control });

  // An error in the action blocks saving, so it must stay visible.
  if (!isExpanded && errors[form.content.kind]) setIsExpanded(true);

  return (
    <>
      <Touchable
        label={t('cueForm.delivery')}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="options" size={22} color={colors.accent} />
        <LabelStack title={t('cueForm.delivery')} description={summary} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={colors.muted} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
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
