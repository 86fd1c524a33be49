import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useFormatter } from '@/hooks/useSettings';
import { describePasses } from '@/src/plan/positionText';
import type { Coordinate } from '@/src/route/geo';
import { findPasses } from '@/src/route/passes';
import type { Route } from '@/src/route/route';

interface NearbyPassesProps {
  route: Route;
  coordinate: Coordinate;
  onSelect: (distanceM: number) => void;
}

/** One chip for each lap or leg that comes by `coordinate`. Renders nothing if only one does. */
export function NearbyPasses({ route, coordinate, onSelect }: NearbyPassesProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const distancesM = findPasses(route, coordinate).map((pass) => pass.distanceFromStartM);
  if (distancesM.length < 2) return null;
  const labels = describePasses(route, distancesM, formatter);

  return (
    <ChipGroup label={t('guidance.relocate.passes')} role="group">
      {distancesM.map((distanceM, index) => (
        <Chip
          key={distanceM}
          role="button"
          icon="location"
          label={labels[index]}
          onPress={() => onSelect(distanceM)}
        />
      ))}
    </ChipGroup>
  );
}
