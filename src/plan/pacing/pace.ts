import { i18n } from '@/src/i18n';

import type { Activity } from '../plan';
import type { UnitSystem } from '../settings';
import { getDistanceUnitM, METERS_PER_UNIT, SECONDS_PER_UNIT } from '../units/conversion';
import { formatMinutesSeconds, formatNumber } from '../units/format';
import { parseSpeed } from '../units/parse';
import { acceptValue, type TextParser } from '../units/parseResult';
import { parsePace } from '../units/parseTime';

/** How athletes of one activity write a speed. Values are in meters per second. */
interface PaceNotation {
  readonly type: 'pace' | 'speed';
  readonly unit: string;
  readonly parse: TextParser;
  /** Without the unit: "5:30", "28.5". */
  readonly formatValue: (speedMps: number) => string;
}

export function getPaceNotation(activity: Activity, units: UnitSystem): PaceNotation {
  const unitDistanceM = getDistanceUnitM(units);
  if (activity === 'cycle') {
    return {
      type: 'speed',
      unit: i18n.t(`goal.unit.speed.${units}`),
      parse: (text) => parseSpeed(text, units),
      formatValue: (speedMps) => formatNumber((speedMps * SECONDS_PER_UNIT.h) / unitDistanceM, 1),
    };
  }
  return {
    type: 'pace',
    unit: i18n.t(`goal.unit.pace.${units}`),
    parse(text) {
      const result = parsePace(text, units);
      return result.isValid ? acceptValue(METERS_PER_UNIT.km / result.value) : result;
    },
    formatValue: (speedMps) => formatMinutesSeconds(unitDistanceM / speedMps),
  };
}
