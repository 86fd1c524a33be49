import { useTranslation } from 'react-i18next';

import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Chip } from '@/components/ui/Chip';
import { type ClimbCueSuggestion, findCueAt } from '@/src/plan/climbCues';
import type { Cue } from '@/src/plan/cue';
import type { CueTarget } from '@/src/plan/placing';
import { cueKindColors } from '@/src/theme';

interface ClimbCueChipProps {
  suggestion: ClimbCueSuggestion;
  cues: readonly Cue[];
  onPress: (target: CueTarget) => void;
}

/** Offers the suggested cue, or shows the cue that is already at its position. */
export function ClimbCueChip({ suggestion, cues, onPress }: ClimbCueChipProps) {
  const { t } = useTranslation();
  const { placement, distanceM, content } = suggestion;
  const cue = findCueAt(cues, distanceM);

  return cue ? (
    <Chip
      role="button"
      isSelected
      label={t(`climbs.editCue.${placement}`, { title: cue.title })}
      icon={cueKindIcons[cue.kind]}
      color={cueKindColors[cue.kind]}
      onPress={() => onPress({ cueId: cue.id })}
    />
  ) : (
    <Chip
      role="button"
      isSelected
      label={t(`climbs.addCue.${placement}`)}
      onPress={() => onPress({ distancesM: [distanceM], initialContent: content })}
    />
  );
}
