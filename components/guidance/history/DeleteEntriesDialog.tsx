import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDeleteHistoryEntries } from '@/hooks/useHistory';

interface DeleteEntriesDialogProps {
  entryIds: readonly string[];
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteEntriesDialog({ entryIds, onDeleted, onClose }: DeleteEntriesDialogProps) {
  const { t } = useTranslation();
  const { mutate: deleteEntries } = useDeleteHistoryEntries();
  return (
    <ConfirmDialog
      title={t('history.deleteDialog.title', { count: entryIds.length })}
      message={t('history.deleteDialog.message')}
      confirmLabel={t('common.delete')}
      onConfirm={() => deleteEntries(entryIds, { onSuccess: onDeleted, onSettled: onClose })}
      onCancel={onClose}
    />
  );
}
