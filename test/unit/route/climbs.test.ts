import fc from 'fast-check';

import { findClimbs } from '@/src/route/climbs';
import { buildStraightRoute } from '@/test/support/builders';
import { buildProfileRoute } from '@/test/support/profiles';

/** Builds a route with one elevation per kilometer. */
const buildKilometerRoute = (elevationsM) =>
  buildProfileRoute(elevationsM.map((elevationM, index) => [index * 1000, elevationM]));

const findRangesKm = (elevationsM) =>
  findClimbs(buildKilometerRoute(elevationsM)).map(({ fromM, toM }) =>
    [fromM, toM].map((distanceM) => Math.round(distanceM / 100) / 10),
  );

test('reports the length, gain and grade of a climb', () => {
  const [climb] = findClimbs(buildKilometerRoute([100, 180, 260]));
  expect(climb).toEqual({
    fromM: 0,
    toM: expect.closeTo(2000),
    lengthM: expect.closeTo(2000),
    gainM: expect.closeTo(160),
    grade: expect.closeTo(0.08),
    topElevationM: expect.closeTo(260),
  });
});

test('excludes a gentle run-up and plateau', () => {
  expect(findRangesKm([0, 10, 20, 120, 130, 140])).toEqual([[2, 3]]);
});

test('continues across a shallow dip', () => {
  expect(findRangesKm([0, 200, 400, 390, 600])).toEqual([[0, 4]]);
});

test('splits at a deep dip', () => {
  expect(findRangesKm([0, 200, 100, 300])).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

test('splits at a long plateau', () => {
  expect(findRangesKm([0, 100, 100, 100, 200])).toHaveLength(2);
});

test('ignores a rise below the minimum grade', () => {
  expect(findRangesKm([0, 25, 50, 75])).toEqual([]);
});

test('ignores undulation below the minimum gain', () => {
  const getElevationM = (distanceM) => 8 * Math.sin(distanceM / 60);
  expect(findClimbs(buildStraightRoute(5000, { getElevationM }))).toEqual([]);
});

test('ignores a hill that is small beside the largest climb', () => {
  expect(findRangesKm([0, 40, 0, 400, 800, 1200])).toEqual([[2, 5]]);
});

test('finds no climb across an elevation gap', () => {
  expect(findRangesKm([0, 0, NaN, 900, 900])).toEqual([]);
});

test('returns ordered, disjoint climbs within the route', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(400), { minLength: 2 }), (elevationsM) => {
      const route = buildKilometerRoute(elevationsM);
      const boundsM = findClimbs(route).flatMap(({ fromM, toM }) => [fromM, toM]);
      const sequenceM = [0, ...boundsM, route.distanceM];
      expect(sequenceM).toEqual([...sequenceM].sort((a, b) => a - b));
    }),
  );
});
