import { useTranslation } from 'react-i18next';

import { DISPLAY_UNITS, METERS_PER_UNIT } from '@/src/plan/units/conversion';

import { useSettings } from './useSettings';

/** The athlete's units for distances (km, mi) and lengths (m, ft), with their sizes in meters. */
export function useDisplayUnits() {
  const { t } = useTranslation();
  const { distance, length } = DISPLAY_UNITS[useSettings().units];
  return {
    distanceUnitM: METERS_PER_UNIT[distance],
    distanceSymbol: t(`units.symbol.${distance}`),
    lengthUnitM: METERS_PER_UNIT[length],
    lengthSymbol: t(`units.symbol.${length}`),
  };
}
