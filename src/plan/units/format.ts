import { i18n } from '@/src/i18n';
import { roundToDigits } from '@/src/route/math';

import type { UnitSystem } from '../settings';

import {
  DISPLAY_UNITS,
  METERS_PER_UNIT,
  MILLILITERS_PER_UNIT,
  type SECONDS_PER_UNIT,
} from './conversion';

type Unit =
  | keyof typeof METERS_PER_UNIT
  | keyof typeof MILLILITERS_PER_UNIT
  | keyof typeof SECONDS_PER_UNIT
  | 'g'
  | 'mg';

/** `name` spells units out, for speech. */
type UnitStyle = 'symbol' | 'name';

export type Formatter = ReturnType<typeof createFormatter>;

/** Below this many meters or feet, a distance ahead is given in that unit. */
const MAX_SHORT_PROXIMITY = 1000;
/** GPS cannot support a finer step. */
const PROXIMITY_STEP = 10;

// Constructing an Intl.NumberFormat is slow, so there is one for each precision.
const NUMBER_FORMATS = [0, 1, 2].map(
  (digits) =>
    new Intl.NumberFormat('en', { minimumFractionDigits: digits, maximumFractionDigits: digits }),
);

export function formatNumber(value: number, fractionDigits: 0 | 1 | 2 = 0): string {
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
  return NUMBER_FORMATS[fractionDigits].format(roundsToZero ? 0 : value);
}

/** "+14%" for 0.14. */
export function formatGrade(grade: number): string {
  const percent = Math.round(grade * 100);
  return `${percent > 0 ? '+' : ''}${formatNumber(percent)}%`;
}

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** "4:30" for 270 seconds. */
export function formatMinutesSeconds(durationS: number): string {
  const seconds = Math.round(durationS);
  return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
}

/** "1:49" for 6,540 seconds. Hours do not wrap at 24. */
export function formatHoursMinutes(durationS: number): string {
  return formatMinutesSeconds(durationS / 60);
}

/** "1:41:20" for 6,080 seconds. */
export function formatHoursMinutesSeconds(durationS: number): string {
  const seconds = Math.floor(durationS);
  return `${formatHoursMinutes(seconds - (seconds % 60))}:${padTwoDigits(seconds % 60)}`;
}

export function createFormatter(units: UnitSystem, unitStyle: UnitStyle = 'symbol') {
  const displayUnits = DISPLAY_UNITS[units];

  function getParts(value: number, unit: Unit, fractionDigits: 0 | 1 | 2 = 0) {
    if (unitStyle === 'symbol') {
      return { value: formatNumber(value, fractionDigits), unit: i18n.t(`units.symbol.${unit}`) };
    }
    const count = roundToDigits(value, fractionDigits);
    return { value: String(count), unit: i18n.t(`units.name.${unit}`, { count }) };
  }

  const joinParts = ({ value, unit }: ReturnType<typeof getParts>) => `${value} ${unit}`;
  const formatQuantity = (value: number, unit: Unit, fractionDigits: 0 | 1 | 2 = 0) =>
    joinParts(getParts(value, unit, fractionDigits));

  function getProximityParts(distanceM: number) {
    const length = distanceM / METERS_PER_UNIT[displayUnits.length];
    const roundedLength = Math.round(length / PROXIMITY_STEP) * PROXIMITY_STEP;
    return roundedLength < MAX_SHORT_PROXIMITY
      ? getParts(roundedLength, displayUnits.length)
      : getParts(distanceM / METERS_PER_UNIT[displayUnits.distance], displayUnits.distance, 1);
  }

  function formatDuration(durationS: number): string {
    if (Math.round(durationS) < 60) return formatQuantity(durationS, 's');
    const totalMinutes = Math.round(durationS / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return formatQuantity(minutes, 'min');
    if (minutes === 0) return formatQuantity(hours, 'h');
    return `${formatQuantity(hours, 'h')} ${formatQuantity(minutes, 'min')}`;
  }

  return {
    units,
    /** A value that is already in `unit`: "25 g". */
    formatQuantity,
    /** A distance along the course: "10.0 km", "6.2 mi". */
    formatDistance: (distanceM: number, fractionDigits: 0 | 1 | 2 = 1) =>
      formatQuantity(
        distanceM / METERS_PER_UNIT[displayUnits.distance],
        displayUnits.distance,
        fractionDigits,
      ),
    /** An altitude, an ascent or a radius: "2,410 m", "164 ft". */
    formatLength: (lengthM: number) =>
      formatQuantity(lengthM / METERS_PER_UNIT[displayUnits.length], displayUnits.length),
    /** A distance ahead or behind: "640 m", "3.4 km", "620 ft", "0.4 mi". */
    formatProximity: (distanceM: number) => joinParts(getProximityParts(distanceM)),
    /** `formatProximity` with the value and the unit apart. */
    getProximityParts,
    /** "250 ml", "8 fl oz". */
    formatVolume: (volumeMl: number) =>
      formatQuantity(volumeMl / MILLILITERS_PER_UNIT[displayUnits.volume], displayUnits.volume),
    /** "45 s", "6 min", "1 h 45 min". */
    formatDuration,
  };
}
