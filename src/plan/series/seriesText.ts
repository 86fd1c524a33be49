import { i18n } from '@/src/i18n';

import type { Series } from '../plan';
import type { Formatter } from '../units/format';
import { formatExactDistance, formatExactDuration } from '../units/formatInput';

/** "Gel every 5 km", "Water every 20 min". */
export function describeRule(
  title: string,
  interval: Series['interval'],
  formatter: Formatter,
): string {
  return i18n.t('series.rule', {
    title: title || i18n.t('series.untitled'),
    interval:
      interval.type === 'time'
        ? formatExactDuration(interval.durationS, formatter)
        : formatExactDistance(interval.distanceM, formatter),
  });
}

/** "8 cues, 5.0 km to 40.0 km". `distancesM` is ascending and not empty. */
export function describeSpan(distancesM: readonly number[], { formatDistance }: Formatter): string {
  const count = distancesM.length;

  return i18n.t('series.span', {
    count,
    first: formatDistance(distancesM[0]),
    last: formatDistance(distancesM[count - 1]),
  });
}
