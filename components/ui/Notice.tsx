import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/src/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { color: colors.accent, icon: 'information-circle' },
  success: { color: colors.success, icon: 'checkmark-circle' },
  warning: { color: colors.warning, icon: 'warning' },
  error: { color: colors.danger, icon: 'alert-circle' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', children }: NoticeProps) {
  const { color, icon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.35) },
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.content}>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: 12,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 6 },
});
