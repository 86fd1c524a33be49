import { offsetCoordinate } from '@/src/route/geo';

import { ORIGIN } from './builders';

/** Builds a waypoint `northM` north of ORIGIN, which is along the routes of `buildStraightRoute`. */
export function buildWaypoint(name, northM, { eastM = 0, ...fields } = {}) {
  const coordinate = offsetCoordinate(ORIGIN, eastM, northM);
  return { ...coordinate, name, description: '', symbol: '', type: '', ...fields };
}
