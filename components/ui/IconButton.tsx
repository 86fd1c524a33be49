import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'plain' | 'round' | 'overlay' | 'tinted';
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  color = variant === 'tinted' ? colors.accent : colors.text,
  isDisabled = false,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  plain: {},
  round: { backgroundColor: colors.raised, borderRadius: radii.pill },
  overlay: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  tinted: {
    minWidth: sizes.control,
    minHeight: sizes.control,
    backgroundColor: applyOpacity(colors.accent, 0.12),
    borderColor: applyOpacity(colors.accent, 0.35),
    borderWidth: 1,
  },
});
