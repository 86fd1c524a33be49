import fc from 'fast-check';

import { getDistanceM } from '@/src/route/geo';
import { getPoint, getPositionAt } from '@/src/route/route';
import { decodeRoute, encodeRoute } from '@/src/watch/routeEncoding';
import { buildRoute, buildStraightRoute } from '@/test/support/builders';

const roundTripRoute = (route) => decodeRoute(JSON.parse(JSON.stringify(encodeRoute(route))));

function getMaxErrorM(route) {
  const decodedRoute = roundTripRoute(route);
  return Math.max(
    ...route.cumDistM.map((distanceM, index) =>
      getDistanceM(getPoint(route, index), getPositionAt(decodedRoute, distanceM)),
    ),
  );
}

const stepArbitrary = fc.tuple(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -5, max: 30 }));
const originArbitrary = fc.record({
  lat: fc.integer({ min: -78, max: 78 }),
  lon: fc.constantFrom(-122, 0, 7, 180),
});
const routeArbitrary = fc
  .tuple(fc.array(stepArbitrary, { minLength: 1, maxLength: 400, size: 'max' }), originArbitrary)
  .map(([steps, origin]) => {
    const offsets = [[0, 0]];
    for (const [eastM, northM] of steps) {
      offsets.push([offsets.at(-1)[0] + eastM, offsets.at(-1)[1] + northM]);
    }
    return buildRoute(offsets, origin);
  });

test('keeps the position at every distance within 2 m of the original', () => {
  fc.assert(fc.property(routeArbitrary, (route) => getMaxErrorM(route) < 2));
});

test('keeps the original total distance', () => {
  fc.assert(
    fc.property(
      routeArbitrary,
      (route) => Math.abs(roundTripRoute(route).distanceM - route.distanceM) <= 0.05,
    ),
  );
});

test('reduces a straight line to its end points', () => {
  expect(encodeRoute(buildStraightRoute(1000))).toEqual({
    latDeltasE6: [46_000_000, 8993],
    lonDeltasE6: [7_000_000, 0],
    distanceDeltasDm: [0, 10_000],
  });
});

test('keeps both turns of a stretch that doubles back along the same line', () => {
  const route = buildRoute([0, 300, 600, 400, 200, 500, 1000].map((northM) => [0, northM]));

  expect([...roundTripRoute(route).cumDistM]).toEqual([0, 600, 1000, 1800]);
});

test('handles a long run of coincident points', () => {
  const route = buildRoute([...Array(300).fill([0, 0]), [0, 100]]);

  expect(getMaxErrorM(route)).toBeLessThan(0.15);
});
