import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/src/theme';

import { WatchIllustration } from './WatchIllustration';

interface WatchHeroProps {
  title: string;
  message: string;
  icon: IconName;
  color?: string;
  isBusy?: boolean;
  /** Details, shown below the message. */
  children?: ReactNode;
}

/** The state of the watch, as a picture over a title and an explanation. */
export function WatchHero({
  title,
  message,
  icon,
  color = colors.muted,
  isBusy = false,
  children,
}: WatchHeroProps) {
  return (
    <View aria-live="polite" style={styles.hero}>
      <WatchIllustration icon={icon} color={color} isBusy={isBusy} />
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color={colors.muted} isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { maxWidth: 340 },
});
