import {
  type Coordinate,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@/src/route/geo';
import { getPositionAt, type Route } from '@/src/route/route';

/** A fix further than this from the route is off the route. */
export const MAX_OFFSET_M = 150;
/** The scan's stride next to the fix. Passes that are closer together than this are one pass. */
const MIN_STRIDE_M = 8;
/** The stride grows with the offset, since a distant bend needs less resolution. */
const STRIDE_PER_OFFSET = 0.4;
/** Precision of a projection onto the route. */
const PRECISION_M = 0.25;

/** A position on the route at which a fix may have been taken. */
export interface Candidate {
  readonly distanceM: number;
  /** Straight-line distance to the fix. */
  readonly offsetM: number;
}

/** Measures on the fix's tangent plane, which is several times cheaper than the haversine. */
export function createCandidate(route: Route, fix: Coordinate, distanceM: number): Candidate {
  const { lat, lon, distanceFromStartM } = getPositionAt(route, distanceM);
  const east = wrapLongitude(lon - fix.lon) * Math.cos(fix.lat * RADIANS_PER_DEGREE);
  const north = lat - fix.lat;
  const offsetM = METERS_PER_DEGREE * Math.sqrt(east * east + north * north);
  return { distanceM: distanceFromStartM, offsetM };
}

/** The position nearest to `fix` within `rangeM` of `distanceM`, found by bisection. */
export function projectFix(
  route: Route,
  fix: Coordinate,
  distanceM: number,
  rangeM: number,
): Candidate {
  let nearest = createCandidate(route, fix, distanceM);
  for (let strideM = rangeM / 2; strideM >= PRECISION_M; strideM /= 2) {
    const ahead = createCandidate(route, fix, nearest.distanceM + strideM);
    const behind = createCandidate(route, fix, nearest.distanceM - strideM);
    if (ahead.offsetM < nearest.offsetM) nearest = ahead;
    if (behind.offsetM < nearest.offsetM) nearest = behind;
  }
  return nearest;
}

/** The route approaches a fix by at most a meter per meter, so the scan can skip when far away. */
function getStrideM({ offsetM }: Candidate): number {
  return Math.max(MIN_STRIDE_M, STRIDE_PER_OFFSET * offsetM, offsetM - MAX_OFFSET_M);
}

/**
 * The nearest position of each pass of the route within `MAX_OFFSET_M` of `fix`, in route order.
 * The cost does not grow with the point count, and the watch needs no spatial index to match it.
 */
export function scanPasses(route: Route, fix: Coordinate): Candidate[] {
  const passes: Candidate[] = [];
  let sample = createCandidate(route, fix, 0);
  let isApproaching = true;
  while (isApproaching || sample.distanceM < route.distanceM) {
    const strideM = getStrideM(sample);
    const next = createCandidate(route, fix, sample.distanceM + strideM);
    const isLocalMinimum = isApproaching && next.offsetM >= sample.offsetM;
    if (isLocalMinimum && sample.offsetM <= 2 * MAX_OFFSET_M) {
      passes.push(projectFix(route, fix, sample.distanceM, strideM));
    }
    isApproaching = next.offsetM < sample.offsetM;
    sample = next;
  }
  return passes.filter(({ offsetM }) => offsetM <= MAX_OFFSET_M);
}

/** Infinity if there are no candidates. */
export function getMinOffsetM(candidates: readonly Candidate[]): number {
  return Math.min(...candidates.map(({ offsetM }) => offsetM));
}
