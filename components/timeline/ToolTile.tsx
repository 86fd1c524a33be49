import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/src/theme';

interface ToolTileProps {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
}

/** Takes half of a wrapping row. */
export function ToolTile({ label, description, icon, onPress }: ToolTileProps) {
  return (
    <Touchable label={label} accessibilityHint={description} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Icon name={icon} size={22} color={colors.accent} />
        <View>
          <Text variant="strong">{label}</Text>
          <Text variant="caption" color={colors.muted}>
            {description}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, gap: spacing.sm, padding: 12 },
});
