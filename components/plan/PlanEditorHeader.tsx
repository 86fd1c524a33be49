import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { WatchStatusBadge } from '@/components/watch/WatchStatusBadge';
import { useCueHistory } from '@/hooks/useCueHistory';
import { useWatchStatus } from '@/hooks/useWatch';
import { formatHoursMinutes, formatHoursMinutesSeconds } from '@/src/plan/units/format';
import { sizes, spacing } from '@/src/theme';

import { PlanMenuFlow, type PlanMenuFlowProps } from './PlanMenuFlow';

function formatGoalTime(goalTimeS: number): string {
  const seconds = Math.round(goalTimeS);
  return seconds % 60 === 0 ? formatHoursMinutes(seconds) : formatHoursMinutesSeconds(seconds);
}

export function PlanEditorHeader({ plan, ...actionHandlers }: Omit<PlanMenuFlowProps, 'onClose'>) {
  const { t } = useTranslation();
  const { canUndo, canRedo, undoEdit, redoEdit } = useCueHistory(plan.id);
  const watchStatus = useWatchStatus(plan);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const activity = t(`common.activity.${plan.activity}`);
  const subtitle =
    plan.goalTimeS === null
      ? activity
      : t('planEditor.subtitleWithGoal', {
          activity,
          goalTime: formatGoalTime(plan.goalTimeS),
        });

  return (
    <>
      <Header title={plan.name} subtitle={subtitle}>
        <IconButton
          label={t('planEditor.undo')}
          icon="arrow-undo"
          isDisabled={!canUndo}
          onPress={undoEdit}
        />
        {(canUndo || canRedo) && (
          <IconButton
            label={t('planEditor.redo')}
            icon="arrow-redo"
            isDisabled={!canRedo}
            onPress={redoEdit}
          />
        )}
        <IconButton
          label={t('planEditor.menu')}
          icon="ellipsis-horizontal"
          onPress={() => setIsMenuOpen(true)}
        />
      </Header>
      {watchStatus.type === 'outdated' && (
        <Row style={styles.status}>
          <WatchStatusBadge plan={plan} />
        </Row>
      )}
      {isMenuOpen && (
        <PlanMenuFlow plan={plan} onClose={() => setIsMenuOpen(false)} {...actionHandlers} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingLeft: sizes.touchTarget + spacing.xs, paddingBottom: spacing.sm },
});
