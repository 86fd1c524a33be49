import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { Text } from './Text';

/** The header of a top-level tab. */
export function LargeHeader({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color={colors.muted}>{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.lg },
});
