import { useState } from 'react';

import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import type { CueTarget } from '@/src/plan/placing';
import type { RouteCursor } from '@/src/route/cursor';
import type { Route } from '@/src/route/route';
import { type MapTouch, resolveMapTap } from '@/src/route/snapping';
import type { PinnedCue } from '@/src/services/routeMap';

type Choice =
  | { readonly type: 'pass'; readonly distancesM: number[] }
  | { readonly type: 'cue'; readonly cues: readonly PinnedCue[] };

/** Turns taps into a cue to open, by way of a `choice` where a tap fits several passes or cues. */
export function useCuePicking(
  route: Route,
  cursor: RouteCursor,
  onPick: (target: CueTarget) => void,
) {
  const { distanceUnitM } = useDisplayUnits();
  const [choice, setChoice] = useState<Choice | null>(null);

  function pickTarget(target: CueTarget, distanceM: number) {
    setChoice(null);
    cursor.moveTo(distanceM);
    onPick(target);
  }

  const pickDistances = (distancesM: number[]) => pickTarget({ distancesM }, distancesM[0]);
  const pickCue = (cue: PinnedCue) => pickTarget({ cueId: cue.id }, cue.distanceFromStartM);

  function handleMapTap(touch: MapTouch) {
    const distancesM = resolveMapTap(route, touch, distanceUnitM);
    if (distancesM.length === 1) pickDistances(distancesM);
    if (distancesM.length > 1) setChoice({ type: 'pass', distancesM });
  }

  function handleCuesPress(cues: readonly PinnedCue[]) {
    if (cues.length === 1) pickCue(cues[0]);
    else setChoice({ type: 'cue', cues });
  }

  return {
    choice,
    cancelChoice: () => setChoice(null),
    pickDistances,
    pickCue,
    handleMapTap,
    handleCuesPress,
  };
}
