import { getDistanceM } from '@/src/route/geo';
import { getPositionAt } from '@/src/route/route';

import type { Course } from './course';
import { getCueOutcome } from './cueRecords';
import type { StepResult } from './events';
import type { EngineState, UsableFix } from './state';
import { passRemainingCues } from './triggers';

/** With no cue pending, the session finishes this far from the end: finish lines are inexact. */
const FINISH_ZONE_M = 25;
/** With a cue pending, the session continues up to this distance from the end. */
const FINISH_LINE_M = 2;
/** A wrong turn that leads past the finish at a greater distance does not end the session. */
const FINISH_RADIUS_M = 50;

function hasReachedFinish(
  { route, cues }: Course,
  state: EngineState,
  fix: UsableFix,
  confirmedM: number,
): boolean {
  const zoneStartM = route.distanceM - FINISH_ZONE_M;
  // An athlete who starts guidance at the finish has not completed the course.
  const hasJoinedEarlier = state.joinedAtM !== null && state.joinedAtM < zoneStartM;
  if (confirmedM < zoneStartM || !hasJoinedEarlier) return false;
  if (getDistanceM(fix, getPositionAt(route, route.distanceM)) > FINISH_RADIUS_M) return false;
  const hasPendingCue = cues.some((cue) => getCueOutcome(state, cue).type === 'pending');
  return !hasPendingCue || confirmedM >= route.distanceM - FINISH_LINE_M;
}

export function updateFinish(
  course: Course,
  previous: EngineState,
  fix: UsableFix,
  confirmedM: number,
): StepResult {
  if (!hasReachedFinish(course, previous, fix, confirmedM)) return { state: previous, events: [] };
  const { timeMs } = fix;
  const finished: EngineState = {
    ...previous,
    status: { type: 'finished', finishedAtMs: timeMs },
    progressM: course.route.distanceM,
  };
  const { state, events } = passRemainingCues(course.cues, finished, timeMs);
  return { state, events: [...events, { type: 'finished', timeMs }] };
}
