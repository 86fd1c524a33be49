import { buildProfilePaths, getElevationRange } from '@/src/route/display/profile';
import { listTicks } from '@/src/route/display/ticks';
import { getFullRange } from '@/src/route/range';
import { buildStraightRoute } from '@/test/support/builders';

const SIZE = { width: 100, height: 100 };

/** In this plot y is 100 minus the elevation. */
function buildLinePath(route, range = getFullRange(route)) {
  return buildProfilePaths(route, range, { minM: 0, maxM: 100 }, SIZE).linePath;
}

describe('buildProfilePaths', () => {
  test('leaves a gap where elevation is missing', () => {
    const getElevationM = (distanceM) => (distanceM > 400 && distanceM < 600 ? NaN : 30);
    expect(buildLinePath(buildStraightRoute(1000, { getElevationM }))).toBe(
      'M0 70L40 70M60 70L100 70',
    );
  });

  test('bridges gaps that are narrower than a pixel', () => {
    const getElevationM = (distanceM) => (distanceM % 20 === 0 ? 30 : NaN);
    expect(buildLinePath(buildStraightRoute(10_000, { getElevationM })).match(/M/g)).toHaveLength(
      1,
    );
  });

  test('draws a range that lies between two points', () => {
    const route = buildStraightRoute(1000, {
      spacingM: 1000,
      getElevationM: (distanceM) => distanceM / 10,
    });
    expect(buildLinePath(route, { fromM: 200, toM: 700 })).toBe('M0 80L100 30');
  });

  test('keeps a one-point summit among 50,000 points', () => {
    const getElevationM = (distanceM) => (distanceM === 250_010 ? 90 : 10);
    const linePath = buildLinePath(buildStraightRoute(500_000, { getElevationM }));
    expect(linePath).toContain('L50 10');
    expect(linePath.split('L').length).toBeLessThan(10);
  });

  test('draws a flat strip for a course without elevation', () => {
    const route = buildStraightRoute(1000, { getElevationM: () => NaN });
    const range = getFullRange(route);
    expect(buildProfilePaths(route, range, getElevationRange(route, range), SIZE).linePath).toBe(
      'M0 50L100 50',
    );
  });
});

test('getElevationRange does not magnify a flat course', () => {
  const route = buildStraightRoute(1000, { getElevationM: (distanceM) => distanceM / 500 });
  const { minM, maxM } = getElevationRange(route, getFullRange(route));
  expect(maxM - minM).toBeGreaterThan(60);
});

test.each([
  [0, 21.1, [0, 5, 10, 15, 20]],
  [169.75, 170.25, [169.8, 169.9, 170, 170.1, 170.2]],
  [-45, 30, [-40, -20, 0, 20]],
])('listTicks divides %d to %d at round values', (min, max, expected) => {
  expect(listTicks(min, max, 6)).toEqual(expected);
});
