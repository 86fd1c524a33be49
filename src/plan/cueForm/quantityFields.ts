import type { z } from 'zod';

import { i18n } from '@/src/i18n';
import { roundToDigits } from '@/src/route/math';

import { radiusSchema } from '../cue';
import {
  aidStationActionSchema,
  cutoffElapsedSchema,
  drinkActionSchema,
  nutritionActionSchema,
} from '../cueAction';
import type { UnitSystem } from '../settings';
import { DISPLAY_UNITS, METERS_PER_UNIT, MILLILITERS_PER_UNIT } from '../units/conversion';
import { createFormatter, formatHoursMinutesSeconds } from '../units/format';
import { formatExactDuration, formatMinutesInput } from '../units/formatInput';
import { parseLength, parseMass, parseNumber, parseVolume } from '../units/parse';
import { acceptValue, rejectText, type TextParser } from '../units/parseResult';
import { parseDuration } from '../units/parseTime';

/** The conversions between a stored number and the text of its input field. */
export interface QuantityField {
  readonly unit?: string;
  readonly parse: TextParser;
  /** The value with its unit, as it is shown back. */
  readonly formatValue: (value: number) => string;
  /** The input text that parses to `value`. */
  readonly formatInput: (value: number) => string;
}

const formatDecimal = (value: number) => String(roundToDigits(value, 2));

function roundParser(parse: TextParser, fractionDigits = 0): TextParser {
  return (text) => {
    const result = parse(text);
    return result.isValid ? acceptValue(roundToDigits(result.value, fractionDigits)) : result;
  };
}

/** The shortest decimal in the display unit that converts back to the whole number `value`. */
function formatConverted(value: number, factor: number): string {
  const candidates = [0, 1].map((fractionDigits) => roundToDigits(value / factor, fractionDigits));
  const exact = candidates.find((candidate) => Math.round(candidate * factor) === value);
  return formatDecimal(exact ?? value / factor);
}

export function createMassField(unit: 'g' | 'mg'): QuantityField {
  const symbol = i18n.t(`units.symbol.${unit}`);
  return {
    unit: symbol,
    parse: roundParser((text) => parseMass(text, unit), 2),
    formatValue: (value) => `${formatDecimal(value)} ${symbol}`,
    formatInput: formatDecimal,
  };
}

export function createVolumeField(units: UnitSystem): QuantityField {
  const unit = DISPLAY_UNITS[units].volume;
  const symbol = i18n.t(`units.symbol.${unit}`);
  const formatInput = (volumeMl: number) => formatConverted(volumeMl, MILLILITERS_PER_UNIT[unit]);
  return {
    unit: symbol,
    parse: roundParser((text) => parseVolume(text, units)),
    formatValue: (volumeMl) => `${formatInput(volumeMl)} ${symbol}`,
    formatInput,
  };
}

function createLengthField(units: UnitSystem): QuantityField {
  const unit = DISPLAY_UNITS[units].length;
  return {
    unit: i18n.t(`units.symbol.${unit}`),
    parse: roundParser((text) => parseLength(text, units)),
    formatValue: createFormatter(units).formatLength,
    formatInput: (lengthM) => formatConverted(lengthM, METERS_PER_UNIT[unit]),
  };
}

function formatHoursInput(durationS: number): string {
  return formatHoursMinutesSeconds(durationS).replace(/:00$/, '');
}

function createDurationField(leadingUnit: 'h' | 'min', units: UnitSystem): QuantityField {
  return {
    unit: i18n.t(`units.symbol.${leadingUnit}`),
    parse: roundParser((text) => parseDuration(text, leadingUnit)),
    formatValue: (durationS) => formatExactDuration(durationS, createFormatter(units)),
    formatInput: leadingUnit === 'h' ? formatHoursInput : formatMinutesInput,
  };
}

const COUNT_FIELD: QuantityField = {
  parse: roundParser(parseNumber, 2),
  formatValue: formatDecimal,
  formatInput: formatDecimal,
};

/** Makes `field` reject a value outside the range of `schema`, naming the limit. */
export function limitField(field: QuantityField, schema: z.ZodNumber): QuantityField {
  const { minValue, maxValue } = schema;

  function describeLimit(value: number): string {
    if (maxValue !== null && value > maxValue)
      return i18n.t('cueForm.error.atMost', { limit: field.formatValue(maxValue) });
    if (minValue) return i18n.t('cueForm.error.atLeast', { limit: field.formatValue(minValue) });
    return i18n.t('cueForm.error.positive');
  }

  return {
    ...field,
    parse(text) {
      const result = field.parse(text);
      const isOutOfRange = result.isValid && !schema.safeParse(result.value).success;
      return isOutOfRange ? rejectText(describeLimit(result.value)) : result;
    },
  };
}

export type CueQuantityFields = ReturnType<typeof createCueQuantityFields>;

export function createCueQuantityFields(units: UnitSystem) {
  const { amount, carbohydrateG, caffeineMg, sodiumMg } = nutritionActionSchema.shape;
  const { plannedStopS } = aidStationActionSchema.shape;
  return {
    radius: limitField(createLengthField(units), radiusSchema),
    amount: limitField(COUNT_FIELD, amount),
    carbohydrate: limitField(createMassField('g'), carbohydrateG),
    caffeine: limitField(createMassField('mg'), caffeineMg.unwrap()),
    sodium: limitField(createMassField('mg'), sodiumMg.unwrap()),
    volume: limitField(createVolumeField(units), drinkActionSchema.shape.volumeMl),
    plannedStop: limitField(createDurationField('min', units), plannedStopS),
    cutoffElapsed: limitField(createDurationField('h', units), cutoffElapsedSchema),
  };
}
