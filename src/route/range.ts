import type { Route } from './route';

/** At this span 50 m is about 30 px wide on a phone. */
export const MIN_SPAN_M = 500;
/** Zooming in and out again can leave a range fractionally short of the start or the finish. */
const ROUNDING_MARGIN_M = 0.001;

/** A stretch of the route, by distance from the start. */
export type DistanceRange = {
  readonly fromM: number;
  readonly toM: number;
};

export function getFullRange(route: Route): DistanceRange {
  return { fromM: 0, toM: route.distanceM };
}

export function getSpanM({ fromM, toM }: DistanceRange): number {
  'worklet';
  return toM - fromM;
}

/** 0 at the start of `range` and 1 at its end. */
export function getRangeFraction(range: DistanceRange, distanceM: number): number {
  'worklet';
  return (distanceM - range.fromM) / getSpanM(range);
}

/** The inverse of `getRangeFraction`. */
export function getRangeDistanceM(range: DistanceRange, fraction: number): number {
  'worklet';
  return range.fromM + fraction * getSpanM(range);
}

export function isInRange({ fromM, toM }: DistanceRange, distanceM: number): boolean {
  return distanceM >= fromM - ROUNDING_MARGIN_M && distanceM <= toM + ROUNDING_MARGIN_M;
}

/** Moves `range` by `deltaM`, stopping at 0 and at `maxM`. */
export function shiftRange(range: DistanceRange, deltaM: number, maxM: number): DistanceRange {
  'worklet';
  const spanM = getSpanM(range);
  const toM = Math.min(maxM, Math.max(spanM, range.toM + deltaM));
  return { fromM: Math.max(0, toM - spanM), toM };
}

/** Magnifies `range` by `factor`. `anchorM` stays fixed unless that would pass 0 or `maxM`. */
export function zoomRange(
  range: DistanceRange,
  factor: number,
  anchorM: number,
  maxM: number,
): DistanceRange {
  'worklet';
  const spanM = Math.max(MIN_SPAN_M, getSpanM(range) / factor);
  const fromM = anchorM - getRangeFraction(range, anchorM) * spanM;
  return shiftRange({ fromM: 0, toM: spanM }, fromM, maxM);
}

export function createCenteredRange(centerM: number, spanM: number, maxM: number): DistanceRange {
  return shiftRange({ fromM: 0, toM: spanM }, centerM - spanM / 2, maxM);
}

/** What is left of `range` between `holes`, which are disjoint, ascending and inside it. */
export function subtractRanges(
  range: DistanceRange,
  holes: readonly DistanceRange[],
): DistanceRange[] {
  const startsM = [range.fromM, ...holes.map((hole) => hole.toM)];
  return startsM.map((fromM, index) => ({ fromM, toM: holes.at(index)?.fromM ?? range.toM }));
}
