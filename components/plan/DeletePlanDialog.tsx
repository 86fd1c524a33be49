import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DeletePlanDialogProps {
  planName: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletePlanDialog({ planName, onConfirm, onCancel }: DeletePlanDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('plans.delete.title', { name: planName })}
      message={t('plans.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
