import fc from 'fast-check';

import { generateCourse } from '@/dev/benchmarks/courses';
import {
  fitCamera,
  getPlanePoint,
  getVisibleBounds,
  isInBounds,
  toScreenPoint,
  zoomCamera,
} from '@/src/route/display/camera';
import { listFlags } from '@/src/route/display/flags';
import { buildRoutePath, getDisplayCoordinates } from '@/src/route/display/mapLine';
import { placeMapMarks } from '@/src/route/display/mapMarks';
import { getSeparation } from '@/src/route/display/path';
import { groupPins } from '@/src/route/display/pinGroups';
import { offsetCoordinate } from '@/src/route/geo';
import { getRoutePlane, projectCoordinate } from '@/src/route/plane';
import { getFullRange } from '@/src/route/range';
import { buildStraightRoute, ORIGIN } from '@/test/support/builders';
import { buildLaps, fractionArbitrary, routeArbitrary } from '@/test/support/routeShapes';

const SIZE = { width: 400, height: 300 };
const fitRoute = (route) => fitCamera(route, getFullRange(route), SIZE, 0);

describe('fitCamera', () => {
  test('shows every position of its range', () => {
    const fractionsArbitrary = fc.array(fractionArbitrary, { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(routeArbitrary, fractionsArbitrary, (route, fractions) => {
        const [fromM, distanceM, toM] = fractions
          .map((fraction) => fraction * route.distanceM)
          .sort((a, b) => a - b);
        const bounds = getVisibleBounds(fitCamera(route, { fromM, toM }, SIZE, 44), SIZE);
        expect(isInBounds(bounds, getPlanePoint(route, distanceM))).toBe(true);
      }),
    );
  });

  test('frames a loop across the antimeridian like any other', () => {
    const crossing = buildLaps(5000, 1, { origin: { ...ORIGIN, lon: 180 } });
    expect(fitRoute(crossing).metersPerPixel).toBeCloseTo(
      fitRoute(buildLaps(5000, 1)).metersPerPixel,
    );
  });

  test('includes a coordinate far off the route', () => {
    const route = buildStraightRoute(1000);
    const coordinate = offsetCoordinate(ORIGIN, 5000, 0);
    const bounds = getVisibleBounds(
      fitCamera(route, getFullRange(route), SIZE, 0, coordinate),
      SIZE,
    );
    expect(isInBounds(bounds, projectCoordinate(getRoutePlane(route), coordinate))).toBe(true);
  });
});

test('zoomCamera keeps the anchor in its place', () => {
  const camera = { x: 0, y: 0, metersPerPixel: 8 };
  const anchor = { x: 400, y: -160 };
  expect(toScreenPoint(zoomCamera(camera, 4, anchor, 100), SIZE, anchor)).toEqual(
    toScreenPoint(camera, SIZE, anchor),
  );
});

describe('simplification', () => {
  const longRoute = generateCourse(50_000);

  test.each([
    ['the whole', longRoute.distanceM],
    ['2 km', 2000],
  ])('draws %s of a 50,000-point course with under 1,000 vertices', (_name, toM) => {
    const camera = fitCamera(longRoute, { fromM: 0, toM }, SIZE, 0);
    const vertexCount = buildRoutePath(longRoute, camera, SIZE).split('L').length;
    expect(vertexCount).toBeGreaterThan(20);
    expect(vertexCount).toBeLessThan(1000);
  });

  test('gives a native map all of 10,000 points', () => {
    expect(getDisplayCoordinates(generateCourse(10_000))).toHaveLength(10_000);
  });

  test('gives a native map at most 10,000 points', () => {
    expect(getDisplayCoordinates(longRoute).length).toBeLessThanOrEqual(10_000);
  });
});

describe('placeMapMarks', () => {
  const route = buildLaps(2050, 3);

  test.each([
    ['the first lap', getFullRange(route), 0],
    ['the lap in focus', { fromM: 4100, toM: route.distanceM }, 2],
  ])('labels only %s', (_name, focusRange, expectedLap) => {
    const options = { unitM: 1000, focusRange, obstacles: [getPlanePoint(route, 0)] };
    const { labels } = placeMapMarks(route, fitRoute(route), SIZE, options);
    expect(new Set(labels.map(({ distanceM }) => Math.floor(distanceM / 2050)))).toEqual(
      new Set([expectedLap]),
    );
  });
});

describe('listFlags', () => {
  test('gives a loop one flag', () => {
    expect(listFlags(buildLaps(5000, 1), 5, [])).toMatchObject([{ type: 'startAndFinish' }]);
  });

  test('moves a flag out from under a pin', () => {
    const route = buildStraightRoute(1000);
    expect(listFlags(route, 5, [getPlanePoint(route, 0)])).toMatchObject([
      { type: 'start', offsetPx: 24 },
      { type: 'finish', offsetPx: 0 },
    ]);
  });
});

describe('groupPins', () => {
  const pointsArbitrary = fc.array(fc.record({ x: fc.nat(200), y: fc.nat(200) }), {
    maxLength: 100,
    size: 'max',
  });
  const groupPoints = (points) => groupPins(points, (point) => point, 30);

  test('puts each pin in exactly one group', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => {
        const indices = groupPoints(points).flatMap(({ items }) =>
          items.map((item) => points.indexOf(item)),
        );
        expect(indices.sort((a, b) => a - b)).toEqual([...points.keys()]);
      }),
    );
  });

  test('leaves no two groups overlapping', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => {
        const separations = groupPoints(points).flatMap((group, index, groups) =>
          groups.slice(0, index).map((other) => getSeparation(group.point, other.point)),
        );
        expect(Math.min(...separations)).toBeGreaterThanOrEqual(30);
      }),
    );
  });
});
