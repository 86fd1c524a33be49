import { i18n } from '@/src/i18n';
import type { Metric, MetricRange } from '@/src/plan/metricAlert';
import type { Activity } from '@/src/plan/plan';
import type { UnitSystem } from '@/src/plan/settings';
import { DISPLAY_UNITS, METERS_PER_UNIT, SECONDS_PER_UNIT } from '@/src/plan/units/conversion';
import { formatMinutesSeconds } from '@/src/plan/units/format';
import { parseNumber, parseSpeed } from '@/src/plan/units/parse';
import type { TextParser } from '@/src/plan/units/parseResult';
import { parsePace } from '@/src/plan/units/parseTime';

/** Converts between a stored bound and the text that the athlete reads and types. */
export interface MetricNotation {
  readonly unit: string;
  readonly parseBound: TextParser;
  /** Without the unit. `parseBound` accepts the result. */
  readonly formatBound: (bound: number) => string;
}

const formatDecimal = (value: number) => String(Math.round(value * 10) / 10);

function createCountNotation(unit: string, unitPattern: RegExp): MetricNotation {
  return { unit, parseBound: (text) => parseNumber(text, unitPattern), formatBound: formatDecimal };
}

export function getMetricNotation(
  metric: Metric,
  activity: Activity,
  units: UnitSystem,
): MetricNotation {
  const distanceUnit = DISPLAY_UNITS[units].distance;
  const unitDistanceM = METERS_PER_UNIT[distanceUnit];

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

/** "200–250", "over 200" or "under 250"; for pace, "slower than 4:30" or "faster than 5:00". */
export function formatRange(range: MetricRange, { formatBound }: MetricNotation): string {
  const bounds = [range.low, range.high].filter((bound) => bound !== null).map(formatBound);
  if (bounds.length === 2) return bounds.join('–');
  const side = range.low === null ? 'high' : 'low';
  return i18n.t(`metricAlert.${getWording(range.metric)}.${side}.range`, { bound: bounds[0] });
}

/** "Power 200–250 W". */
export function describeMetricAlert(
  range: MetricRange,
  activity: Activity,
  units: UnitSystem,
): string {
  const notation = getMetricNotation(range.metric, activity, units);
  return i18n.t('metricAlert.description', {
    metric: i18n.t(`metricAlert.metric.${range.metric}`),
    range: formatRange(range, notation),
    unit: notation.unit,
  });
}

/** Selects the locale keys for a metric's bounds. A low pace is a fast one, which needs saying. */
export function getWording(metric: Metric): 'paceBounds' | 'bounds' {
  return metric === 'pace' ? 'paceBounds' : 'bounds';
}
