export const METERS_PER_UNIT = { km: 1000, mi: 1609.344, m: 1, ft: 0.3048 } as const;
/** `flOz` is the US fluid ounce. */
export const MILLILITERS_PER_UNIT = { ml: 1, flOz: 29.5735295625 } as const;
export const SECONDS_PER_UNIT = { h: 3600, min: 60, s: 1 } as const;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_UNIT.h;

export const DISPLAY_UNITS = {
  metric: { distance: 'km', length: 'm', volume: 'ml' },
  imperial: { distance: 'mi', length: 'ft', volume: 'flOz' },
} as const;

/** Meters in a kilometer or a mile. */
export function getDistanceUnitM(units: keyof typeof DISPLAY_UNITS): number {
  return METERS_PER_UNIT[DISPLAY_UNITS[units].distance];
}
