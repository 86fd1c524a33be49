import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme';

import { timelineMetrics } from './metrics';

const LINE_WIDTH = 2;

/** The vertical line between two avatars. It fills the free height of a column. */
export function Rail() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    width: LINE_WIDTH,
    marginHorizontal: (timelineMetrics.avatarSize - LINE_WIDTH) / 2,
    backgroundColor: colors.border,
  },
});
