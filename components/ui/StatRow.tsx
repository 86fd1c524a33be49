import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { Text } from './Text';

interface Stat {
  label: string;
  value: string;
}

export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="caption" color={colors.muted}>
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
