import type { LocationFix } from '@/src/services/location';

import type { Course } from './course';
import type { EngineEvent, StepResult } from './events';
import { updateFinish } from './finish';
import { isNewFix, isUsableFix, toUsableFix } from './fixes';
import { updateOffCourse } from './offCourse';
import { updateProgress } from './progress';
import type { EngineState } from './state';
import { getLearnedSpeedMps } from './tracker';
import { triggerCues } from './triggers';

/** Processes one fix. Returns `state` itself if the fix is ignored. */
export function stepEngine(
  course: Course,
  state: EngineState,
  reportedFix: LocationFix,
): StepResult {
  const fix = toUsableFix(reportedFix);
  if (!fix || !isNewFix(state, fix) || state.status.type === 'finished')
    return { state, events: [] };

  const offCourse = updateOffCourse(course.route, state, fix);
  const progress = updateProgress(course.route, offCourse.state, fix);
  if (progress.confirmedM === null) return { state: progress.state, events: offCourse.events };

  const triggers = triggerCues(course.cues, progress.state, fix, progress.confirmedM);
  const finish = updateFinish(course, triggers.state, fix, progress.confirmedM);
  const events = [...offCourse.events, ...triggers.events, ...finish.events];
  return { state: finish.state, events };
}

/** Processes `fixes` in the order of their timestamps. */
export function stepBatch(
  course: Course,
  initialState: EngineState,
  fixes: readonly LocationFix[],
): StepResult {
  let state = initialState;
  const events: EngineEvent[] = [];
  for (const fix of fixes.filter(isUsableFix).sort((a, b) => a.timeMs - b.timeMs)) {
    const result = stepEngine(course, state, fix);
    state = result.state;
    events.push(...result.events);
  }
  return { state, events };
}

/** Discards the tracked position. The next fix selects the pass nearest to `distanceM`. */
export function relocateProgress(state: EngineState, distanceM: number): EngineState {
  const { joinedAtM, progressM, startCrossedAtMs, clearedStart } = state;
  const relocated = {
    ...state,
    progressM: distanceM,
    isStartFinal: false,
    tracker: null,
    lastAcceptedFix: null,
  };
  const correctionM = distanceM - progressM;
  // A correction back to near the earlier progress reverts a mistyped one.
  if (clearedStart && Math.abs(distanceM - clearedStart.progressM) < Math.abs(correctionM)) {
    return {
      ...relocated,
      joinedAtM: 0,
      startCrossedAtMs: clearedStart.timeMs,
      clearedStart: undefined,
    };
  }
  // A correction longer than the distance tracked so far means that the join itself was wrong.
  if (joinedAtM !== null && correctionM > progressM - joinedAtM) {
    return {
      ...relocated,
      joinedAtM: joinedAtM + correctionM,
      startCrossedAtMs: null,
      clearedStart:
        startCrossedAtMs === null ? clearedStart : { timeMs: startCrossedAtMs, progressM },
    };
  }
  return relocated;
}

/** Ignores fixes from before `resumedAtMs`, and marks the gap up to it as a pause. */
export function resumeAfterPause(state: EngineState, resumedAtMs: number): EngineState {
  return { ...state, activeSinceMs: resumedAtMs };
}

/** The speed along the route over the last few minutes of movement, or null before any. */
export function getSpeedMps({ tracker }: EngineState): number | null {
  return tracker && getLearnedSpeedMps(tracker);
}
