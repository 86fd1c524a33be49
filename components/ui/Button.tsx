import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button, for its main action. */
  variant?: 'filled' | 'tinted';
  color?: string;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'tinted',
  color = colors.accent,
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const isFilled = variant === 'filled';
  const contentColor = isFilled ? colors.onAccent : color;
  const surface = isFilled
    ? {
        backgroundColor: color,
        borderColor: color,
        boxShadow: `0 4px 12px ${applyOpacity(color, 0.25)}`,
      }
    : { backgroundColor: applyOpacity(color, 0.12), borderColor: applyOpacity(color, 0.35) };

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, surface, style]}
    >
      {isBusy && <ActivityIndicator color={contentColor} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="strong" color={contentColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
