import type { Route } from '@/src/route/route';

import { createCandidate, getMinOffsetM, MAX_OFFSET_M, scanPasses } from './candidates';
import { countOutliers, type Fix, isUsableFix } from './fixes';
import { updateProgress } from './progress';
import type { EngineState, TimedCoordinate } from './state';
import { getLearnedSpeedMps } from './tracker';
import {
  type CueEvent,
  type EngineCue,
  findCueEvent,
  findPassedEvent,
  getCueOutcome,
  recordCueEvent,
} from './triggers';

/** This many outliers that agree with each other are a real change of position. */
const LEAP_FIX_COUNT = 5;
/** Spikes are isolated, so this many consecutive fixes off the route are not noise. */
const OFF_COURSE_FIX_COUNT = 3;
/** Below the 150 m that mean off the route, so that noise at that boundary alerts only once. */
const ON_COURSE_OFFSET_M = 130;
/** With no cue pending, the session finishes this far from the end: finish lines are inexact. */
const FINISH_ZONE_M = 25;
/** With a cue pending, the session continues up to this distance from the end. */
const FINISH_LINE_M = 2;

export interface Course {
  readonly route: Route;
  /** Sorted by `distanceFromStartM`, which is then the order of the events of one fix. */
  readonly cues: readonly EngineCue[];
}

export type EngineEvent =
  CueEvent | { readonly type: 'off_course' | 'on_course' | 'finished'; readonly timeMs: number };

interface StepResult {
  readonly state: EngineState;
  readonly events: readonly EngineEvent[];
}

function isNewFix({ activeSinceMs, lastFix }: EngineState, { timeMs }: Fix): boolean {
  return timeMs >= activeSinceMs && (lastFix === null || timeMs > lastFix.timeMs);
}

function updateOffCourse(route: Route, previous: EngineState, fix: TimedCoordinate): StepResult {
  const { timeMs } = fix;
  const trackedOffsetM = createCandidate(route, fix, previous.progressM).offsetM;
  const offsetM =
    trackedOffsetM <= ON_COURSE_OFFSET_M ? trackedOffsetM : getMinOffsetM(scanPasses(route, fix));
  const offRouteCount = offsetM > MAX_OFFSET_M ? previous.offRouteCount + 1 : 0;
  const state = { ...previous, offRouteCount };
  if (state.status.type === 'on_course' && offRouteCount >= OFF_COURSE_FIX_COUNT) {
    return {
      state: { ...state, status: { type: 'off_course', sinceMs: timeMs } },
      events: [{ type: 'off_course', timeMs }],
    };
  }
  if (state.status.type === 'off_course' && offsetM <= ON_COURSE_OFFSET_M) {
    return {
      state: { ...state, status: { type: 'on_course' } },
      events: [{ type: 'on_course', timeMs }],
    };
  }
  return { state, events: [] };
}

function hasReachedFinish({ route, cues }: Course, state: EngineState): boolean {
  const finishZoneStartM = route.distanceM - FINISH_ZONE_M;
  // An athlete who starts guidance at the finish has not run the course.
  const hasEnteredZone =
    state.joinedAtM !== null &&
    state.joinedAtM < finishZoneStartM &&
    state.progressM >= finishZoneStartM;
  if (!hasEnteredZone) return false;
  const hasPendingCue = cues.some((cue) => getCueOutcome(state, cue).type === 'pending');
  return !hasPendingCue || state.progressM >= route.distanceM - FINISH_LINE_M;
}

function applyCueEvents(state: EngineState, foundEvents: readonly (CueEvent | null)[]): StepResult {
  const events = foundEvents.filter((event) => event !== null);
  return { state: events.reduce(recordCueEvent, state), events };
}

function finishCourse(
  { route, cues }: Course,
  previous: EngineState,
  fix: TimedCoordinate,
): StepResult {
  const finished: EngineState = {
    ...previous,
    status: { type: 'finished', finishedAtMs: fix.timeMs },
    progressM: route.distanceM,
  };
  const { state, events } = applyCueEvents(
    finished,
    cues.map((cue) => findPassedEvent(finished, cue, fix)),
  );
  return { state, events: [...events, { type: 'finished', timeMs: fix.timeMs }] };
}

function followFix(course: Course, previous: EngineState, fix: TimedCoordinate): StepResult {
  const outlierCount = countOutliers(previous, fix);
  const isLeap = outlierCount >= LEAP_FIX_COUNT;
  if (outlierCount > 0 && !isLeap)
    return { state: { ...previous, lastFix: fix, outlierCount }, events: [] };

  const update = updateProgress(
    course.route,
    isLeap ? { ...previous, tracker: null } : previous,
    fix,
  );
  const state = { ...update.state, lastFix: fix, lastAcceptedFix: fix, outlierCount: 0 };
  if (!update.isLocated) return { state, events: [] };

  const triggered = applyCueEvents(
    state,
    course.cues.map((cue) => findCueEvent(state, cue, fix)),
  );
  if (!hasReachedFinish(course, triggered.state)) return triggered;
  const finished = finishCourse(course, triggered.state, fix);
  return { state: finished.state, events: [...triggered.events, ...finished.events] };
}

/** Processes one fix. Returns `state` itself if the fix is ignored. */
export function step(course: Course, state: EngineState, fix: Fix): StepResult {
  if (state.status.type === 'finished' || !isUsableFix(fix) || !isNewFix(state, fix)) {
    return { state, events: [] };
  }
  const { timeMs, lat, lon } = fix;
  const checked = updateOffCourse(course.route, state, fix);
  const followed = followFix(course, checked.state, { timeMs, lat, lon });
  return { state: followed.state, events: [...checked.events, ...followed.events] };
}

/** Processes `fixes` in the order of their timestamps. */
export function stepBatch(
  course: Course,
  initialState: EngineState,
  fixes: readonly Fix[],
): StepResult {
  let state = initialState;
  const events: EngineEvent[] = [];
  for (const fix of fixes.filter(isUsableFix).sort((a, b) => a.timeMs - b.timeMs)) {
    const result = step(course, state, fix);
    state = result.state;
    events.push(...result.events);
  }
  return { state, events };
}

/** Discards the tracked position. The next fix selects the pass nearest to `distanceM`. */
export function relocate(state: EngineState, distanceM: number): EngineState {
  return { ...state, progressM: distanceM, tracker: null, lastAcceptedFix: null };
}

/** Ignores fixes from before `resumedAtMs`, and marks the gap up to it as a pause. */
export function resumeAfterPause(state: EngineState, resumedAtMs: number): EngineState {
  return { ...state, activeSinceMs: resumedAtMs };
}

/** The speed along the route over the last few minutes of movement, or null before any. */
export function getSpeedMps({ tracker }: EngineState): number | null {
  return tracker && getLearnedSpeedMps(tracker);
}
