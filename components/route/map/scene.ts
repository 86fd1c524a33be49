import type { Viewport } from '@/hooks/useViewport';
import { type Camera, getPlanePoint } from '@/src/route/display/camera';
import type { Size } from '@/src/route/display/path';
import { groupPins } from '@/src/route/display/pinGroups';
import type { DistanceRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';
import type { PinnedCue } from '@/src/services/routeMap';

export const MAP_PIN_SIZE = 28;
const MAP_PIN_SPACING_PX = 32;
export const DRAGGABLE_PIN_SIZE = 32;
export const ROUTE_LINE_WIDTH = 4;

/** What every layer of the SVG map is drawn from. */
export interface Scene {
  readonly route: Route;
  readonly focusRange: DistanceRange;
  readonly viewport: Viewport<Camera>;
  readonly size: Size;
}

export function groupMapPins(route: Route, cues: readonly PinnedCue[], metersPerPixel: number) {
  return groupPins(
    cues,
    (cue) => getPlanePoint(route, cue.distanceFromStartM),
    MAP_PIN_SPACING_PX * metersPerPixel,
  );
}
