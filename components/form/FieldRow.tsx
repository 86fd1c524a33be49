import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fields side by side, aligned at the top so that a message below one does not move the other. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
});
