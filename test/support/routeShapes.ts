import fc from 'fast-check';

import { buildRoute, ORIGIN } from './builders';

/** North for `legM`, then back `gapM` further east. */
export function buildOutAndBack(legM, { gapM = 0, spacingM = 100 } = {}) {
  const leg = Array.from({ length: legM / spacingM + 1 }, (_, index) => index * spacingM);
  const getElevationM = (northM) => 300 + 80 * Math.sin(northM / 1500);
  return buildRoute([
    ...leg.map((northM) => [0, northM, getElevationM(northM)]),
    ...leg.reverse().map((northM) => [gapM, northM, getElevationM(northM)]),
  ]);
}

/** Clockwise laps of a circle around `origin`, starting at its northernmost point. */
export function buildLaps(
  lapM,
  lapCount,
  { origin = ORIGIN, getElevationM = (distanceM) => 600 + 250 * Math.sin(distanceM / 1700) } = {},
) {
  const pointsPerLap = 360;
  const radiusM = lapM / (2 * Math.PI);
  const offsets = Array.from({ length: lapCount * pointsPerLap + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointsPerLap;
    return [radiusM * Math.sin(angle), radiusM * Math.cos(angle), getElevationM(angle * radiusM)];
  });
  return buildRoute(offsets, origin);
}

const stepArbitrary = fc.integer({ min: -300, max: 300 });

/** Random walks that cross themselves and repeat points, also at the antimeridian and far north. */
export const routeArbitrary = fc
  .tuple(
    fc.array(fc.tuple(stepArbitrary, stepArbitrary), { maxLength: 150, size: 'max' }),
    fc.constantFrom(ORIGIN, { lat: -16.8, lon: 179.999 }, { lat: 69.6, lon: 18.9 }),
  )
  .map(([steps, origin]) => {
    const offsets = [
      [0, 0],
      [0, 100],
    ];
    for (const [eastM, northM] of steps) {
      const [lastEastM, lastNorthM] = offsets.at(-1);
      offsets.push([lastEastM + eastM, lastNorthM + northM]);
    }
    return buildRoute(offsets, origin);
  });

export const fractionArbitrary = fc.integer({ min: 0, max: 10_000 }).map((value) => value / 10_000);
