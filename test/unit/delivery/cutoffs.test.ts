import { findNextCutoff, inferCutoffDayOffset, resolveCutoffS } from '@/src/plan/cutoffs';
import { createSchedule } from '@/src/plan/pacing/schedule';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

const HOUR_S = 3600;
const route = buildStraightRoute(160_000, { spacingM: 1000 });
const plan = buildPlan(route, { startLocalTime: '2027-08-27T18:00' });

const buildClockCutoff = (dayOffset, hour) => ({
  type: 'clock',
  dayOffset,
  minuteOfDay: hour * 60,
});
const buildStation = (distanceM, cutoff) =>
  buildCue(route, distanceM, { kind: 'aid_station', action: { cutoff } });

describe('a clock cutoff in a race that starts at 18:00', () => {
  test.each([
    [0, 22, 4],
    [1, 2.5, 8.5],
    [2, 16.5, 46.5],
  ])(
    'on day offset %d at hour %d is %d hours after the start',
    (dayOffset, hour, expectedHours) => {
      expect(resolveCutoffS(buildClockCutoff(dayOffset, hour), plan)).toBe(expectedHours * HOUR_S);
    },
  );

  test('is unresolved before the start', () => {
    expect(resolveCutoffS(buildClockCutoff(0, 17), plan)).toBeNull();
  });

  test('is unresolved once the start time is removed', () => {
    expect(resolveCutoffS(buildClockCutoff(0, 22), { startLocalTime: null })).toBeNull();
  });
});

describe('inferCutoffDayOffset', () => {
  test('keeps a time after the start on the first day', () => {
    expect(inferCutoffDayOffset(22 * 60, plan, null, 20_000)).toBe(0);
  });

  test('moves a time before the start past midnight', () => {
    expect(inferCutoffDayOffset(2 * 60, plan, null, 40_000)).toBe(1);
  });

  test('follows the previous cutoff', () => {
    const cues = [buildStation(80_000, buildClockCutoff(1, 13))];
    expect(inferCutoffDayOffset(2 * 60, { ...plan, cues }, null, 120_000)).toBe(2);
  });

  test('picks the day nearest the planned arrival', () => {
    const schedule = createSchedule({ ...plan, goalTimeS: 40 * HOUR_S }, route);
    expect(inferCutoffDayOffset(2 * 60, plan, schedule, 120_000)).toBe(2);
  });
});

test('findNextCutoff skips stations behind and stations without a cutoff', () => {
  const cues = [
    buildStation(20_000, buildClockCutoff(0, 22)),
    buildStation(30_000, null),
    buildStation(40_000, buildClockCutoff(1, 2)),
  ];
  expect(findNextCutoff({ ...plan, cues }, 25_000)).toEqual({ cue: cues[2], cutoffS: 8 * HOUR_S });
});
