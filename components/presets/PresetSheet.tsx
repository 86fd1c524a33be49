import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BasicFields } from '@/components/cue/form/BasicFields';
import { DeliveryFields } from '@/components/cue/form/DeliveryFields';
import { useCueForm } from '@/components/cue/form/useCueForm';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { layout } from '@/components/ui/layout';
import { ModalHost } from '@/components/ui/ModalHost';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { useOwnPresets, useSavePreset } from '@/hooks/usePresets';
import type { CueContent } from '@/src/plan/cue';
import { findMatchingPreset, type Preset } from '@/src/plan/presets/presets';
import { colors } from '@/src/theme';

import { DeletePresetDialog } from './DeletePresetDialog';

export interface PresetDraft {
  readonly initialContent: CueContent;
  /** Absent for a new preset. */
  readonly savedPreset?: Preset;
}

export function PresetSheet({
  initialContent,
  savedPreset,
  onClose,
}: PresetDraft & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useCueForm(initialContent);
  const { data: ownPresets } = useOwnPresets();
  const { mutate, isPending, isSuccess } = useSavePreset();
  const [isDeleting, setIsDeleting] = useState(false);

  const title = t(savedPreset ? 'presets.edit' : 'presets.create');
  const isSaving = isPending || isSuccess;
  const matchingId = findMatchingPreset(ownPresets ?? [], form.content)?.id;
  const hasConflict = !isSaving && matchingId !== undefined && matchingId !== savedPreset?.id;
  const savePreset = (content: CueContent) =>
    mutate({ content, previousId: savedPreset?.id }, { onSuccess: onClose });

  return (
    <ModalHost label={title}>
      <Sheet title={title} hasUnsavedChanges={form.isDirty} onClose={onClose}>
        <ScrollContent>
          <BasicFields form={form} />
          <DeliveryFields form={form} placement={null} />
        </ScrollContent>
        <Footer>
          {hasConflict && <Notice tone="warning" message={t('presets.conflict')} />}
          <Row>
            {savedPreset && (
              <Button
                label={t('common.delete')}
                icon="trash"
                color={colors.danger}
                onPress={() => setIsDeleting(true)}
              />
            )}
            <Button
              label={t('common.save')}
              variant="filled"
              isDisabled={!form.canSave || hasConflict}
              isBusy={isSaving}
              onPress={() => form.submit(savePreset)}
              style={layout.fill}
            />
          </Row>
        </Footer>
      </Sheet>
      {savedPreset && isDeleting && (
        <DeletePresetDialog
          preset={savedPreset}
          onDeleted={onClose}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </ModalHost>
  );
}
