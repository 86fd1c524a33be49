import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { Text } from './Text';

interface ChipGroupProps {
  label: string;
  isLabelHidden?: boolean;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({
  label,
  isLabelHidden = false,
  role = 'radiogroup',
  children,
}: ChipGroupProps) {
  return (
    <View style={styles.group}>
      {!isLabelHidden && (
        <Text variant="label" color={colors.muted}>
          {label}
        </Text>
      )}
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
