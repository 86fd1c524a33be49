import { useState } from 'react';
import { useStore } from 'zustand';

import type { Placement } from '@/src/plan/placing';
import { createRouteCursor } from '@/src/route/cursor';

/** The positions of the edited cues. The cursor moves the active one. */
export function usePlacements(createInitial: () => readonly Placement[]) {
  const [initialPlacements] = useState(createInitial);
  const [cursor] = useState(() => createRouteCursor(initialPlacements[0].distanceM));
  const [{ committedPlacements, activeIndex }, setSelection] = useState({
    committedPlacements: initialPlacements,
    activeIndex: 0,
  });
  // The settled distance keeps the whole form from rendering on every frame of a drag.
  const activeM = useStore(cursor.state, (state) => state.settledM);
  const placements = committedPlacements.map((placement, index) =>
    index === activeIndex ? { ...placement, distanceM: activeM } : placement,
  );

  function activatePlacement(index: number) {
    setSelection({ committedPlacements: placements, activeIndex: index });
    cursor.moveTo(placements[index].distanceM);
  }

  return {
    cursor,
    placements,
    activeIndex,
    activatePlacement,
    hasMoved: placements.some(
      ({ distanceM }, index) => distanceM !== initialPlacements[index].distanceM,
    ),
  };
}
