import fc from 'fast-check';

import { getDistanceM, offsetCoordinate } from '@/src/route/geo';
import { getPositionAt } from '@/src/route/route';
import { resolveMapDrag, resolveMapTap, snapDistance, stepDistance } from '@/src/route/snapping';
import { buildRoute, buildStraightRoute, ORIGIN } from '@/test/support/builders';
import {
  buildLaps,
  buildOutAndBack,
  fractionArbitrary,
  routeArbitrary,
} from '@/test/support/routeShapes';

const KILOMETER_M = 1000;
const MILE_M = 1609.344;
const half = buildStraightRoute(21_097, { spacingM: 300 });
const unitArbitrary = fc.constantFrom(KILOMETER_M, MILE_M);
const scaleArbitrary = fc.integer({ min: 1, max: 60 });

const touchAt = (eastM, northM, metersPerPixel) => ({
  coordinate: offsetCoordinate(ORIGIN, eastM, northM),
  metersPerPixel,
});

/** The pin's distance after each of `touches`, in one drag from `originM`. */
function dragPin(route, originM, touches) {
  let distanceM = originM;
  return touches.map((touch) => {
    distanceM = resolveMapDrag(route, { distanceM, settledM: originM }, touch, KILOMETER_M);
    return distanceM;
  });
}

describe('snapDistance', () => {
  test.each([
    [10_130, 250, 10_000],
    [10_130, 60, 10_100],
    [10_133, 4, 10_130],
    [10_135, 1, 10_135],
    [-40, 1, 0],
  ])('takes %d m within %d m to %d m', (distanceM, toleranceM, expectedM) => {
    expect(snapDistance(half, distanceM, toleranceM, KILOMETER_M)).toBe(expectedM);
  });

  test('prefers the finish to a round distance', () => {
    expect(snapDistance(half, 21_020, 250, KILOMETER_M)).toBe(half.distanceM);
  });

  test('stays within the tolerance and on the route', () => {
    fc.assert(
      fc.property(fractionArbitrary, fc.nat(4000), unitArbitrary, (fraction, toleranceM, unitM) => {
        const distanceM = fraction * half.distanceM;
        const snappedM = snapDistance(half, distanceM, toleranceM, unitM);
        expect(Math.abs(snappedM - distanceM)).toBeLessThanOrEqual(toleranceM);
        expect(getPositionAt(half, snappedM).distanceFromStartM).toBe(snappedM);
      }),
    );
  });
});

describe('stepDistance', () => {
  test.each([
    [1020, 50, 1050],
    [1020, -50, 1000],
    [0, -50, 0],
  ])('takes %d m by %d m to %d m', (distanceM, stepM, expectedM) => {
    expect(stepDistance(half, distanceM, stepM)).toBe(expectedM);
  });

  test('moves a whole step from a multiple, despite rounding', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 200 }),
        unitArbitrary,
        fc.constantFrom(1, -1),
        (stepCount, unitM, sign) => {
          const stepM = 0.05 * unitM;
          expect(stepDistance(half, stepCount * stepM, sign * stepM)).toBeCloseTo(
            (stepCount + sign) * stepM,
          );
        },
      ),
    );
  });
});

describe('resolveMapTap', () => {
  test('finds nothing 40 px from the line', () => {
    expect(resolveMapTap(half, touchAt(400, 5000, 10), KILOMETER_M)).toEqual([]);
  });

  test('offers both of two streets that are drawn as one line', () => {
    const route = buildOutAndBack(10_000, { gapM: 80 });
    expect(resolveMapTap(route, touchAt(0, 3000, 40), KILOMETER_M)).toHaveLength(2);
  });

  test('picks the tapped street once the map shows them apart', () => {
    const route = buildOutAndBack(10_000, { gapM: 80 });
    expect(resolveMapTap(route, touchAt(0, 3000, 2), KILOMETER_M)).toEqual([3000]);
  });

  test('places the first pass within a few pixels of a tap on any line', () => {
    fc.assert(
      fc.property(
        routeArbitrary,
        fractionArbitrary,
        scaleArbitrary,
        (route, fraction, metersPerPixel) => {
          const coordinate = getPositionAt(route, fraction * route.distanceM);
          const [firstM] = resolveMapTap(route, { coordinate, metersPerPixel }, KILOMETER_M);
          expect(getDistanceM(coordinate, getPositionAt(route, firstM))).toBeLessThan(
            25 + 8 * metersPerPixel,
          );
        },
      ),
    );
  });

  test('gives distinct passes in course order on any line', () => {
    fc.assert(
      fc.property(
        routeArbitrary,
        fractionArbitrary,
        scaleArbitrary,
        (route, fraction, metersPerPixel) => {
          const coordinate = getPositionAt(route, fraction * route.distanceM);
          const distancesM = resolveMapTap(route, { coordinate, metersPerPixel }, KILOMETER_M);
          expect(distancesM).toEqual([...new Set(distancesM)].sort((a, b) => a - b));
        },
      ),
    );
  });

  test('puts the two passes of an out-and-back at one coordinate', () => {
    const route = buildOutAndBack(10_400);
    fc.assert(
      fc.property(
        fc.nat(10_000),
        scaleArbitrary,
        unitArbitrary,
        (northM, metersPerPixel, unitM) => {
          const [outM, backM] = resolveMapTap(route, touchAt(0, northM, metersPerPixel), unitM);
          expect(outM).toBeLessThan(10_400);
          expect(outM + backM).toBeCloseTo(20_800);
        },
      ),
    );
  });
});

describe('resolveMapDrag', () => {
  test('never hops to the other leg of an out-and-back, wherever the finger goes', () => {
    const route = buildOutAndBack(2000, { gapM: 12, spacingM: 20 });
    const fingersArbitrary = fc.array(fc.tuple(fc.integer({ min: -300, max: 300 }), fc.nat(2300)), {
      minLength: 1,
    });
    fc.assert(
      fc.property(
        fc.nat(1980),
        fc.boolean(),
        scaleArbitrary,
        fingersArbitrary,
        (northM, isWayBack, metersPerPixel, fingers) => {
          const toOwnLegM = (legM) => (isWayBack ? route.distanceM - legM : legM);
          const touches = fingers.map((finger) => touchAt(...finger, metersPerPixel));
          dragPin(route, toOwnLegM(northM), touches).forEach((distanceM, index) => {
            const expectedM = toOwnLegM(Math.min(2000, fingers[index][1]));
            expect(Math.abs(distanceM - expectedM)).toBeLessThan(13 + metersPerPixel);
          });
        },
      ),
    );
  });

  test('stays on its own lap', () => {
    const route = buildLaps(2000, 4);
    fc.assert(
      fc.property(fc.nat(7000), fc.integer({ min: 1, max: 10 }), (originM, metersPerPixel) => {
        const touches = [100, 300, 600].map((aheadM) => ({
          coordinate: getPositionAt(route, originM + aheadM),
          metersPerPixel,
        }));
        expect(dragPin(route, originM, touches).at(-1)).toBeCloseTo(originM + 600, -2);
      }),
    );
  });

  test('does not cut across to a leg that the finger is on', () => {
    const route = buildOutAndBack(2000, { gapM: 200 });
    expect(dragPin(route, 500, [touchAt(200, 600, 5)])).toEqual([600]);
  });

  test('follows the finger round a corner', () => {
    const route = buildRoute([
      [0, 0],
      [0, 1000],
      [1000, 1000],
    ]);
    expect(dragPin(route, 800, [touchAt(0, 950, 2), touchAt(200, 1010, 2)])).toEqual([950, 1200]);
  });
});
