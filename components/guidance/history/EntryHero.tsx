import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAvatar } from '@/components/ui/IconAvatar';
import { Text } from '@/components/ui/Text';
import { getEntryTimeS, type HistoryEntry } from '@/src/guidance/history/historyEntry';
import { formatHoursMinutesSeconds } from '@/src/plan/units/format';

import { HeroCard } from '../HeroCard';

import { endReasonAppearances } from './endReasons';
import { usePlanDelta } from './usePlanDelta';

export function EntryHero({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const { icon, color } = endReasonAppearances[entry.endReason];
  const planDelta = usePlanDelta(entry.endSplit.planDeltaS);

  return (
    <HeroCard color={color}>
      <IconAvatar icon={icon} color={color} size={48} />
      <Text variant="heading" role="heading">
        {t(`history.endReason.${entry.endReason}`)}
      </Text>
      <Text variant="display" style={styles.time}>
        {formatHoursMinutesSeconds(getEntryTimeS(entry))}
      </Text>
      {planDelta && (
        <Text variant="strong" color={planDelta.color}>
          {planDelta.text}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Fits a three-digit hour count on a 320 pt screen.
  time: { fontSize: 48, lineHeight: 56, letterSpacing: -1 },
});
