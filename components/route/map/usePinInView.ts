import { useEffect, useEffectEvent } from 'react';

import type { RouteCursor } from '@/src/route/cursor';
import { type Camera, getPlanePoint, toScreenPoint } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import type { Route } from '@/src/route/route';

import { MAP_CONTROLS_INSET } from './MapControls';

const MARGIN_PX = 20;

export interface MapState {
  readonly route: Route;
  readonly camera: Camera;
  readonly size: Size;
  readonly animateTo: (camera: Camera) => void;
}

/** Centers the map on `cursor` when it comes to rest near an edge, beyond one, or under the buttons. */
export function usePinInView(cursor: RouteCursor, { route, camera, size, animateTo }: MapState) {
  const revealPin = useEffectEvent((distanceM: number) => {
    const point = getPlanePoint(route, distanceM);
    const { x, y } = toScreenPoint(camera, size, point);
    const clearancePx = Math.min(x, y, size.width - MAP_CONTROLS_INSET - x, size.height - y);
    if (clearancePx < MARGIN_PX) animateTo({ ...camera, ...point });
  });

  useEffect(
    () =>
      cursor.state.subscribe(({ settledM }, previous) => {
        if (settledM !== previous.settledM) revealPin(settledM);
      }),
    [cursor],
  );
}
