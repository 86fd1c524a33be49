import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/src/theme';

export function IconFigure({ icon, value }: { icon: IconName; value: string }) {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={12} color={colors.muted} />
      <Text variant="caption" color={colors.muted} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  value: { fontVariant: ['tabular-nums'] },
});
