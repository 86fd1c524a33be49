import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useCueHistory } from '@/hooks/useCueHistory';
import { useWatchStatus } from '@/hooks/useWatch';
import { formatHoursMinutes, formatHoursMinutesSeconds } from '@/src/plan/units/format';
import { colors } from '@/src/theme';

import { PlanMenuFlow, type PlanMenuFlowProps } from './PlanMenuFlow';

function formatGoalTime(goalTimeS: number): string {
  const seconds = Math.round(goalTimeS);
  return seconds % 60 === 0 ? formatHoursMinutes(seconds) : formatHoursMinutesSeconds(seconds);
}

export function PlanEditorHeader({ plan, ...actionHandlers }: Omit<PlanMenuFlowProps, 'onClose'>) {
  const { t } = useTranslation();
  const { canUndo, canRedo, undoEdit, redoEdit } = useCueHistory(plan.id);
  const isWatchCopyOutdated = useWatchStatus(plan).type === 'outdated';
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
      <Header
        title={plan.name}
        subtitle={isWatchCopyOutdated ? t('watch.status.outdated') : subtitle}
        subtitleColor={isWatchCopyOutdated ? colors.warning : colors.muted}
      >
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

      {isMenuOpen && (
        <PlanMenuFlow plan={plan} onClose={() => setIsMenuOpen(false)} {...actionHandlers} />
      )}
    </>
  );
}
