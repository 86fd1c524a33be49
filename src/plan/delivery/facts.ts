import type { FactKind } from '../cue';

import {
  describeAscentLeft,
  describeCarbohydrateTotal,
  describeClimbAhead,
  describeDistanceDone,
  describeDistanceToGo,
  describeNextAidStation,
  describeNextCue,
} from './courseFacts';
import type { FactInput, FactResult } from './factResult';
import { describeCutoffMargin, describeElapsedTime, describePlanDelta } from './timeFacts';

const FACT_RESOLVERS: Record<FactKind, (input: FactInput) => FactResult> = {
  distance_done: describeDistanceDone,
  distance_to_go: describeDistanceToGo,
  next_cue: describeNextCue,
  next_aid_station: describeNextAidStation,
  climb_ahead: describeClimbAhead,
  ascent_left: describeAscentLeft,
  elapsed_time: describeElapsedTime,
  plan_delta: describePlanDelta,
  cutoff_margin: describeCutoffMargin,
  carbohydrate_total: describeCarbohydrateTotal,
};

export function describeFact(kind: FactKind, input: FactInput): FactResult {
  return FACT_RESOLVERS[kind](input);
}
