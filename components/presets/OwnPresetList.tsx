import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { useOwnPresets } from '@/hooks/usePresets';
import type { Preset } from '@/src/plan/presets/presets';

import { DeletePresetDialog } from './DeletePresetDialog';
import { PresetCard } from './PresetCard';

export function OwnPresetList({ onEdit }: { onEdit: (preset: Preset) => void }) {
  const { t } = useTranslation();
  const { data: presets, isError, refetch } = useOwnPresets();
  const [presetToDelete, setPresetToDelete] = useState<Preset | null>(null);
  const closeDialog = () => setPresetToDelete(null);

  if (isError)
    return (
      <ErrorState
        title={t('presets.loadFailed.title')}
        message={t('presets.loadFailed.message')}
        onRetry={refetch}
      />
    );
  if (!presets) return <LoadingState />;

  return (
    <>
      {presets.length === 0 && (
        <Notice title={t('presets.empty.title')} message={t('presets.empty.message')} />
      )}
      {presets.map((preset) => (
        <SwipeableRow
          key={preset.id}
          label={preset.content.title}
          description={t(`common.cueKind.${preset.content.kind}`)}
          deleteLabel={t('presets.deleteLabel', { title: preset.content.title })}
          onPress={() => onEdit(preset)}
          onDelete={() => setPresetToDelete(preset)}
        >
          <PresetCard content={preset.content} actionIcon="chevron-forward" />
        </SwipeableRow>
      ))}
      {presetToDelete && (
        <DeletePresetDialog
          preset={presetToDelete}
          onDeleted={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
