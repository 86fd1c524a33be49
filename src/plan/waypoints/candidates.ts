import { getPassLabels } from '@/src/route/passes';
import type { Route, Waypoint } from '@/src/route/route';

import type { Cue, CueContent } from '../cue';

import { createWaypointContent } from './waypointContent';
import { findWaypointPasses, isIncidentalPass } from './waypointPasses';

/** Beyond this, a waypoint marks something near the course, such as a car park, not on it. */
const MAX_ON_COURSE_OFFSET_M = 150;
/** Equal titles within this distance along the route are one place. */
const DUPLICATE_RANGE_M = 100;

/** One pass of the route by one waypoint, which can become a cue. */
export interface WaypointCandidate {
  readonly id: string;
  readonly content: CueContent;
  readonly distanceFromStartM: number;
  /** Distance between the waypoint and the line. */
  readonly offsetM: number;
  /** Null if the route passes the waypoint once. */
  readonly passLabel: string | null;
  readonly isFarOff: boolean;
  /** The waypoint is probably meant for another of its passes. */
  readonly isIncidental: boolean;
  /** The plan already has a cue for this pass. */
  readonly isAdded: boolean;
}

type TitledPosition = Pick<WaypointCandidate, 'content' | 'distanceFromStartM'>;

function isSameWaypointPass(first: TitledPosition, second: TitledPosition): boolean {
  return (
    first.content.title === second.content.title &&
    Math.abs(first.distanceFromStartM - second.distanceFromStartM) <= DUPLICATE_RANGE_M
  );
}

/** Recognizes a cue that was since renamed, by its position, or nudged, by its title. */
function hasCueFor(cues: readonly Cue[], place: TitledPosition): boolean {
  return cues.some(
    (cue) =>
      cue.distanceFromStartM === place.distanceFromStartM ||
      isSameWaypointPass({ content: cue, distanceFromStartM: cue.distanceFromStartM }, place),
  );
}

/** Files that were joined from stages repeat the waypoint at each join. */
function removeDuplicates(sortedCandidates: readonly WaypointCandidate[]): WaypointCandidate[] {
  const lastByTitle = new Map<string, WaypointCandidate>();
  return sortedCandidates.filter((candidate) => {
    const previous = lastByTitle.get(candidate.content.title);
    if (previous && isSameWaypointPass(previous, candidate) && !previous.isFarOff) return false;
    lastByTitle.set(candidate.content.title, candidate);
    return true;
  });
}

/** One candidate for each pass of each waypoint, in course order. */
export function listWaypointCandidates(
  route: Route,
  waypoints: readonly Waypoint[],
  existingCues: readonly Cue[],
  radiusM: number,
): WaypointCandidate[] {
  const candidates = waypoints.flatMap((waypoint, waypointIndex) => {
    const content = createWaypointContent(waypoint, radiusM);
    const passes = findWaypointPasses(route, waypoint);
    const distancesM = passes.map((pass) => pass.distanceFromStartM);
    const passLabels = passes.length > 1 ? getPassLabels(route, distancesM) : [null];
    return passes.map(({ distanceFromStartM, offsetM }, passIndex) => ({
      id: `${waypointIndex}:${passIndex}`,
      content,
      distanceFromStartM,
      offsetM,
      passLabel: passLabels[passIndex],
      isFarOff: offsetM > MAX_ON_COURSE_OFFSET_M,
      isIncidental: isIncidentalPass(content, distancesM, passIndex),
      isAdded: hasCueFor(existingCues, { content, distanceFromStartM }),
    }));
  });
  return removeDuplicates(candidates.sort((a, b) => a.distanceFromStartM - b.distanceFromStartM));
}
