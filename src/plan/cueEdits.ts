import { type Cue, sortCues } from './cue';
import { MAX_CUE_COUNT, type Plan } from './plan';

/** Sets `plan.cues`, keeping the plan's invariants: sorted, within the limit, no empty series. */
export function replaceCues(plan: Plan, cues: readonly Cue[]): Plan {
  if (cues.length > MAX_CUE_COUNT) {
    throw new RangeError(`cues.length ${cues.length} exceeds MAX_CUE_COUNT ${MAX_CUE_COUNT}`);
  }
  const seriesIds = new Set(cues.map((cue) => cue.seriesId));
  return {
    ...plan,
    cues: sortCues(cues),
    series: plan.series.filter(({ id }) => seriesIds.has(id)),
  };
}

/** Inserts `cues`, replacing existing cues that have the same id. */
export function upsertCues(plan: Plan, cues: readonly Cue[]): Plan {
  const cueIds = new Set(cues.map((cue) => cue.id));
  return replaceCues(plan, [...plan.cues.filter((cue) => !cueIds.has(cue.id)), ...cues]);
}

export function removeCue(plan: Plan, cueId: string): Plan {
  return replaceCues(
    plan,
    plan.cues.filter((cue) => cue.id !== cueId),
  );
}

export function getRemainingCueCapacity(plan: Plan): number {
  return MAX_CUE_COUNT - plan.cues.length;
}
