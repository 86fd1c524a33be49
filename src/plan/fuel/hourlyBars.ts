import { SECONDS_PER_UNIT } from '../units/conversion';

import type { HourlyIntake } from './fuelSummary';
import type { Nutrient } from './intake';

export interface HourlyBar {
  /** Seconds from the start to the end of this hour. */
  readonly endS: number;
  readonly value: number;
  readonly isBelowTarget: boolean;
  /** Heights in [0, 1], on a scale that all bars share. */
  readonly valueFraction: number;
  readonly targetFraction: number | null;
}

/** `hourlyTarget` is prorated for a last hour that is incomplete. */
export function listHourlyBars(
  hours: readonly HourlyIntake[],
  nutrient: Nutrient,
  hourlyTarget: number | null,
): HourlyBar[] {
  const scaleMax = Math.max(1, hourlyTarget ?? 0, ...hours.map(({ intake }) => intake[nutrient]));
  return hours.map(({ intake, durationS }, index) => {
    const value = intake[nutrient];
    const target = hourlyTarget && hourlyTarget * (durationS / SECONDS_PER_UNIT.h);
    return {
      endS: index * SECONDS_PER_UNIT.h + durationS,
      value,
      isBelowTarget: target !== null && Math.round(value) < Math.round(target),
      valueFraction: value / scaleMax,
      targetFraction: target && target / scaleMax,
    };
  });
}
