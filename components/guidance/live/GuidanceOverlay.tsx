import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRuntime } from '@/hooks/useRuntime';
import type { ActiveSession } from '@/src/guidance/session/session';

import { OptionsSheet } from './OptionsSheet';
import { PastCuesSheet } from './PastCuesSheet';
import { RelocateSheet } from './RelocateSheet';

export type OverlayName = 'pastCues' | 'relocate' | 'options' | 'stop';

interface GuidanceOverlayProps {
  name: OverlayName;
  active: ActiveSession;
  onRecallCue: (cueId: string) => void;
  onClose: () => void;
}

export function GuidanceOverlay({ name, active, onRecallCue, onClose }: GuidanceOverlayProps) {
  const { t } = useTranslation();
  const { stopSession } = useRuntime().guidance;

  switch (name) {
    case 'pastCues':
      return <PastCuesSheet active={active} onSelect={onRecallCue} onClose={onClose} />;
    case 'relocate':
      return <RelocateSheet active={active} onClose={onClose} />;
    case 'options':
      return <OptionsSheet options={active.session} onClose={onClose} />;
    case 'stop':
      return (
        <ConfirmDialog
          title={t('guidance.stopDialog.title')}
          message={t('guidance.stopDialog.message')}
          confirmLabel={t('guidance.stopDialog.confirm')}
          cancelLabel={t('guidance.stopDialog.cancel')}
          onConfirm={stopSession}
          onCancel={onClose}
        />
      );
  }
}
