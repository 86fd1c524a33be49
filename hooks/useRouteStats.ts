import { useTranslation } from 'react-i18next';

import { getElevationChange, hasElevation } from '@/src/route/elevation';
import type { Route } from '@/src/route/route';

import { useFormatter } from './useSettings';

const NO_VALUE = '–';

/** The labeled distance, ascent and descent of `route`, in the athlete's units. */
export function useRouteStats(route: Route): { label: string; value: string }[] {
  const { t } = useTranslation();
  const { formatDistance, formatLength } = useFormatter();
  const { ascentM, descentM } = getElevationChange(route);
  const formatChange = hasElevation(route) ? formatLength : () => NO_VALUE;
  return [
    { label: t('common.distance'), value: formatDistance(route.distanceM) },
    { label: t('common.ascent'), value: formatChange(ascentM) },
    { label: t('common.descent'), value: formatChange(descentM) },
  ];
}
