import type { Cue, CueKind } from '@/src/plan/cue';
import type { Placement } from '@/src/plan/placing';
import type { PinnedCue } from '@/src/services/routeMap';

/** The pins behind the dragged one: the plan's other cues, dimmed, and the draft's other passes. */
export function listBackgroundPins(
  otherCues: readonly Cue[],
  placements: readonly Placement[],
  activeIndex: number,
  kind: CueKind,
): PinnedCue[] {
  const otherPasses = placements
    .filter((_, index) => index !== activeIndex)
    .map(({ id, distanceM }) => ({ id, kind, title: '', distanceFromStartM: distanceM }));
  return [...otherCues.map((cue) => ({ ...cue, isDimmed: true })), ...otherPasses].sort(
    (a, b) => a.distanceFromStartM - b.distanceFromStartM,
  );
}
