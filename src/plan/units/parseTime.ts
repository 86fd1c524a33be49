import { i18n } from '@/src/i18n';

import type { UnitSystem } from '../settings';

import { METERS_PER_UNIT, SECONDS_PER_DAY, SECONDS_PER_UNIT } from './conversion';
import { parseDistance } from './parse';
import { acceptValue, normalizeText, type ParseResult, rejectText } from './parseResult';

/** The unit of a bare number, and of the first field of "1:45". */
type LeadingUnit = 'h' | 'min';

const NUMBER = String.raw`(\d{1,6}(?:\.\d+)?|\.\d+)`;
const BARE_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
/** "1:45", "1:45:30" or "1:45h". */
const COLON_PATTERN = /^(\d{1,4}):([0-5]\d)(?::([0-5]\d))?([hm])?$/;
/** "2d3h", "1h45m" or "90s". */
const SUFFIXED_PATTERN = new RegExp(
  `^(?=.)(?:${NUMBER}d)?(?:${NUMBER}h)?(?:${NUMBER}m)?(?:${NUMBER}s)?$`,
);
/** Captures the duration and the optional distance unit of "5:30/km". */
const PACE_PATTERN = /^(.*?)(?:(?:\/|per)([a-z]+))?$/;
/** "18:15", "6.15pm", "18h15", "18h", "0615" or "6am". */
const TIME_OF_DAY_PATTERN = /^(\d{1,2}?)(?:[:.,h]?([0-5]\d))?(h|[ap]\.?m?\.?)?$/;

/** Removes spaces, except between digits: "1 45" must not become 145. */
function compactText(text: string): string {
  return normalizeText(text).replace(/ ?([^\d ]) ?/g, '$1');
}

/** Rewrites each unit as one letter, and completes "1h45" and "5m30" with the implied unit. */
function normalizeDuration(text: string): string {
  return compactText(text)
    .replace(/,/g, '.')
    .replace(/days?/, 'd')
    .replace(/(hours?|hrs?)\.?/, 'h')
    .replace(/(seconds?|secs?)\.?|["”]|['’′]{2}/, 's')
    .replace(/(minutes?|mins?|mn)\.?|['’′]/, 'm')
    .replace(/h[0-5]?\d$/, '$&m')
    .replace(/m[0-5]?\d$/, '$&s');
}

function getDurationS(text: string, leadingUnit: LeadingUnit): number | null {
  const duration = normalizeDuration(text);
  if (BARE_NUMBER_PATTERN.test(duration)) return Number(duration) * SECONDS_PER_UNIT[leadingUnit];

  const colonMatch = COLON_PATTERN.exec(duration);
  if (colonMatch) {
    const [, first, second, third, suffix] = colonMatch;
    const sexagesimalValue = Number(first) * 60 + Number(second);
    if (third) return sexagesimalValue * 60 + Number(third);
    return (suffix ?? leadingUnit) === 'h' ? sexagesimalValue * 60 : sexagesimalValue;
  }

  const suffixedMatch = SUFFIXED_PATTERN.exec(duration);
  if (!suffixedMatch) return null;
  const [days, hours, minutes, seconds] = suffixedMatch.slice(1).map((field) => Number(field ?? 0));
  return (
    days * SECONDS_PER_DAY + hours * SECONDS_PER_UNIT.h + minutes * SECONDS_PER_UNIT.min + seconds
  );
}

/** Rejects "3.45", which is written both for 3:45 and for the decimal that equals 3:27. */
function rejectAmbiguousDecimal(text: string): ParseResult | null {
  const match = /^(\d{1,3})\.(?!00)([0-5]\d)[hm]?$/.exec(normalizeDuration(text));
  if (!match) return null;
  const [, whole, fraction] = match;
  const sixtieths = String(Math.round(Number(fraction) * 0.6)).padStart(2, '0');
  return rejectText(
    i18n.t('parsing.ambiguous', { first: `${whole}:${fraction}`, second: `${whole}:${sixtieths}` }),
  );
}

/** Seconds from "1:45", "1:45:30", "1h45", "20 min" or "1,5 h". */
export function parseDuration(text: string, leadingUnit: LeadingUnit): ParseResult {
  const durationS = getDurationS(text, leadingUnit);
  if (durationS === null) return rejectText(i18n.t(`parsing.duration.${leadingUnit}`));
  return rejectAmbiguousDecimal(text) ?? acceptValue(durationS);
}

/** Seconds from the text of a field whose unit is minutes. */
export function parseMinutes(text: string): ParseResult {
  return parseDuration(text, 'min');
}

/** Like `parseDuration`, with hours as the leading unit unless that exceeds `maxPlausibleS`. */
export function parsePlausibleDuration(text: string, maxPlausibleS: number): ParseResult {
  const result = parseDuration(text, 'h');
  return result.isValid && result.value > maxPlausibleS ? parseMinutes(text) : result;
}

/** Seconds per kilometer from "5:30", "5'30" or "8:50 min/mi". The default is per km or per mile. */
export function parsePace(text: string, units: UnitSystem): ParseResult {
  const [, durationText = '', unitName = ''] = PACE_PATTERN.exec(compactText(text)) ?? [];
  const durationS = getDurationS(durationText, 'min');
  const unitDistance = parseDistance(`1 ${unitName}`, units);
  if (durationS === null || !unitDistance.isValid) {
    return rejectText(i18n.t('parsing.pace'));
  }
  return (
    rejectAmbiguousDecimal(durationText) ??
    acceptValue((durationS * METERS_PER_UNIT.km) / unitDistance.value)
  );
}

/** Minutes after midnight from "18:15", "6:15 pm" or "18h15". Without am or pm it is 24-hour time. */
export function parseTimeOfDay(text: string): ParseResult {
  const time = compactText(text)
    .replace(/^(noon|midday)$/, '12:00')
    .replace(/^(midnight|24[:.h]?00)$/, '00:00');
  const [, hourText, minuteText, suffix] = TIME_OF_DAY_PATTERN.exec(time) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const isTwelveHourValue = hour >= 1 && hour <= 12;
  const hasMeridiem = suffix !== undefined && suffix !== 'h';

  if (hasMeridiem && isTwelveHourValue) {
    return acceptValue(((hour % 12) + (suffix.startsWith('p') ? 12 : 0)) * 60 + minute);
  }
  if (hasMeridiem || !(hour < 24)) return rejectText(i18n.t('parsing.timeOfDay'));
  if (isTwelveHourValue && time === String(hour)) {
    return rejectText(i18n.t('parsing.ambiguous', { first: `${hour} am`, second: `${hour} pm` }));
  }
  return acceptValue(hour * 60 + minute);
}
