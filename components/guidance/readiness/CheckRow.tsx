import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/src/theme';

const TONES = {
  success: { icon: 'checkmark-circle', color: colors.success },
  pending: { icon: 'ellipse-outline', color: colors.muted },
  warning: { icon: 'warning', color: colors.warning },
  error: { icon: 'close-circle', color: colors.danger },
} as const;

export type CheckTone = keyof typeof TONES;

interface CheckRowProps {
  tone: CheckTone;
  title: string;
  explanation?: string;
  /** An action, shown below the explanation. */
  children?: ReactNode;
}

export function CheckRow({ tone, title, explanation, children }: CheckRowProps) {
  const { icon, color } = TONES[tone];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.content}>
        <View>
          <Text variant="strong">{title}</Text>
          {!!explanation && (
            <Text variant="caption" color={colors.muted}>
              {explanation}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  content: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
