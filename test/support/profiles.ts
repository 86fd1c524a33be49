import { interpolateSeries } from '@/src/route/math';

import { buildStraightRoute } from './builders';

/** Builds a straight route whose elevation is linear between `[distanceM, elevationM]` vertices. */
export function buildProfileRoute(vertices) {
  const distancesM = vertices.map(([distanceM]) => distanceM);
  const elevationsM = vertices.map(([, elevationM]) => elevationM);
  return buildStraightRoute(distancesM.at(-1), {
    spacingM: 25,
    getElevationM: (distanceM) => interpolateSeries(distancesM, elevationsM, distanceM),
  });
}
