import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useSettings';
import type { Cue } from '@/src/plan/cue';
import { findCrowdedCue, MIN_CUE_SPACING_M } from '@/src/plan/placing';

interface CrowdingNoticeProps {
  cues: readonly Cue[];
  otherCues: readonly Cue[];
}

export function CrowdingNotice({ cues, otherCues }: CrowdingNoticeProps) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const placements = cues.map(({ id, distanceFromStartM }) => ({
    id,
    distanceM: distanceFromStartM,
  }));
  const crowdedCue = findCrowdedCue(otherCues, placements);
  if (!crowdedCue) return null;

  const spacing = formatLength(MIN_CUE_SPACING_M);
  return (
    <Notice tone="warning" message={t('series.crowded', { spacing, title: crowdedCue.title })} />
  );
}
