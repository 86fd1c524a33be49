import { getElevationAt, getElevationChange, getGradeAt } from '@/src/route/elevation';
import { buildRoute, buildStraightRoute } from '@/test/support/builders';

const buildProfile = (elevationsM) =>
  buildRoute(elevationsM.map((eleM, index) => [0, index * 10, eleM]));

describe('getElevationChange', () => {
  test('ignores oscillation below 3 m', () => {
    const route = buildProfile([100, 102, 100, 102, 100, 102, 100, 102]);
    expect(getElevationChange(route)).toEqual({ ascentM: 0, descentM: 0 });
  });

  test('accumulates a gradual climb from the last counted level', () => {
    const route = buildProfile(Array.from({ length: 33 }, (_, index) => index));
    expect(getElevationChange(route)).toEqual({ ascentM: 30, descentM: 0 });
  });

  test('averages a one-point spike over five points', () => {
    const route = buildProfile([0, 0, 0, 0, 0, 50, 0, 0, 0, 0, 0]);
    expect(getElevationChange(route)).toEqual({ ascentM: 10, descentM: 10 });
  });

  test('counts nothing across a gap', () => {
    const route = buildProfile([100, 100, 100, null, 900, 900, 900]);
    expect(getElevationChange(route)).toEqual({ ascentM: 0, descentM: 0 });
  });
});

test('getElevationAt returns null inside a gap', () => {
  expect(getElevationAt(buildProfile([100, null, 120]), 12)).toBeNull();
});

test('getGradeAt returns rise over run', () => {
  const route = buildStraightRoute(1000, { getElevationM: (distanceM) => 500 - distanceM * 0.08 });
  expect(getGradeAt(route, 500)).toBeCloseTo(-0.08, 5);
});
