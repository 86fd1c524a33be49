import { i18n } from '@/src/i18n';
import { roundToDigits } from '@/src/route/math';

import type { UnitSystem } from '../settings';

import { DISPLAY_UNITS, getDistanceUnitM } from './conversion';
import { formatMinutesSeconds, type Formatter } from './format';

/** Field text that `parseDistance` reads back to within a meter: "5", "3.107". */
export function formatDistanceInput(distanceM: number, units: UnitSystem): string {
  const distance = distanceM / getDistanceUnitM(units);
  return String(roundToDigits(distance, 3));
}

/** Field text that `parseDuration` reads back with minutes as the leading unit: "20", "1:30". */
export function formatMinutesInput(durationS: number): string {
  return durationS % 60 === 0 ? String(durationS / 60) : formatMinutesSeconds(durationS);
}

/** Like `formatDistance`, with as many decimals as the value needs: "5 km", "42.195 km". */
export function formatExactDistance(distanceM: number, { units }: Formatter): string {
  const unit = i18n.t(`units.symbol.${DISPLAY_UNITS[units].distance}`);
  return `${formatDistanceInput(distanceM, units)} ${unit}`;
}

/** Like `formatDuration`, but keeps the seconds: "1 h 29 min 30 s". */
export function formatExactDuration(durationS: number, { formatDuration }: Formatter): string {
  const totalS = Math.round(durationS);
  const seconds = totalS % 60;
  if (seconds === 0 || seconds === totalS) return formatDuration(totalS);
  return `${formatDuration(totalS - seconds)} ${formatDuration(seconds)}`;
}
