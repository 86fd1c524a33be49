import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { DeliveryText } from '@/src/plan/delivery/deliveryTemplate';
import { applyOpacity, colors, cueKindColors, radii, spacing } from '@/src/theme';

import { cueKindIcons } from './cueKindIcons';

/** A longer title, or a checklist, needs the space that the large layout would take. */
const MAX_LARGE_TITLE_LENGTH = 24;

export function CueCardHeadline({ delivery }: { delivery: DeliveryText }) {
  const { t } = useTranslation();
  const { kind, title, action, detail, note, checklist } = delivery;
  const color = cueKindColors[kind];
  const isLarge = title.length <= MAX_LARGE_TITLE_LENGTH && checklist.length === 0;
  const iconSize = isLarge ? 48 : 28;
  const surface = { backgroundColor: applyOpacity(color, 0.13), borderColor: color };

  return (
    <View style={[styles.headline, surface]}>
      <View style={[styles.icon, { backgroundColor: color, padding: iconSize * 0.4 }]}>
        <Icon name={cueKindIcons[kind]} size={iconSize} color={colors.onAccent} />
      </View>
      <Text variant="label" color={color} isCentered>
        {t(`common.cueKind.${kind}`)}
      </Text>
      <Text variant="title" role="heading" isCentered style={isLarge && styles.largeTitle}>
        {title}
      </Text>
      {!!action && (
        <Text variant={isLarge ? 'title' : 'heading'} color={color} isCentered>
          {action}
        </Text>
      )}
      {!!detail && (
        <Text variant="heading" isCentered>
          {detail}
        </Text>
      )}
      {!!note && (
        <Text isCentered style={isLarge && styles.largeNote}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  icon: {
    alignSelf: 'center',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  largeTitle: { fontSize: 42, lineHeight: 48, fontWeight: '800' },
  largeNote: { fontSize: 20, lineHeight: 26 },
});
