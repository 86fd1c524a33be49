import fc from 'fast-check';

import { getBearingDegrees, getDistanceM, offsetCoordinate } from '@/src/route/geo';
import { getPoint, getPositionAt } from '@/src/route/route';
import { buildRoute, buildStraightRoute, ORIGIN } from '@/test/support/builders';

describe('getDistanceM', () => {
  test('measures one degree of latitude on a sphere of radius 6,371,000 m', () => {
    expect(getDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(111_194.93, 1);
  });

  test('takes the short arc across the antimeridian', () => {
    expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
      111_194.93,
      1,
    );
  });
});

describe('getBearingDegrees', () => {
  test.each([
    [0, 100, 0],
    [100, 0, 90],
    [0, -100, 180],
    [-100, 0, 270],
  ])('maps %d m east, %d m north to %d degrees', (eastM, northM, expected) => {
    expect(getBearingDegrees(ORIGIN, offsetCoordinate(ORIGIN, eastM, northM))).toBeCloseTo(
      expected,
      1,
    );
  });
});

describe('getPositionAt', () => {
  const route = buildStraightRoute(900, { spacingM: 300 });

  test('interpolates between sparse points', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 899 }), (distanceM) => {
        expect(getDistanceM(ORIGIN, getPositionAt(route, distanceM))).toBeCloseTo(distanceM, 3);
      }),
    );
  });

  test('reports the index of the preceding point', () => {
    expect(getPositionAt(route, 590).pointIndex).toBe(1);
  });

  test('clamps a distance beyond the finish', () => {
    expect(getPositionAt(route, 5000)).toMatchObject(getPoint(route, 3));
  });

  test('interpolates across the antimeridian', () => {
    const origin = { lat: 0, lon: 179.999 };
    const crossing = buildRoute(
      [
        [0, 0],
        [400, 0],
      ],
      origin,
    );
    expect(getDistanceM(origin, getPositionAt(crossing, 200))).toBeCloseTo(200, 3);
  });
});
