import { i18n } from '@/src/i18n';

import type { UnitSystem } from '../settings';

import {
  DISPLAY_UNITS,
  METERS_PER_UNIT,
  MILLILITERS_PER_UNIT,
  SECONDS_PER_UNIT,
} from './conversion';
import {
  acceptValue,
  normalizeText,
  type ParseResult,
  rejectText,
  scaleResult,
} from './parseResult';

interface UnitDefinition {
  /** Matches the unit's spellings, without spaces or periods. */
  readonly pattern: RegExp;
  /** Converts a value in this unit to the parser's output unit. */
  readonly factor: number;
  /** Nobody types thousandths of this unit, so "1,000" and "1.000" both mean one thousand. */
  readonly isFineGrained?: boolean;
}

const LENGTH_UNITS = {
  km: { pattern: /^(k|kms?|kilomet(re|er)s?)$/, factor: METERS_PER_UNIT.km },
  mi: { pattern: /^(mi|miles?)$/, factor: METERS_PER_UNIT.mi },
  m: { pattern: /^(m|met(re|er)s?)$/, factor: METERS_PER_UNIT.m, isFineGrained: true },
  ft: { pattern: /^(ft|foot|feet)$/, factor: METERS_PER_UNIT.ft, isFineGrained: true },
};

const VOLUME_UNITS = {
  ml: { pattern: /^(mls?|millilit(re|er)s?)$/, factor: 1, isFineGrained: true },
  cl: { pattern: /^cl$/, factor: 10 },
  dl: { pattern: /^dl$/, factor: 100 },
  l: { pattern: /^(l|lit(re|er)s?)$/, factor: 1000 },
  flOz: { pattern: /^(fl|fluid)?(oz|ounces?)$/, factor: MILLILITERS_PER_UNIT.flOz },
};

const MASS_UNITS = {
  g: { pattern: /^(g|gr|grams?)$/, factor: 1000 },
  mg: { pattern: /^(mg|milligrams?)$/, factor: 1, isFineGrained: true },
};

const SPEED_UNITS = {
  km: { pattern: /^(km\/?h|km\/hr|kph)$/, factor: METERS_PER_UNIT.km / SECONDS_PER_UNIT.h },
  mi: { pattern: /^(mph|mi\/h)$/, factor: METERS_PER_UNIT.mi / SECONDS_PER_UNIT.h },
  m: { pattern: /^m\/s$/, factor: 1 },
};

const QUANTITY_PATTERN = /^([\d.,'’ ]{1,20})(\D*)$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator and the fraction of "1,234.5" or "1 234,5". */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** "1,200 km" is a plausible distance under both readings; "42,195 km" only as a decimal. */
const AMBIGUOUS_PATTERN = /^[1-9],\d{3}$/;

/** Parses unsigned digits with separators. Returns null if `numeral` is not a number. */
function parseNumeral(numeral: string, isFineGrained = false): ParseResult | null {
  const decimalValue = DECIMAL_PATTERN.test(numeral) ? Number(numeral.replace(',', '.')) : null;
  const groupedMatch = GROUPED_PATTERN.exec(numeral);
  if (!groupedMatch) return decimalValue === null ? null : acceptValue(decimalValue);

  const [, integerPart, , fraction = '0'] = groupedMatch;
  const groupedValue = Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  if (decimalValue === null || isFineGrained) return acceptValue(groupedValue);
  return AMBIGUOUS_PATTERN.test(numeral)
    ? rejectText(i18n.t('parsing.ambiguous', { first: decimalValue, second: groupedValue }))
    : acceptValue(decimalValue);
}

function parseQuantity(
  text: string,
  units: Record<string, UnitDefinition>,
  defaultUnit: UnitDefinition,
  syntaxMessage: string,
): ParseResult {
  const normalizedText = normalizeText(text).replace(/ ?([.,]) ?/g, '$1');
  if (/^[-−–] ?[\d.,]/.test(normalizedText)) return rejectText(i18n.t('parsing.negative'));

  const [, numeral = '', suffix = ''] = QUANTITY_PATTERN.exec(normalizedText) ?? [];
  const unitName = suffix.replace(/[ .]/g, '');
  const unit = unitName
    ? Object.values(units).find(({ pattern }) => pattern.test(unitName))
    : defaultUnit;
  const result = unit && parseNumeral(numeral.trim(), unit.isFineGrained);
  return result ? scaleResult(result, unit.factor) : rejectText(syntaxMessage);
}

/** A non-negative number: "0,5", "2". `unitPattern` matches an optional suffix, such as "bpm". */
export function parseNumber(text: string, unitPattern = /^$/): ParseResult {
  const unit = { pattern: unitPattern, factor: 1 };
  return parseQuantity(text, { unit }, unit, i18n.t('parsing.number'));
}

/** Meters from "10,5", "10.5 km" or "6.5mi". A bare number is in kilometers or miles. */
export function parseDistance(text: string, units: UnitSystem): ParseResult {
  // Runners who count in miles also write "13.1m" for them.
  const [, numeral] = /^([\d.,]+) ?m$/.exec(normalizeText(text)) ?? [];
  if (numeral && units === 'imperial') {
    return rejectText(
      i18n.t('parsing.ambiguous', { first: `${numeral} mi`, second: `${numeral} metres` }),
    );
  }
  const defaultUnit = LENGTH_UNITS[DISPLAY_UNITS[units].distance];
  return parseQuantity(text, LENGTH_UNITS, defaultUnit, i18n.t('parsing.distance'));
}

/** Meters from "50" or "150 ft". A bare number is in meters or feet. */
export function parseLength(text: string, units: UnitSystem): ParseResult {
  const defaultUnit = LENGTH_UNITS[DISPLAY_UNITS[units].length];
  return parseQuantity(text, LENGTH_UNITS, defaultUnit, i18n.t('parsing.length'));
}

/** Milliliters from "250", "0,5 l" or "8 oz". A bare number is in milliliters or fluid ounces. */
export function parseVolume(text: string, units: UnitSystem): ParseResult {
  const defaultUnit = VOLUME_UNITS[DISPLAY_UNITS[units].volume];
  return parseQuantity(text, VOLUME_UNITS, defaultUnit, i18n.t('parsing.volume'));
}

/** A mass in `unit` from "25", "1,000 mg" or "0.5 g". A bare number is in `unit`. */
export function parseMass(text: string, unit: keyof typeof MASS_UNITS): ParseResult {
  const result = parseQuantity(text, MASS_UNITS, MASS_UNITS[unit], i18n.t(`parsing.mass.${unit}`));
  return result.isValid ? acceptValue(result.value / MASS_UNITS[unit].factor) : result;
}

/** Meters per second from "28", "28,5 km/h" or "17 mph". A bare number is in km/h or mph. */
export function parseSpeed(text: string, units: UnitSystem): ParseResult {
  const defaultUnit = SPEED_UNITS[DISPLAY_UNITS[units].distance];
  return parseQuantity(text, SPEED_UNITS, defaultUnit, i18n.t('parsing.speed'));
}
