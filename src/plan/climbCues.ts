import { i18n } from '@/src/i18n';
import type { Climb } from '@/src/route/climbs';

import type { Cue, CueContent } from './cue';
import { createDefaultContent } from './cueDefaults';

/** Enough to finish a gel or to get poles out before the slope begins. */
const LEAD_DISTANCE_M = 200;
/** A cue this close to a suggested position already serves its purpose. */
const MATCH_RANGE_M = 50;

export interface ClimbCueSuggestion {
  readonly placement: 'before' | 'top';
  readonly distanceM: number;
  readonly content: CueContent;
}

/** The cues to offer for `climbs[index]`: one shortly before it, and one at its top. */
export function suggestClimbCues(
  climbs: readonly Climb[],
  index: number,
  radiusM: number,
): ClimbCueSuggestion[] {
  const { fromM, toM } = climbs[index];
  const approachM = fromM - (climbs[index - 1]?.toM ?? 0);
  const content = createDefaultContent('note', radiusM);
  const number = index + 1;
  return [
    {
      placement: 'before',
      distanceM: fromM - Math.min(LEAD_DISTANCE_M, approachM / 2),
      content: { ...content, title: i18n.t('climbs.name', { number }), facts: ['climb_ahead'] },
    },
    {
      placement: 'top',
      distanceM: toM,
      content: {
        ...content,
        title: i18n.t('climbs.topName', { number }),
        facts: ['ascent_left', 'distance_to_go'],
      },
    },
  ];
}

export function findCueAt(cues: readonly Cue[], distanceM: number): Cue | undefined {
  return cues.find((cue) => Math.abs(cue.distanceFromStartM - distanceM) <= MATCH_RANGE_M);
}

/** Those of `cues` that stand at one of the suggested positions. */
export function listClimbCues(
  cues: readonly Cue[],
  suggestions: readonly ClimbCueSuggestion[],
): Cue[] {
  const matchedCues = new Set(suggestions.map(({ distanceM }) => findCueAt(cues, distanceM)));
  return cues.filter((cue) => matchedCues.has(cue));
}
