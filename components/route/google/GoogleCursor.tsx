import { useStore } from 'zustand';

import type { RouteCursor } from '@/src/route/cursor';
import type { Coordinate } from '@/src/route/geo';
import { getPositionAt, type Route } from '@/src/route/route';

import { PositionDot } from '../pins/PositionDot';

import { RouteMarker, Z_INDEX } from './RouteMarker';

interface GoogleCursorProps {
  route: Route;
  cursor: RouteCursor;
  onTap: (coordinate: Coordinate) => void;
}

export function GoogleCursor({ route, cursor, onTap }: GoogleCursorProps) {
  const distanceM = useStore(cursor.state, (state) => state.distanceM);
  const position = getPositionAt(route, distanceM);
  return (
    <RouteMarker position={position} zIndex={Z_INDEX.cursor} onPress={() => onTap(position)}>
      <PositionDot isLarge />
    </RouteMarker>
  );
}
