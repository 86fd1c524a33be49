import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/src/theme';

export function DistanceLabel({ text }: { text: string }) {
  return (
    <View aria-hidden style={styles.label}>
      <Text variant="micro" allowFontScaling={false} isCentered style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minWidth: 18,
    paddingHorizontal: 3,
    backgroundColor: colors.background,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, fontWeight: '700' },
});
