import { useEffect } from 'react';

import { useViewport, type Viewport } from '@/hooks/useViewport';
import type { RouteCursor } from '@/src/route/cursor';
import { createCenteredRange, type DistanceRange, getSpanM, isInRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';

/** The range of a profile. It centers on `cursor` whenever the cursor is moved out of it. */
export function useProfileViewport(
  route: Route,
  cursor: RouteCursor,
  defaultCamera: DistanceRange,
): Viewport<DistanceRange> {
  const viewport = useViewport(defaultCamera);
  const { drawn, animateTo } = viewport;

  useEffect(
    () =>
      cursor.state.subscribe(({ settledM }) => {
        if (isInRange(drawn, settledM)) return;
        animateTo(createCenteredRange(settledM, getSpanM(drawn), route.distanceM));
      }),
    [animateTo, cursor, drawn, route],
  );

  return viewport;
}
