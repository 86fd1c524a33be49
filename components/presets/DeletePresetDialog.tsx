import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDeletePreset } from '@/hooks/usePresets';
import type { Preset } from '@/src/plan/presets/presets';

interface DeletePresetDialogProps {
  preset: Preset;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeletePresetDialog({ preset, onDeleted, onCancel }: DeletePresetDialogProps) {
  const { t } = useTranslation();
  const { mutate } = useDeletePreset();
  return (
    <ConfirmDialog
      title={t('presets.confirmDelete.title', { title: preset.content.title })}
      message={t('presets.confirmDelete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={() => mutate(preset.id, { onSuccess: onDeleted })}
      onCancel={onCancel}
    />
  );
}
