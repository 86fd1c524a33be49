import { useState } from 'react';
import { useStore } from 'zustand';

import type { Placement } from '@/src/plan/placing';
import { createRouteCursor } from '@/src/route/cursor';

/** Where the cues under edit stand. The cursor moves the active one. */
export function usePlacements(createInitial: () => readonly Placement[]) {
  const [initial] = useState(createInitial);
  const [cursor] = useState(() => createRouteCursor(initial[0].distanceM));
  const [{ parked, activeIndex }, setSelection] = useState({ parked: initial, activeIndex: 0 });
  // The settled distance keeps the whole form from rendering on every frame of a drag.
  const activeM = useStore(cursor.state, (state) => state.settledM);
  const placements = parked.map((placement, index) =>
    index === activeIndex ? { ...placement, distanceM: activeM } : placement,
  );

  function activatePlacement(index: number) {
    setSelection({ parked: placements, activeIndex: index });
    cursor.moveTo(placements[index].distanceM);
  }

  return {
    cursor,
    placements,
    activeIndex,
    activatePlacement,
    hasMoved: placements.some(({ distanceM }, index) => distanceM !== initial[index].distanceM),
  };
}
