import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/src/theme';

export function CueCardFacts({ facts }: { facts: readonly string[] }) {
  return (
    <Card style={styles.card}>
      {facts.map((fact, index) => (
        <Text
          key={index}
          variant="heading"
          isCentered
          style={[styles.fact, index > 0 && styles.divider]}
        >
          {fact}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  fact: { paddingVertical: 14, fontSize: 22, lineHeight: 28 },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
});
