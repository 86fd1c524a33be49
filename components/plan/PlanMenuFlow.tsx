import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalHost } from '@/components/ui/ModalHost';
import { useDeletePlan, useDuplicatePlan } from '@/hooks/usePlans';
import type { Plan } from '@/src/plan/plan';
import { showToast } from '@/src/store/toastStore';

import { ActivitySheet } from './ActivitySheet';
import { DeletePlanDialog } from './DeletePlanDialog';
import { PlanMenu, type PlanMenuAction } from './PlanMenu';
import { RenameSheet } from './RenameSheet';

type OverlayName = 'Menu' | 'Rename' | 'Activity' | 'Delete';

export interface PlanMenuFlowProps {
  plan: Plan;
  onOpenScreen: (screenName: Exclude<PlanMenuAction, OverlayName | 'Duplicate'>) => void;
  onDuplicated: (planId: string) => void;
  onDeleted: () => void;
  onClose: () => void;
}

/** The plan menu, and the sheets and dialogs that replace it. */
export function PlanMenuFlow({
  plan,
  onOpenScreen,
  onDuplicated,
  onDeleted,
  onClose,
}: PlanMenuFlowProps) {
  const { t } = useTranslation();
  const [overlayName, setOverlayName] = useState<OverlayName>('Menu');
  const duplicatePlan = useDuplicatePlan();
  const deletePlan = useDeletePlan(onDeleted);

  function handleDuplicated(copy: Plan) {
    onClose();
    onDuplicated(copy.id);
    showToast('success', t('planEditor.duplicated'));
  }

  function handleSelect(action: PlanMenuAction) {
    if (action === 'Rename' || action === 'Activity' || action === 'Delete') {
      setOverlayName(action);
    } else if (action === 'Duplicate') {
      duplicatePlan.mutate(plan, { onSuccess: handleDuplicated });
    } else {
      onClose();
      onOpenScreen(action);
    }
  }

  function handleDelete() {
    onClose();
    deletePlan.mutate(plan.id);
  }

  return (
    <ModalHost label={t('planEditor.menu')}>
      {overlayName === 'Menu' && (
        <PlanMenu planName={plan.name} onSelect={handleSelect} onClose={onClose} />
      )}
      {overlayName === 'Rename' && <RenameSheet plan={plan} onClose={onClose} />}
      {overlayName === 'Activity' && <ActivitySheet plan={plan} onClose={onClose} />}
      {overlayName === 'Delete' && (
        <DeletePlanDialog
          planId={plan.id}
          planName={plan.name}
          onConfirm={handleDelete}
          onCancel={onClose}
        />
      )}
    </ModalHost>
  );
}
