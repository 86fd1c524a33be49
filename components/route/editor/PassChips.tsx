import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useFormatter } from '@/hooks/useSettings';
import { formatPosition } from '@/src/plan/positionText';

import type { CueDraft } from './useCueDraft';

/** Chooses which cue of an every-pass draft the position controls move. */
export function PassChips({
  draft: { placements, activeIndex, activatePlacement },
}: {
  draft: CueDraft;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ChipGroup label={t('cueEditor.position.passes')}>
      {placements.map(({ id, distanceM }, index) => (
        <Chip
          key={id}
          label={formatPosition(distanceM, formatter)}
          isSelected={index === activeIndex}
          onPress={() => activatePlacement(index)}
        />
      ))}
    </ChipGroup>
  );
}
