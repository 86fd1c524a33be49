import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  isDisabled = false,
  icon,
  color = colors.accent,
  style,
}: ChipProps) {
  const selectedSurface = { backgroundColor: applyOpacity(color, 0.14), borderColor: color };
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.chip, isSelected && selectedSurface, style]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={isSelected ? color : colors.muted} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
