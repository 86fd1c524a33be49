import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/src/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Full width on a phone, centered on a tablet. */
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  listContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
