import { useEffect, useState } from 'react';

import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { createRouteCursor } from '@/src/route/cursor';
import { getFullRange, isInRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';
import { findRoundCenter } from '@/src/route/snapping';

import { useProfileViewport } from '../profile/useProfileViewport';

/** The plan editor's cursor and its profile's viewport, with the cursor kept inside the viewport. */
export function usePlanCursor(route: Route) {
  const { distanceUnitM } = useDisplayUnits();
  const fullRange = getFullRange(route);
  const [cursor] = useState(() =>
    createRouteCursor(findRoundCenter(route, fullRange, distanceUnitM)),
  );
  const viewport = useProfileViewport(route, cursor, fullRange);
  const range = viewport.drawn;

  useEffect(() => {
    if (isInRange(range, cursor.state.getState().distanceM)) return;
    cursor.moveTo(findRoundCenter(route, range, distanceUnitM));
  }, [cursor, distanceUnitM, range, route]);

  return { cursor, viewport };
}
