import type { ComponentType } from 'react';

import type { Cue } from '@/src/plan/cue';
import type { RouteCursor } from '@/src/route/cursor';
import type { Coordinate } from '@/src/route/geo';
import type { DistanceRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';
import type { MapTouch } from '@/src/route/snapping';

/** What a map or a profile needs to show a cue. */
export interface PinnedCue extends Pick<Cue, 'id' | 'kind' | 'title' | 'distanceFromStartM'> {
  readonly isDimmed?: boolean;
}

/** The cue under edit. It stands at the cursor, inside its trigger radius. */
export interface DraggablePin extends Pick<Cue, 'kind' | 'radiusM'> {
  /** Reports the finger during a drag. The view ends the drag with `cursor.endDrag`. */
  readonly onDrag: (touch: MapTouch) => void;
}

export interface RouteMapProps {
  route: Route;
  /** In course order. */
  cues: readonly PinnedCue[];
  /** The athlete's distance from the start, drawn as a dot. */
  positionM?: number;
  /** Where an athlete who has left the route really is. The map keeps it in its frame. */
  offRouteCoordinate?: Coordinate;
  /** The stretch that the map frames, again whenever it changes. The whole route by default. */
  focusRange?: DistanceRange;
  /** Drawn as a dot, or as `draggablePin` if there is one. */
  cursor?: RouteCursor;
  draggablePin?: DraggablePin;
  /** Without it the map is a picture, with no gestures or buttons, and can be in a scroll view. */
  onTap?: (touch: MapTouch) => void;
  /** Receives the cue of a tapped pin, or every cue of a tapped group. */
  onCuesPress?: (cues: readonly PinnedCue[]) => void;
}

/** Fills its parent. */
export type RouteMapView = ComponentType<RouteMapProps>;
