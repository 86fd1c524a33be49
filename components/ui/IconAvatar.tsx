import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '@/src/theme';

import { Icon, type IconName } from './Icon';

interface IconAvatarProps {
  icon: IconName;
  color?: string;
  size?: number;
}

export function IconAvatar({ icon, color = colors.accent, size = 40 }: IconAvatarProps) {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: applyOpacity(color, 0.16) },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
