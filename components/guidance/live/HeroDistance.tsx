import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import { colors } from '@/src/theme';

export function HeroDistance({ distanceM }: { distanceM: number }) {
  const { value, unit } = useFormatter().getProximityParts(distanceM);
  return (
    <Row accessible style={styles.row}>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </Text>
      <Text variant="title" color={colors.muted}>
        {unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', alignItems: 'baseline', gap: 6 },
  value: { flexShrink: 1 },
});
