import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LoadedPlan } from '@/components/plan/PlanLoader';
import type { IconName } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useSettings';
import { formatExactDuration } from '@/src/plan/units/formatInput';
import { findClimbs } from '@/src/route/climbs';
import { spacing } from '@/src/theme';

import { ToolTile } from './ToolTile';

export type PlanningTool = 'Series' | 'Waypoints' | 'Climbs' | 'Goal' | 'Fuel';

interface PlanningToolsProps extends LoadedPlan {
  onAddCue: () => void;
  onOpenTool: (tool: PlanningTool) => void;
}

export function PlanningTools({
  plan,
  route,
  waypoints,
  onAddCue,
  onOpenTool,
}: PlanningToolsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const goalTime = plan.goalTimeS === null ? null : formatExactDuration(plan.goalTimeS, formatter);
  const tools: [tool: PlanningTool, icon: IconName, description: string][] = [
    ['Series', 'repeat', t('timeline.tool.seriesHint')],
    ['Waypoints', 'location', t('timeline.tool.waypointsHint', { count: waypoints.length })],
    ['Climbs', 'trending-up', t('timeline.tool.climbsHint', { count: findClimbs(route).length })],
    ['Goal', 'stopwatch', goalTime ?? t('timeline.tool.goalHint')],
    ['Fuel', 'flame', t('timeline.tool.fuelHint')],
  ];

  return (
    <View style={styles.grid}>
      <ToolTile
        label={t('timeline.tool.cue')}
        description={t('timeline.tool.cueHint')}
        icon="add-circle"
        onPress={onAddCue}
      />
      {tools.map(([tool, icon, description]) => (
        <ToolTile
          key={tool}
          label={t(`planEditor.menuAction.${tool}`)}
          description={description}
          icon={icon}
          onPress={() => onOpenTool(tool)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
