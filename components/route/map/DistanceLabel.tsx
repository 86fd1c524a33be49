import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors } from '@/src/theme';

/** Square and filled, so that it is not mistaken for the count of a group of pins. */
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
    backgroundColor: colors.accent,
    borderColor: colors.background,
    borderRadius: 5,
    borderWidth: 1,
  },
  text: { color: colors.onAccent, fontSize: 10, lineHeight: 14, fontWeight: '700' },
});
