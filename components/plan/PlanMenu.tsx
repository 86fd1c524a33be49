import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/src/theme';

const MENU_GROUPS = [
  {
    name: 'planning',
    items: [
      { action: 'Goal', icon: 'stopwatch' },
      { action: 'Series', icon: 'repeat' },
      { action: 'Waypoints', icon: 'location' },
      { action: 'Climbs', icon: 'trending-up' },
      { action: 'Fuel', icon: 'bar-chart' },
      { action: 'Rehearsal', icon: 'play-circle' },
    ],
  },
  {
    name: 'raceDay',
    items: [
      { action: 'MetricAlert', icon: 'pulse' },
      { action: 'SendToWatch', icon: 'watch' },
      { action: 'Readiness', icon: 'navigate' },
      { action: 'Export', icon: 'share' },
    ],
  },
  {
    name: 'manage',
    items: [
      { action: 'Rename', icon: 'pencil' },
      { action: 'Activity', icon: 'footsteps' },
      { action: 'ReplaceRoute', icon: 'swap-horizontal' },
      { action: 'Duplicate', icon: 'copy' },
      { action: 'Delete', icon: 'trash' },
    ],
  },
] as const;

type MenuItem = (typeof MENU_GROUPS)[number]['items'][number];
export type PlanMenuAction = MenuItem['action'];

interface PlanMenuProps {
  planName: string;
  onSelect: (action: PlanMenuAction) => void;
  onClose: () => void;
}

export function PlanMenu({ planName, onSelect, onClose }: PlanMenuProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={planName} onClose={onClose}>
      <ScrollContent>
        {MENU_GROUPS.map(({ name, items }) => (
          <View key={name} style={styles.group}>
            <Text variant="label" color={colors.muted} style={styles.groupName}>
              {t(`planEditor.menuGroup.${name}`)}
            </Text>
            {items.map((item) => (
              <MenuTile key={item.action} item={item} onPress={() => onSelect(item.action)} />
            ))}
          </View>
        ))}
      </ScrollContent>
    </Sheet>
  );
}

function MenuTile({ item, onPress }: { item: MenuItem; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t(`planEditor.menuAction.${item.action}`);
  const isDestructive = item.action === 'Delete';
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <Icon name={item.icon} color={isDestructive ? colors.danger : colors.accent} />
      <Text variant="label" color={isDestructive ? colors.danger : colors.text} style={layout.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  groupName: { width: '100%' },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    backgroundColor: colors.raised,
    borderRadius: radii.md,
  },
});
