import type { ComponentType } from 'react';

import type { Cue } from '@/src/plan/cue';
import type { Route } from '@/src/route/route';

export interface RouteMapProps {
  route: Route;
  cues: readonly Cue[];
}

/** Fills its parent. */
export type RouteMapView = ComponentType<RouteMapProps>;
