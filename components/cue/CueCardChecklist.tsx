import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/src/theme';

interface CueCardChecklistProps {
  items: readonly string[];
  checkedIndexes: readonly number[];
  onToggleItem: (index: number) => void;
}

export function CueCardChecklist({ items, checkedIndexes, onToggleItem }: CueCardChecklistProps) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t('delivery.card.checklist')} style={styles.card}>
      {items.map((item, index) => {
        const isChecked = checkedIndexes.includes(index);
        return (
          <Touchable
            key={index}
            role="checkbox"
            label={item}
            aria-checked={isChecked}
            onPress={() => onToggleItem(index)}
            style={styles.item}
          >
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={30}
              color={isChecked ? colors.success : colors.muted}
            />
            <Text variant="heading" style={[layout.fill, isChecked && styles.checked]}>
              {item}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  item: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12 },
  checked: { color: colors.muted, textDecorationLine: 'line-through' },
});
