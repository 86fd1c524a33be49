import fc from 'fast-check';

import { getDistanceM, offsetCoordinate } from '@/src/route/geo';
import {
  findNearestPosition,
  findPasses,
  findPassesWithin,
  getPassLabels,
} from '@/src/route/passes';
import { getPositionAt } from '@/src/route/route';
import { buildRoute, buildStraightRoute, ORIGIN } from '@/test/support/builders';
import {
  buildLaps,
  buildOutAndBack,
  fractionArbitrary,
  routeArbitrary,
} from '@/test/support/routeShapes';

const offsetArbitrary = fc.integer({ min: -800, max: 800 });
const getDistancesM = (passes) => passes.map((pass) => Math.round(pass.distanceFromStartM));

describe('findNearestPosition', () => {
  test('lands between two distant points', () => {
    const route = buildStraightRoute(900, { spacingM: 300 });
    const position = findNearestPosition(route, offsetCoordinate(ORIGIN, 40, 450));
    expect(position).toMatchObject({
      pointIndex: 1,
      distanceFromStartM: expect.closeTo(450, 1),
      offsetM: expect.closeTo(40, 1),
    });
  });

  test('is at least as near as any other position on the line', () => {
    fc.assert(
      fc.property(
        routeArbitrary,
        fractionArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (route, fraction, eastM, northM) => {
          const target = offsetCoordinate(
            getPositionAt(route, fraction * route.distanceM),
            eastM,
            northM,
          );
          const sampleOffsetsM = Array.from({ length: 501 }, (_, index) =>
            getDistanceM(target, getPositionAt(route, (index / 500) * route.distanceM)),
          );
          const nearestOffsetM = getDistanceM(target, findNearestPosition(route, target));
          expect(nearestOffsetM).toBeLessThan(Math.min(...sampleOffsetsM) + 0.5);
        },
      ),
    );
  });

  test('answers for a target on another continent', () => {
    const position = findNearestPosition(buildStraightRoute(900), { lat: -33, lon: 151 });
    expect(position.distanceFromStartM).toBe(0);
  });
});

describe('findPasses', () => {
  test('finds both legs of an out-and-back', () => {
    const passes = findPasses(buildOutAndBack(10_500), offsetCoordinate(ORIGIN, 5, 3000));
    expect(getDistancesM(passes)).toEqual([3000, 18_000]);
  });

  test('finds both legs when they are adjacent segments', () => {
    const route = buildRoute([
      [0, 0],
      [0, 300],
      [0, 0],
    ]);
    expect(getDistancesM(findPasses(route, offsetCoordinate(ORIGIN, 0, 200)))).toEqual([200, 400]);
  });

  test('counts a turnaround as one pass', () => {
    expect(findPasses(buildOutAndBack(1000), offsetCoordinate(ORIGIN, 0, 990))).toHaveLength(1);
  });

  test('counts the jitter of a recorded stop as one pass', () => {
    const route = buildRoute([
      [0, -200],
      [0, 0],
      [28, 0],
      [2, 3],
      [-27, 5],
      [0, 6],
      [0, 200],
    ]);
    expect(findPasses(route, ORIGIN)).toHaveLength(1);
  });

  test('omits a parallel street', () => {
    const route = buildOutAndBack(1000, { gapM: 80 });
    expect(getDistancesM(findPasses(route, offsetCoordinate(ORIGIN, 5, 300)))).toEqual([300]);
  });

  test('finds one pass on each lap', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 8 }),
        fc.integer({ min: 50, max: 1950 }),
        (lapCount, distanceM) => {
          const route = buildLaps(2000, lapCount);
          const lapM = route.distanceM / lapCount;
          const passes = findPasses(route, getPositionAt(route, distanceM));
          expect(passes.map((pass) => pass.distanceFromStartM)).toEqual(
            Array.from({ length: lapCount }, (_, lap) => expect.closeTo(distanceM + lap * lapM, 1)),
          );
        },
      ),
    );
  });

  test('returns passes in course order', () => {
    fc.assert(
      fc.property(routeArbitrary, fractionArbitrary, (route, fraction) => {
        const distancesM = getDistancesM(
          findPasses(route, getPositionAt(route, fraction * route.distanceM)),
        );
        expect(distancesM.length).toBeGreaterThan(0);
        expect(distancesM).toEqual([...new Set(distancesM)].sort((a, b) => a - b));
      }),
    );
  });
});

test('findPassesWithin finds nothing beyond its radius', () => {
  const target = offsetCoordinate(ORIGIN, 101, 450);
  expect(findPassesWithin(buildStraightRoute(900), target, 100)).toEqual([]);
});

describe('getPassLabels', () => {
  test('names two opposite passes by direction', () => {
    expect(getPassLabels(buildOutAndBack(10_500), [3000, 18_000])).toEqual(['way out', 'way back']);
  });

  test('numbers passes in the same direction', () => {
    expect(getPassLabels(buildLaps(2000, 2), [500, 2500])).toEqual(['pass 1 of 2', 'pass 2 of 2']);
  });
});
