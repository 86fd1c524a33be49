import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '@/src/route/geo';
import type { Route } from '@/src/route/route';

/** Bounds the quadratic worst case, which laps of a track reach, and the recursion depth. */
const MAX_SPAN_POINT_COUNT = 128;

/** Index of the point farthest from its interpolated position, or null if all are in tolerance. */
function findSplitIndex(
  { lat, lon, cumDistM }: Route,
  firstIndex: number,
  lastIndex: number,
  toleranceM: number,
): number | null {
  const spanM = cumDistM[lastIndex] - cumDistM[firstIndex];
  if (spanM === 0) return null;
  const latSpan = lat[lastIndex] - lat[firstIndex];
  const lonSpan = wrapLongitude(lon[lastIndex] - lon[firstIndex]);
  const lonScale = Math.cos(lat[firstIndex] * RADIANS_PER_DEGREE);

  let splitIndex: number | null = null;
  let maxSquaredError = (toleranceM / METERS_PER_DEGREE) ** 2;
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const fraction = (cumDistM[index] - cumDistM[firstIndex]) / spanM;
    const latError = lat[index] - lat[firstIndex] - fraction * latSpan;
    const lonError = (wrapLongitude(lon[index] - lon[firstIndex]) - fraction * lonSpan) * lonScale;
    const squaredError = latError * latError + lonError * lonError;
    if (squaredError > maxSquaredError) {
      splitIndex = index;
      maxSquaredError = squaredError;
    }
  }
  return splitIndex;
}

/**
 * Ascending indices of the points to keep so that the position at every distance from the start
 * moves by at most `toleranceM`. This is Douglas-Peucker with the error measured at equal distance
 * from the start; the usual perpendicular error would erase a stretch that doubles back on itself.
 */
export function simplifyRoute(route: Route, toleranceM: number): number[] {
  const keptIndices = [0];

  function simplifySpan(firstIndex: number, lastIndex: number): void {
    const splitIndex = findSplitIndex(route, firstIndex, lastIndex, toleranceM);
    if (splitIndex === null) {
      keptIndices.push(lastIndex);
    } else {
      simplifySpan(firstIndex, splitIndex);
      simplifySpan(splitIndex, lastIndex);
    }
  }

  const finishIndex = route.lat.length - 1;
  for (let index = 0; index < finishIndex; index += MAX_SPAN_POINT_COUNT) {
    simplifySpan(index, Math.min(index + MAX_SPAN_POINT_COUNT, finishIndex));
  }
  return keptIndices;
}
