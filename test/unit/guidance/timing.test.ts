import { getRaceClock } from '@/src/guidance/session/raceClock';
import { getCutoffMargin, getOutlook } from '@/src/guidance/view/outlook';
import { formatStartLocalTime } from '@/src/plan/pacing/startTime';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { startGuidance } from '@/test/support/guidanceApp';
import { buildProfileRoute } from '@/test/support/profiles';

const route = buildStraightRoute(10_000);

/** A plan start time `offsetS` after the moment at which each test's session starts. */
const getStartLocalTime = (offsetS) =>
  formatStartLocalTime(new Date(createFakeClock().getNowMs() + offsetS * 1000));

/** Runs at 4 m/s. The first fix comes 1 s after the session starts. */
async function runStretch(fromM, toM, planOverrides = {}, course = route) {
  const { phone, app } = await startGuidance(course, planOverrides);
  await app.moveAlongRoute(fromM, toM);
  return { app, active: app.getActive(), nowMs: phone.services.clock.getNowMs() };
}

describe('getRaceClock', () => {
  test('both clocks count from crossing the start, not from the wait on the line', async () => {
    const { phone, app } = await startGuidance(route);
    await app.moveAlongRoute(0, 0);
    phone.services.clock.advanceBy(600_000);
    await app.moveAlongRoute(0, 400);
    expect(getRaceClock(app.getActive(), phone.services.clock.getNowMs())).toEqual({
      raceTimeS: 100,
      cutoffClockS: 100,
    });
  });

  test("cutoffs count from the plan's start time", async () => {
    const { active, nowMs } = await runStretch(0, 400, { startLocalTime: getStartLocalTime(-300) });
    expect(getRaceClock(active, nowMs)).toEqual({ raceTimeS: 100, cutoffClockS: 401 });
  });

  test.each([7, -365])('ignores a plan start that is %d days from the outing', async (dayCount) => {
    const { active, nowMs } = await runStretch(0, 400, {
      startLocalTime: getStartLocalTime(dayCount * 86_400),
    });
    expect(getRaceClock(active, nowMs)).toEqual({ raceTimeS: 100, cutoffClockS: 100 });
  });

  test('pausing stops neither clock', async () => {
    const { app, nowMs } = await runStretch(0, 400);
    await app.guidance.dispatchAction({ type: 'pause' });
    expect(getRaceClock(app.getActive(), nowMs + 60_000)).toEqual({
      raceTimeS: 160,
      cutoffClockS: 160,
    });
  });

  test('a mid-course join without a start time has no clock', async () => {
    const { active, nowMs } = await runStretch(3000, 3400);
    expect(getRaceClock(active, nowMs)).toEqual({ raceTimeS: null, cutoffClockS: null });
  });

  test("a mid-course join counts from the plan's start time", async () => {
    const { active, nowMs } = await runStretch(3000, 3400, {
      startLocalTime: getStartLocalTime(-900),
    });
    expect(getRaceClock(active, nowMs)).toEqual({ raceTimeS: 1001, cutoffClockS: 1001 });
  });

  test('a start time in the future gives a mid-course join no race time', async () => {
    const { active, nowMs } = await runStretch(3000, 3400, {
      startLocalTime: getStartLocalTime(86_400),
    });
    expect(getRaceClock(active, nowMs).raceTimeS).toBeNull();
  });
});

describe('getOutlook', () => {
  const cues = [buildCue(route, 4000)];
  const getFirstDurationS = (active) => getOutlook(active, 1).upcomingCues[0].durationS;

  test('uses the planned pace in the first kilometer', async () => {
    const { active } = await runStretch(0, 400, { cues, goalTimeS: 5000 });
    expect(getFirstDurationS(active)).toBeCloseTo(3600 / 2, -1);
  });

  test('uses the measured pace after the first kilometer', async () => {
    const { active } = await runStretch(0, 2000, { cues, goalTimeS: 5000 });
    expect(getFirstDurationS(active)).toBeCloseTo(2000 / 4, -1);
  });

  test('uses the current speed without a race time or a goal', async () => {
    const { active } = await runStretch(2000, 3000, { cues });
    expect(getFirstDurationS(active)).toBeCloseTo(1000 / 4, -2);
  });

  test('allows for a climb ahead', async () => {
    const hill = buildProfileRoute([
      [0, 0],
      [2100, 0],
      [5000, 435],
    ]);
    const { active } = await runStretch(0, 2000, { cues }, hill);
    expect(getFirstDurationS(active)).toBeGreaterThan(1.3 * (2000 / 4));
  });

  test('adds the planned stops on the way', async () => {
    const aid = buildCue(route, 5000, { kind: 'aid_station', action: { plannedStopS: 300 } });
    const { active } = await runStretch(0, 2000, { cues: [aid] });
    expect(getOutlook(active, 1).finish.durationS).toBeCloseTo(8000 / 4 + 300, -1);
  });
});

describe('getCutoffMargin', () => {
  const cutoff = { type: 'elapsed', elapsedS: 3000 };
  const cues = [buildCue(route, 6000, { kind: 'aid_station', action: { cutoff } })];

  test('is the time until closing without a goal time', async () => {
    const { active, nowMs } = await runStretch(0, 2000, { cues });
    expect(getCutoffMargin(active, nowMs)).toMatchObject({ marginS: 2500, isProjected: false });
  });

  test('subtracts the planned travel time with a goal time', async () => {
    const { active, nowMs } = await runStretch(0, 2000, { cues, goalTimeS: 5000 });
    expect(getCutoffMargin(active, nowMs).marginS).toBeCloseTo(3000 - 500 - 4000 / 2, -1);
  });

  test('is the same on both sides of an aid station with a planned stop', async () => {
    const station = buildCue(route, 2000, { kind: 'aid_station', action: { plannedStopS: 300 } });
    const plan = { cues: [station, ...cues], goalTimeS: 5000 };
    const before = await runStretch(0, 1980, plan);
    const after = await runStretch(0, 2020, plan);
    expect(getCutoffMargin(after.active, after.nowMs).marginS).toBeCloseTo(
      getCutoffMargin(before.active, before.nowMs).marginS,
    );
  });

  test('is null after a mid-course join without a start time', async () => {
    const { active, nowMs } = await runStretch(3000, 3400, { cues });
    expect(getCutoffMargin(active, nowMs)).toBeNull();
  });
});
