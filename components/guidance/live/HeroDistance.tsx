import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import { colors, typography } from '@/src/theme';

/** The character count that fits a 320 pt screen at full size. */
const MAX_FULL_SIZE_LENGTH = 4;

export function HeroDistance({ distanceM }: { distanceM: number }) {
  const { value, unit } = useFormatter().getProximityParts(distanceM);
  const fontSize = typography.display.fontSize * Math.min(1, MAX_FULL_SIZE_LENGTH / value.length);
  return (
    <Row accessible style={styles.row}>
      <Text variant="display" style={{ fontSize }}>
        {value}
      </Text>
      <Text variant="title" color={colors.muted}>
        {unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', gap: 6 },
});
