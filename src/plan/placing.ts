import type { Route } from '@/src/route/route';

import { createCue, type Cue, type CueContent } from './cue';
import { createDefaultContent } from './cueDefaults';

export const MIN_CUE_SPACING_M = 10;
/** Keeps two cues that are a typed 10 m apart from counting as closer. */
const ROUNDING_MARGIN_M = 1e-6;

/** What the cue editor opens: a stored cue, or a new one with a distance for each of its passes. */
export type CueTarget = { cueId: string } | { distancesM: number[]; initialContent?: CueContent };

/** Where one cue of the editor stands. A cue for every pass has several placements. */
export interface Placement {
  readonly id: string;
  readonly distanceM: number;
}

/** The values that the cue editor starts from. */
export interface DraftSource {
  readonly storedCue: Cue | null;
  readonly content: CueContent;
  readonly distancesM: readonly number[];
}

/** Null if `target` names a cue that is not in `cues`. */
export function resolveCueTarget(
  target: CueTarget,
  cues: readonly Cue[],
  defaultRadiusM: number,
): DraftSource | null {
  if ('distancesM' in target) {
    const content = target.initialContent ?? createDefaultContent('nutrition', defaultRadiusM);
    return { storedCue: null, content, distancesM: target.distancesM };
  }
  const cue = cues.find(({ id }) => id === target.cueId);
  return cue ? { storedCue: cue, content: cue, distancesM: [cue.distanceFromStartM] } : null;
}

export function createPlacedCues(
  route: Route,
  placements: readonly Placement[],
  content: CueContent,
  seriesId: string | null,
): Cue[] {
  return placements.map(({ id, distanceM }) => ({
    ...createCue(id, content, route, distanceM),
    seriesId,
  }));
}

export function isCrowdedBy(cue: Cue, distanceM: number): boolean {
  return Math.abs(cue.distanceFromStartM - distanceM) < MIN_CUE_SPACING_M - ROUNDING_MARGIN_M;
}

/** The first of `cues` that is under 10 m along the route from one of `placements`. */
export function findCrowdedCue(
  cues: readonly Cue[],
  placements: readonly Placement[],
): Cue | undefined {
  return cues.find((cue) => placements.some(({ distanceM }) => isCrowdedBy(cue, distanceM)));
}
