import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { DateTimePickerProps } from '@/src/services/dateTimePicker';
import { colors, radii, sizes, typography } from '@/src/theme';

const VALUE_FORMATS = { date: 'EEE d MMM yyyy', time: 'HH:mm' };

/** iOS has an inline control. Android has only dialogs, so a button shows the value there. */
export function SystemDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps) {
  const onValueChange = (_event: unknown, date: Date) => onChange(date);

  if (Platform.OS === 'ios') {
    return (
      <NativeDateTimePicker
        accessibilityLabel={label}
        mode={mode}
        value={value}
        onValueChange={onValueChange}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
      />
    );
  }

  const valueText = format(value, VALUE_FORMATS[mode]);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      android_ripple={{ color: colors.placeholder }}
      onPress={() => DateTimePickerAndroid.open({ mode, value, onValueChange, is24Hour: true })}
      style={styles.button}
    >
      <Text style={styles.value}>{valueText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: 12,
    backgroundColor: colors.raised,
    borderRadius: radii.sm,
  },
  value: { ...typography.body, color: colors.text },
});
