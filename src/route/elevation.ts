import { interpolateSeries } from './math';
import { memoizeByRoute, type Route } from './route';

/** Points on each side of the center of the 5-point moving average. */
const SMOOTHING_RADIUS = 2;
const MIN_COUNTED_CHANGE_M = 3;
/** Grade is measured over this distance, since point-to-point grades are mostly noise. */
const GRADE_WINDOW_M = 100;

export interface ElevationChange {
  readonly ascentM: number;
  readonly descentM: number;
}

/** Moving average of `route.eleM`. The window is truncated at the ends and at gaps, which stay NaN. */
const getSmoothedElevations = memoizeByRoute(({ eleM }) => {
  const smoothedM = new Float64Array(eleM.length);
  for (let index = 0; index < eleM.length; index++) {
    const minIndex = Math.max(0, index - SMOOTHING_RADIUS);
    const maxIndex = Math.min(eleM.length - 1, index + SMOOTHING_RADIUS);
    let sumM = eleM[index];
    let count = 1;
    for (let left = index - 1; left >= minIndex && !Number.isNaN(eleM[left]); left--) {
      sumM += eleM[left];
      count++;
    }
    for (let right = index + 1; right <= maxIndex && !Number.isNaN(eleM[right]); right++) {
      sumM += eleM[right];
      count++;
    }
    smoothedM[index] = sumM / count;
  }
  return smoothedM;
});

/** A change is measured from the last counted level, and never across a gap. */
const getCumulativeChange = memoizeByRoute((route) => {
  const smoothedM = getSmoothedElevations(route);
  const cumAscentM = new Float64Array(smoothedM.length);
  const cumDescentM = new Float64Array(smoothedM.length);
  let levelM = smoothedM[0];
  for (let index = 1; index < smoothedM.length; index++) {
    const changeM = smoothedM[index] - levelM;
    cumAscentM[index] = cumAscentM[index - 1] + (changeM >= MIN_COUNTED_CHANGE_M ? changeM : 0);
    cumDescentM[index] = cumDescentM[index - 1] - (changeM <= -MIN_COUNTED_CHANGE_M ? changeM : 0);
    if (Number.isNaN(changeM) || Math.abs(changeM) >= MIN_COUNTED_CHANGE_M)
      levelM = smoothedM[index];
  }
  return { cumAscentM, cumDescentM };
});

/** Ascent and descent between two distances from the start; of the whole route by default. */
export function getElevationChange(
  route: Route,
  fromM = 0,
  toM = route.distanceM,
): ElevationChange {
  const { cumAscentM, cumDescentM } = getCumulativeChange(route);
  const getDifference = (totalsM: Float64Array) =>
    interpolateSeries(route.cumDistM, totalsM, toM) -
    interpolateSeries(route.cumDistM, totalsM, fromM);
  return { ascentM: getDifference(cumAscentM), descentM: getDifference(cumDescentM) };
}

export function hasElevation(route: Route): boolean {
  return route.eleM.some(Number.isFinite);
}

/** Elevation in meters at `distanceM` from the start, or null inside a gap. */
export function getElevationAt(route: Route, distanceM: number): number | null {
  const elevationM = interpolateSeries(route.cumDistM, route.eleM, distanceM);
  return Number.isNaN(elevationM) ? null : elevationM;
}

/** Rise over run around `distanceM` (0.1 is 10% uphill), or null inside a gap. */
export function getGradeAt(route: Route, distanceM: number): number | null {
  const fromM = Math.max(0, distanceM - GRADE_WINDOW_M / 2);
  const toM = Math.min(route.distanceM, distanceM + GRADE_WINDOW_M / 2);
  const fromElevationM = getElevationAt(route, fromM);
  const toElevationM = getElevationAt(route, toM);
  if (fromElevationM === null || toElevationM === null || toM <= fromM) return null;
  return (toElevationM - fromElevationM) / (toM - fromM);
}
