import { useTranslation } from 'react-i18next';

import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { CUE_KINDS, type CueKind } from '@/src/plan/cue';
import { cueKindColors } from '@/src/theme';

interface KindPickerProps {
  value: CueKind;
  onChange: (kind: CueKind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('cueForm.kind')} isLabelHidden>
      {CUE_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`common.cueKind.${kind}`)}
          icon={cueKindIcons[kind]}
          color={cueKindColors[kind]}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipGroup>
  );
}
