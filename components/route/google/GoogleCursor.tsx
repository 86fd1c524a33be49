import { useStore } from 'zustand';

import type { RouteCursor } from '@/src/route/cursor';
import type { Route } from '@/src/route/route';

import { RouteMarker, Z_INDEX } from './RouteMarker';
import { PositionDot } from '../pins/PositionDot';

export function GoogleDot({ route, distanceM }: { route: Route; distanceM: number }) {
  return (
    <RouteMarker route={route} distanceM={distanceM} zIndex={Z_INDEX.cursor} tappable={false}>
      <PositionDot />
    </RouteMarker>
  );
}

export function GoogleCursor({ route, cursor }: { route: Route; cursor: RouteCursor }) {
  const distanceM = useStore(cursor.state, (state) => state.distanceM);
  return <GoogleDot route={route} distanceM={distanceM} />;
}
