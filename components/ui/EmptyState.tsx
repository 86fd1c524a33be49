import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/src/theme';

import type { IconName } from './Icon';
import { IconAvatar } from './IconAvatar';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, color, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconAvatar icon={icon} color={color} size={72} />
      <Text variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color={colors.muted} isCentered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  title: { marginTop: spacing.sm },
  actions: { width: '100%', maxWidth: 360, gap: spacing.sm, marginTop: spacing.md },
});
