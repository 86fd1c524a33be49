import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { Text } from '@/components/ui/Text';
import type { Delivery } from '@/src/plan/delivery/composeDelivery';
import { applyOpacity, colors, cueKindColors, spacing } from '@/src/theme';

/** Shows an introduction until the first alert. */
export function RehearsalAlertCard({ delivery }: { delivery?: Delivery }) {
  const { t } = useTranslation();
  const color = delivery ? cueKindColors[delivery.kind] : colors.accent;
  const { title, body } = delivery?.notification ?? {
    title: t('rehearsal.intro.title'),
    body: t('rehearsal.intro.body'),
  };
  const isReminder = delivery?.pattern === 'reminder';

  return (
    <Card
      role="status"
      aria-live="polite"
      aria-label={t('rehearsal.alert')}
      style={[
        styles.card,
        { borderColor: applyOpacity(color, 0.5) },
        isReminder ? styles.reminder : { backgroundColor: applyOpacity(color, 0.1) },
      ]}
    >
      {delivery ? (
        <CueKindAvatar kind={delivery.kind} size={48} />
      ) : (
        <IconAvatar icon="play" size={48} />
      )}
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {body !== '' && <Text isCentered>{body}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 188, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  reminder: { borderStyle: 'dashed' },
});
