import type { Route } from '../route';
import { getPlanePoint } from './camera';
import { getSeparation } from './path';

const MIN_FLAG_SPACING_PX = 16;

export interface RouteFlag {
  readonly type: 'start' | 'finish' | 'startAndFinish';
  readonly distanceM: number;
}

/** The start and the finish, as one flag where two would cover each other. */
export function listFlags(route: Route, metersPerPixel: number): RouteFlag[] {
  const separationM = getSeparation(getPlanePoint(route, 0), getPlanePoint(route, route.distanceM));
  if (separationM < MIN_FLAG_SPACING_PX * metersPerPixel) {
    return [{ type: 'startAndFinish', distanceM: 0 }];
  }
  return [
    { type: 'start', distanceM: 0 },
    { type: 'finish', distanceM: route.distanceM },
  ];
}
