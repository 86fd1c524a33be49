import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useOwnPresets, useSavePreset } from '@/hooks/usePresets';
import { findMatchingPreset } from '@/src/plan/presets/presets';
import { showToast } from '@/src/store/toastStore';

import type { CueForm } from './useCueForm';

export function SavePresetButton({ form }: { form: CueForm }) {
  const { t } = useTranslation();
  const { data: ownPresets } = useOwnPresets();
  const { mutate, isPending } = useSavePreset();
  const isUpdate = findMatchingPreset(ownPresets ?? [], form.content) !== undefined;
  const onSuccess = () => showToast('success', t('presets.saved'));

  return (
    <Button
      label={t(isUpdate ? 'presets.update' : 'presets.save')}
      icon="bookmark"
      isDisabled={!form.canSave}
      isBusy={isPending}
      onPress={() => form.submit((content) => mutate({ content }, { onSuccess }))}
    />
  );
}
