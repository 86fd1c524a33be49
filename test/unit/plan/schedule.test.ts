import fc from 'fast-check';

import { sortCues } from '@/src/plan/cue';
import { getPaceFactor } from '@/src/plan/pacing/gradeModel';
import { createSchedule } from '@/src/plan/pacing/schedule';
import { formatPlannedTimeOfDay } from '@/src/plan/pacing/startTime';
import { ACTIVITIES } from '@/src/plan/plan';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

const FLAT_ROUTE = buildStraightRoute(10_000);
/** 5 km up at 10%, then 5 km down. */
const HILL_ROUTE = buildStraightRoute(10_000, {
  getElevationM: (distanceM) => 500 - Math.abs(distanceM - 5000) / 10,
});

const buildSchedule = (route, overrides) =>
  createSchedule(buildPlan(route, { goalTimeS: 3600, ...overrides }), route);

const buildStop = (distanceM, plannedStopS) =>
  buildCue(FLAT_ROUTE, distanceM, { kind: 'aid_station', action: { plannedStopS } });

describe('getPaceFactor', () => {
  test.each(ACTIVITIES)('is 1 on level ground for %s', (activity) => {
    expect(getPaceFactor(activity, 0)).toBe(1);
  });

  test.each([
    ['road_run', 0.1, 5.968 / 3.6],
    ['road_run', -0.1, 0.88],
    ['trail_run', -0.3, Math.exp(0.7)],
    ['hike', 0.2, Math.exp(0.7)],
    // 180 W gives 8.73 m/s on the level and 2.49 m/s at 8%; descents are capped at 15 m/s.
    ['cycle', 0.08, 8.728 / 2.492],
    ['cycle', -0.08, 8.728 / 15],
  ])('for %s at grade %d is %d', (activity, grade, expected) => {
    expect(getPaceFactor(activity, grade)).toBeCloseTo(expected);
  });

  test('clamps an elevation spike to the range of the model', () => {
    expect(getPaceFactor('road_run', 8)).toBe(getPaceFactor('road_run', 0.45));
  });
});

describe('createSchedule', () => {
  test('returns null without a goal time', () => {
    expect(buildSchedule(FLAT_ROUTE, { goalTimeS: null })).toBeNull();
  });

  test('paces a route without elevation evenly', () => {
    const route = buildStraightRoute(10_000, { getElevationM: () => NaN });
    expect(buildSchedule(route).getElapsedAt(2500)).toBeCloseTo(900);
  });

  test('gives a climb more time than the equal descent', () => {
    const expectedS = (3600 * 1.658) / (1.658 + 0.88);
    expect(buildSchedule(HILL_ROUTE).getElapsedAt(5000)).toBeCloseTo(expectedS, -1.3);
  });

  test('adds a stop after the arrival at its aid station', () => {
    const { getElapsedAt } = buildSchedule(FLAT_ROUTE, { cues: [buildStop(5000, 600)] });
    expect([5000, 6000].map(getElapsedAt)).toEqual([expect.closeTo(1500), expect.closeTo(2400)]);
  });

  test('holds the distance during a stop', () => {
    const { getDistanceAt } = buildSchedule(FLAT_ROUTE, { cues: [buildStop(5000, 600)] });
    expect(getDistanceAt(1800)).toBeCloseTo(5000);
  });

  test('ignores a stop at the finish', () => {
    const cues = [buildStop(FLAT_ROUTE.distanceM, 600)];
    expect(buildSchedule(FLAT_ROUTE, { cues }).stoppedTimeS).toBe(0);
  });

  test('finishes after the goal time when the stops exceed it', () => {
    const { finishTimeS } = buildSchedule(FLAT_ROUTE, { cues: [buildStop(5000, 7200)] });
    expect(finishTimeS).toBeCloseTo(7200 + 1250);
  });

  const scheduleArbitrary = fc
    .record({
      activity: fc.constantFrom(...ACTIVITIES),
      goalTimeS: fc.constant(9000),
      cues: fc
        .array(fc.tuple(fc.nat(10_000), fc.nat(600)))
        .map((stops) => sortCues(stops.map((stop) => buildStop(...stop)))),
    })
    .map((overrides) => buildSchedule(HILL_ROUTE, overrides));

  test('reaches the finish at the goal time', () => {
    fc.assert(
      fc.property(scheduleArbitrary, ({ getElapsedAt }) => {
        expect(getElapsedAt(HILL_ROUTE.distanceM)).toBe(9000);
      }),
    );
  });

  test('getDistanceAt inverts getElapsedAt', () => {
    fc.assert(
      fc.property(scheduleArbitrary, fc.nat(9999), (schedule, distanceM) => {
        expect(schedule.getDistanceAt(schedule.getElapsedAt(distanceM))).toBeCloseTo(distanceM);
      }),
    );
  });
});

describe('formatPlannedTimeOfDay', () => {
  test.each([
    [3600, '23:00'],
    [7190, 'Sat 00:00'],
    [8 * 86_400, '19 Jun 22:00'],
  ])('formats %d s after a Friday 22:00 start as %j', (elapsedS, expected) => {
    expect(formatPlannedTimeOfDay({ startLocalTime: '2027-06-11T22:00' }, elapsedS)).toBe(expected);
  });

  test('returns null without a start time', () => {
    expect(formatPlannedTimeOfDay({ startLocalTime: null }, 60)).toBeNull();
  });
});
