import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: string;
}

export function Badge({ label, icon, color = colors.muted }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="micro" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
