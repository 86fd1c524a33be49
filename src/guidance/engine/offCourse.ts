import type { Route } from '@/src/route/route';

import { createCandidate, getMinOffsetM, MAX_OFFSET_M, scanPasses } from './candidates';
import type { StepResult } from './events';
import type { EngineState, UsableFix } from './state';

/** Spikes are isolated, so this many consecutive fixes off the route are not noise. */
const OFF_COURSE_FIX_COUNT = 3;
/** Below `MAX_OFFSET_M`, so that noise at that boundary alerts only once. */
const ON_COURSE_OFFSET_M = 130;

export function updateOffCourse(route: Route, previous: EngineState, fix: UsableFix): StepResult {
  const { timeMs } = fix;
  // Most fixes are next to the last progress, which saves the scan.
  const { offsetM: trackedOffsetM } = createCandidate(route, fix, previous.progressM);
  const offsetM =
    trackedOffsetM <= ON_COURSE_OFFSET_M ? trackedOffsetM : getMinOffsetM(scanPasses(route, fix));
  const offRouteCount = offsetM > MAX_OFFSET_M ? previous.offRouteCount + 1 : 0;
  const state = { ...previous, offRouteCount };

  if (state.status.type === 'on_course' && offRouteCount >= OFF_COURSE_FIX_COUNT) {
    return {
      state: { ...state, status: { type: 'off_course' } },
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
