import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { Button } from './Button';
import { Card } from './Card';
import { ModalHost } from './ModalHost';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a destructive action. Shown while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,

  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ModalHost label={title}>
      <Overlay alignment="center" onDismiss={onCancel}>
        <Card style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color={colors.muted}>{message}</Text>
          </ScrollView>
          <Button label={confirmLabel} variant="filled" color={colors.danger} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Card>
      </Overlay>
    </ModalHost>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    alignSelf: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xl,
    padding: spacing.lg,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
