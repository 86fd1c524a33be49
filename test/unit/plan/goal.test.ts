import { applyGoal, countUnresolvedCutoffs } from '@/src/plan/pacing/goal';
import { createGoalFormSchema, getGoalFormValues } from '@/src/plan/pacing/goalForm';
import { createSchedule, getPlannedStopS } from '@/src/plan/pacing/schedule';
import { listSplits } from '@/src/plan/pacing/splits';
import { createFormatter } from '@/src/plan/units/format';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

const ROUTE = buildStraightRoute(10_000);

const buildAidStations = (...stopsS) =>
  stopsS.map((plannedStopS, index) =>
    buildCue(ROUTE, 1500 + index * 3000, { kind: 'aid_station', action: { plannedStopS } }),
  );

function parseForm(values, { units = 'metric', ...planOverrides } = {}) {
  const plan = buildPlan(ROUTE, planOverrides);
  const schema = createGoalFormSchema(plan, createFormatter(units));
  return { plan, ...schema.safeParse({ ...getGoalFormValues(plan), ...values }) };
}

describe('createGoalFormSchema', () => {
  test.each([
    ['1:05', 3900],
    ['48:30', 2910],
    ['50', 3000],
    ['2', 7200],
    [' ', null],
  ])('reads the finish time %j of a 10 km run as %j s', (goal, expectedS) => {
    expect(parseForm({ goal }).data.goalTimeS).toBe(expectedS);
  });

  test.each([
    ['5:30', {}, 3300],
    ['8:00', { units: 'imperial' }, 2983],
    ['30', { activity: 'cycle' }, 1200],
  ])('converts the average %j under %j to %d s', (goal, options, expectedS) => {
    expect(parseForm({ basis: 'pace', goal }, options).data.goalTimeS).toBe(expectedS);
  });

  test('adds the stops to a goal that is given as a pace', () => {
    const values = { basis: 'pace', goal: '5:00', stop: '2' };
    expect(parseForm(values, { cues: buildAidStations(0, 0) }).data.goalTimeS).toBe(3240);
  });

  test.each([
    [{ goal: '10 min' }, 'That reads as 10 min, too fast for 10.0 km.'],
    [{ goal: '48 h' }, 'That reads as 48 h, too slow for 10.0 km.'],
    [{ basis: 'pace', goal: '0' }, 'too fast'],
    [{ goal: '0' }, 'more than zero'],
    [{ goal: '1:00', stop: '50' }, 'Your stops take 50 min'],
    [{ stop: '25 h' }, 'up to 24 hours'],
  ])('rejects %j', (values, expectedText) => {
    const { error } = parseForm(values, { cues: buildAidStations(0) });
    expect(error.issues[0].message).toContain(expectedText);
  });
});

describe('applyGoal', () => {
  test.each([
    [[60, 300], '', [60, 300]],
    [[60, 300], '1:30', [90, 90]],
    [[60, 60], '', [0, 0]],
  ])('with stops %j and stop text %j sets the stops to %j', (stopsS, stop, expectedStopsS) => {
    const { plan, data } = parseForm({ stop }, { cues: buildAidStations(...stopsS) });
    expect(applyGoal(plan, data).cues.map(getPlannedStopS)).toEqual(expectedStopsS);
  });

  test('keeps the identity of the cues when no stop changes', () => {
    const { plan, data } = parseForm({ goal: '1:00' }, { cues: buildAidStations(60, 60) });
    expect(applyGoal(plan, data).cues).toBe(plan.cues);
  });
});

test.each([
  ['2027-06-12T09:00', 0],
  ['2027-06-12T11:00', 1],
  [null, 1],
])('countUnresolvedCutoffs for a 10:00 cutoff and start %s is %d', (startLocalTime, expected) => {
  const cutoff = { type: 'clock', dayOffset: 0, minuteOfDay: 600 };
  const cues = [buildCue(ROUTE, 5000, { kind: 'aid_station', action: { cutoff } })];
  expect(countUnresolvedCutoffs(buildPlan(ROUTE, { cues, startLocalTime }))).toBe(expected);
});

describe('listSplits', () => {
  const buildSplits = (route, overrides) =>
    listSplits(createSchedule(buildPlan(route, overrides), route), route, 'metric');

  test('splits a marathon every 5 km and at the finish', () => {
    const splits = buildSplits(buildStraightRoute(42_195), { goalTimeS: 14_400 });
    expect(splits.map(({ toM }) => Math.round(toM) / 1000)).toEqual([
      5, 10, 15, 20, 25, 30, 35, 40, 42.195,
    ]);
  });

  test('merges a negligible remainder into the last split', () => {
    expect(buildSplits(buildStraightRoute(10_040), { goalTimeS: 3000 })).toHaveLength(10);
  });

  test('counts a stop in the elapsed time but not in the speed', () => {
    const [, split] = buildSplits(ROUTE, { goalTimeS: 2800, cues: buildAidStations(300) });
    expect(split).toMatchObject({ speedMps: expect.closeTo(4), elapsedS: expect.closeTo(800) });
  });
});
