import { useState } from 'react';
import { useStore } from 'zustand';

import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { useServices } from '@/hooks/useRuntime';
import type { CueKind } from '@/src/plan/cue';
import { selectClosestDistance } from '@/src/route/approaches';
import type { RouteCursor } from '@/src/route/cursor';
import { createCenteredRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';
import { type MapTouch, resolveMapDrag, resolveMapTap } from '@/src/route/snapping';
import type { PinnedCue } from '@/src/services/routeMap';

/** The map frames this many trigger radii of the route, so that the circle shows around the pin. */
const FOCUS_RADIUS_COUNT = 5;

interface EditorMapProps {
  route: Route;
  cues: readonly PinnedCue[];
  cursor: RouteCursor;
  kind: CueKind;
  radiusM: number;
}

export function EditorMap({ route, cues, cursor, kind, radiusM }: EditorMapProps) {
  const { RouteMapView } = useServices();
  const { distanceUnitM } = useDisplayUnits();
  const settledM = useStore(cursor.state, (state) => state.settledM);
  // A new radius frames the pin again. A move does not, so that it keeps the athlete's zoom.
  const [focus, setFocus] = useState({ centerM: settledM, radiusM });
  if (focus.radiusM !== radiusM) setFocus({ centerM: settledM, radiusM });

  function moveToTap(touch: MapTouch) {
    const distancesM = resolveMapTap(route, touch, distanceUnitM);
    if (distancesM.length > 0) cursor.moveTo(selectClosestDistance(distancesM, settledM));
  }

  function dragToTouch(touch: MapTouch) {
    cursor.dragTo(resolveMapDrag(route, cursor.state.getState(), touch, distanceUnitM));
  }

  return (
    <RouteMapView
      route={route}
      cues={cues}
      focusRange={createCenteredRange(focus.centerM, FOCUS_RADIUS_COUNT * radiusM, route.distanceM)}
      cursor={cursor}
      draggablePin={{ kind, radiusM, onDrag: dragToTouch }}
      onTap={moveToTap}
    />
  );
}
