import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/src/theme';

/** Progress through three steps: the file is queued, delivered, then acknowledged. */
export function TransferProgress({ isDelivered }: { isDelivered: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ProgressBar label={t('watch.progress.label')} fraction={isDelivered ? 2 / 3 : 1 / 3} />
      <Text variant="caption" color={colors.accent} isCentered>
        {t(isDelivered ? 'watch.progress.confirming' : 'watch.progress.transferring')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 260, gap: spacing.sm, marginTop: spacing.sm },
});
