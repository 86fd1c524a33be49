import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useSettings';
import type { WaypointCandidate } from '@/src/plan/waypoints/candidates';
import { colors, spacing } from '@/src/theme';

/** Smaller offsets are within the precision of a drawn route. */
const MIN_REPORTED_OFFSET_M = 10;

interface WaypointRowProps {
  candidate: WaypointCandidate;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function WaypointRow({ candidate, isSelected, isDisabled, onToggle }: WaypointRowProps) {
  const { t } = useTranslation();
  const { formatDistance, formatProximity } = useFormatter();
  const { content, offsetM, passLabel, isFarOff, isAdded } = candidate;

  const position = [formatDistance(candidate.distanceFromStartM), passLabel]
    .filter(Boolean)
    .join(', ');
  const offset =
    offsetM < MIN_REPORTED_OFFSET_M
      ? t('waypoints.onLine')
      : t('waypoints.offLine', { offset: formatProximity(offsetM) });
  const details = `${t(`common.cueKind.${content.kind}`)} · ${isAdded ? t('waypoints.alreadyAdded') : offset}`;

  return (
    <Touchable
      role="checkbox"
      label={`${content.title}, ${position}`}
      accessibilityHint={details}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onToggle}
      style={styles.row}
    >
      <CueKindAvatar kind={content.kind} />
      <View style={layout.fill}>
        <Text variant="micro" color={colors.accent}>
          {position}
        </Text>
        <Text variant="strong">{content.title}</Text>
        <Text variant="caption" color={isFarOff && !isAdded ? colors.warning : colors.muted}>
          {details}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? colors.accent : colors.placeholder}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
