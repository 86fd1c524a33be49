import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/src/theme';

export function NotificationPreview({ title, body }: { title: string; body: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.banner}>
      <Row style={styles.source}>
        <Icon name="notifications" size={12} color={colors.muted} />
        <Text variant="micro" color={colors.muted}>
          {t('cueForm.preview.notificationCaption')}
        </Text>
      </Row>
      <View role="group" aria-label={t('cueForm.preview.notification')}>
        <Text variant="label">{title}</Text>
        {!!body && <Text variant="caption">{body}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    flexBasis: 150,
    gap: 6,
    padding: 12,
    backgroundColor: colors.raised,
    borderRadius: radii.lg,
  },
  source: { gap: spacing.xs },
});
