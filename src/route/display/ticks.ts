const MANTISSAS = [1, 2, 5, 10];

/** The smallest of 1, 2, 5, 10, 20... at any power of ten that is at least `minStep`. */
export function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * Math.min(...MANTISSAS.filter((mantissa) => mantissa * magnitude >= minStep));
}

/** The multiples of `step` from `min` to `max`, free of binary rounding noise. */
export function listMultiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
}

/** Round values from `min` to `max` that divide it into at most `maxIntervalCount` intervals. */
export function listTicks(min: number, max: number, maxIntervalCount: number): number[] {
  return listMultiples(getRoundStep((max - min) / maxIntervalCount), min, max);
}
