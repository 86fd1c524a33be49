import {
  type Coordinate,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@/src/route/geo';
import { clamp } from '@/src/route/math';
import { getPositionAt, type Route } from '@/src/route/route';

/** A fix further than this from the route is off the route. */
const MAX_OFFSET_M = 150;
/** Spacing of the candidates next to the fix: below GPS noise and the smallest cue radius. */
const MIN_SPACING_M = 4;
/** Spacing grows with the offset, since distant candidates need less resolution. */
const SPACING_PER_OFFSET = 0.2;

/** A position on the route, in a plane whose origin is the fix. */
export interface Candidate {
  readonly distanceM: number;
  readonly eastM: number;
  readonly northM: number;
  /** Straight-line distance to the fix. */
  readonly offsetM: number;
}

export function createCandidate(route: Route, fix: Coordinate, distanceM: number): Candidate {
  const { lat, lon, distanceFromStartM } = getPositionAt(route, distanceM);
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(fix.lat * RADIANS_PER_DEGREE);
  const eastM = wrapLongitude(lon - fix.lon) * metersPerLonDegree;
  const northM = (lat - fix.lat) * METERS_PER_DEGREE;
  return { distanceM: distanceFromStartM, eastM, northM, offsetM: getLengthM(eastM, northM) };
}

/** Several times faster than `Math.hypot`, whose overflow protection is not needed here. */
function getLengthM(eastM: number, northM: number): number {
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function getChordM(from: Candidate, to: Candidate): number {
  return getLengthM(to.eastM - from.eastM, to.northM - from.northM);
}

function getSpacingM({ offsetM }: Candidate): number {
  return Math.max(MIN_SPACING_M, SPACING_PER_OFFSET * offsetM);
}

/**
 * Samples every pass of the route within `MAX_OFFSET_M` of `fix`, in route order.
 *
 * The route cannot approach the fix by more than a meter per meter, so the scan skips
 * `offsetM - MAX_OFFSET_M` at a time. It needs no spatial index and never visits every point.
 */
export function findCandidates(route: Route, fix: Coordinate): Candidate[] {
  const candidates: Candidate[] = [];
  let sample = createCandidate(route, fix, 0);
  while (true) {
    if (sample.offsetM <= MAX_OFFSET_M) candidates.push(sample);
    if (sample.distanceM >= route.distanceM) return candidates;
    const strideM =
      sample.offsetM <= MAX_OFFSET_M
        ? getSpacingM(sample)
        : Math.max(MIN_SPACING_M, sample.offsetM - MAX_OFFSET_M);
    sample = createCandidate(route, fix, sample.distanceM + strideM);
  }
}

/** Removes the sampling error from a candidate's `distanceM` by projecting `fix` onto the route. */
export function refineDistanceM(route: Route, fix: Coordinate, distanceM: number): number {
  const spacingM = getSpacingM(createCandidate(route, fix, distanceM));
  const from = createCandidate(route, fix, distanceM - 2 * spacingM);
  const to = createCandidate(route, fix, distanceM + 2 * spacingM);
  const spanM = to.distanceM - from.distanceM;
  // The law of cosines, with the route between `from` and `to` taken as straight.
  const projectionM = spanM / 2 + (from.offsetM ** 2 - to.offsetM ** 2) / (2 * spanM);
  return from.distanceM + clamp(projectionM, 0, spanM);
}
