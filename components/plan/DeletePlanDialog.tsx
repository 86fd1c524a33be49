import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useIsGuiding } from '@/hooks/useGuidance';

interface DeletePlanDialogProps {
  planId: string;
  planName: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletePlanDialog({ planId, planName, onConfirm, onCancel }: DeletePlanDialogProps) {
  const { t } = useTranslation();
  const isGuiding = useIsGuiding(planId);
  return (
    <ConfirmDialog
      title={t('plans.delete.title', { name: planName })}
      message={t(isGuiding ? 'plans.delete.messageWhileGuiding' : 'plans.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
