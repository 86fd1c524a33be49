import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/src/theme';

interface QuickActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function QuickAction({ label, icon, onPress }: QuickActionProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} size={22} color={colors.accent} />
      <Text variant="micro" color={colors.muted} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
