import { useEffect, useState } from 'react';

import { createRouteCursor, type RouteCursor } from '@/src/route/cursor';

/** A cursor that follows `distanceM`, for a position that arrives as a prop. */
export function useFollowingCursor(distanceM: number): RouteCursor {
  const [cursor] = useState(() => createRouteCursor(distanceM));
  useEffect(() => {
    cursor.moveTo(distanceM);
  }, [cursor, distanceM]);
  return cursor;
}
