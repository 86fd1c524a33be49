import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DraftPlacement } from '@/src/plan/delivery/preview';

import type { CueForm } from './useCueForm';

interface ApplyToKindSwitchProps {
  form: CueForm;
  placement: DraftPlacement;
}

export function ApplyToKindSwitch({ form, placement: { plan, cueId } }: ApplyToKindSwitchProps) {
  const { t } = useTranslation();
  const { kind } = form.content;
  const bulkEditKind = useWatch({ control: form.control, name: 'bulkEditKind' });
  const count = plan.cues.filter((cue) => cue.kind === kind && cue.id !== cueId).length;
  if (count === 0) return null;

  const hintKey = kind === 'aid_station' ? 'aidHint' : 'hint';
  return (
    <SwitchRow
      label={t('cueForm.applyToKind.label', { kind: t(`common.cueKind.${kind}`) })}
      description={t(`cueForm.applyToKind.${hintKey}`, { count })}
      value={bulkEditKind === kind}
      onValueChange={(isOn) => form.setField('bulkEditKind', isOn ? kind : null)}
    />
  );
}
