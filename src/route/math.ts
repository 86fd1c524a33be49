export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToDigits(value: number, fractionDigits: number): number {
  return Math.round(value * 10 ** fractionDigits) / 10 ** fractionDigits;
}

/** Index of the last element that is <= `value` in ascending `values`, or 0 if there is none. */
export function findFloorIndex(values: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Evaluates the piecewise linear function through ascending `xs` and `ys`, clamped at its ends. */
export function interpolateSeries(xs: ArrayLike<number>, ys: ArrayLike<number>, x: number): number {
  const index = findFloorIndex(xs, x);
  if (index === xs.length - 1 || x <= xs[index]) return ys[index];
  const fraction = (x - xs[index]) / (xs[index + 1] - xs[index]);
  return ys[index] + fraction * (ys[index + 1] - ys[index]);
}
