import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, radii, spacing } from '@/src/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  label: string;
  /** Read by a screen reader after `label`. */
  description?: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A tappable row that reveals Delete when swiped left. Give it a `key` inside a recycling list. */
export function SwipeableRow({
  label,
  description,
  deleteLabel,
  onPress,
  onDelete,
  children,
}: SwipeableRowProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function handleDelete() {
    swipeableRef.current?.close();
    onDelete();
  }

  const renderActions = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <Touchable label={deleteLabel} onPress={handleDelete} style={styles.deleteButton}>
          <Icon name="trash" color={colors.onAccent} />
          <Text variant="micro" color={colors.onAccent}>
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Touchable
        label={label}
        accessibilityHint={description}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete()}
        // The release that ends a swipe can also register as a press.
        onPress={isSwiped ? undefined : () => onPress()}
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { width: 88, paddingLeft: spacing.sm },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
    borderRadius: radii.lg,
  },
});
