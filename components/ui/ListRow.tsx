import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { LabelStack } from './LabelStack';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A tappable row of a menu or a settings card. */
export function ListRow({
  label,
  icon,
  onPress,
  description,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps) {
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.row}
    >
      <Icon name={icon} size={22} color={isDestructive ? colors.danger : colors.accent} />
      <LabelStack
        title={label}
        description={description}
        color={isDestructive ? colors.danger : colors.text}
      />
      {!isDestructive && <Icon name="chevron-forward" size={16} color={colors.muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.xs,
  },
});
