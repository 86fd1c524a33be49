import { i18n } from '@/src/i18n';
import type { Metric, MetricRange } from '@/src/plan/metricAlert';
import type { Activity } from '@/src/plan/plan';
import type { UnitSystem } from '@/src/plan/settings';
import {
  DISPLAY_UNITS,
  getDistanceUnitM,
  METERS_PER_UNIT,
  SECONDS_PER_UNIT,
} from '@/src/plan/units/conversion';
import { formatMinutesSeconds } from '@/src/plan/units/format';
import { parseNumber, parseSpeed } from '@/src/plan/units/parse';
import type { TextParser } from '@/src/plan/units/parseResult';
import { parsePace } from '@/src/plan/units/parseTime';
import { roundToDigits } from '@/src/route/math';

/** Converts between a stored bound and the text that the athlete reads and types. */
export interface MetricNotation {
  readonly unit: string;
  readonly parseBound: TextParser;
  /** Without the unit. `parseBound` accepts the result. */
  readonly formatBound: (bound: number) => string;
}

const formatDecimal = (value: number) => String(roundToDigits(value, 1));

function createCountNotation(unit: string, unitPattern: RegExp): MetricNotation {
  return { unit, parseBound: (text) => parseNumber(text, unitPattern), formatBound: formatDecimal };
}

export function getMetricNotation(
  metric: Metric,
  activity: Activity,
  units: UnitSystem,
): MetricNotation {
  const distanceUnit = DISPLAY_UNITS[units].distance;
  const unitDistanceM = getDistanceUnitM(units);

  switch (metric) {
    case 'heart_rate':
      return createCountNotation(i18n.t('metricAlert.unit.heartRate'), /^bpm$/);
    case 'power':
      return createCountNotation(i18n.t('metricAlert.unit.power'), /^(w|watts?)$/);
    case 'cadence':
      return activity === 'cycle'
        ? createCountNotation(i18n.t('metricAlert.unit.revolutions'), /^rpm$/)
        : createCountNotation(i18n.t('metricAlert.unit.steps'), /^spm$/);
    case 'pace':
      return {
        unit: i18n.t(`metricAlert.unit.pace.${distanceUnit}`),
        parseBound: (text) => parsePace(text, units),
        formatBound: (paceSPerKm) =>
          formatMinutesSeconds((paceSPerKm * unitDistanceM) / METERS_PER_UNIT.km),
      };
    case 'speed':
      return {
        unit: i18n.t(`metricAlert.unit.speed.${distanceUnit}`),
        parseBound: (text) => parseSpeed(text, units),
        formatBound: (speedMps) => formatDecimal((speedMps * SECONDS_PER_UNIT.h) / unitDistanceM),
      };
  }
}

/** Splits "over 200" into its qualifier and its figure. "200–250" has an empty qualifier. */
export function getRangeParts({ metric, low, high }: MetricRange, { formatBound }: MetricNotation) {
  const figure = [low, high]
    .filter((bound) => bound !== null)
    .map(formatBound)
    .join('–');
  if (low !== null && high !== null) return { qualifier: '', figure };
  const boundName = low === null ? 'high' : 'low';
  return {
    qualifier: i18n.t(`metricAlert.${getBoundsLocaleKey(metric)}.${boundName}.qualifier`),
    figure,
  };
}

/** "Power 200–250 W". */
export function describeMetricAlert(
  range: MetricRange,
  activity: Activity,
  units: UnitSystem,
): string {
  const notation = getMetricNotation(range.metric, activity, units);
  const { qualifier, figure } = getRangeParts(range, notation);
  const metricName = i18n.t(`metricAlert.metric.${range.metric}`);
  return [metricName, qualifier, figure, notation.unit].filter(Boolean).join(' ');
}

/** Selects the locale keys for a metric's bounds. A low pace is a fast one, which needs saying. */
export function getBoundsLocaleKey(metric: Metric): 'paceBounds' | 'bounds' {
  return metric === 'pace' ? 'paceBounds' : 'bounds';
}
