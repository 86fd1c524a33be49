import fc from 'fast-check';

import { createDefaultContent } from '@/src/plan/cueDefaults';
import { removeCue, upsertCues } from '@/src/plan/cueEdits';
import { saveGoal } from '@/src/plan/pacing/goal';
import { planSchema } from '@/src/plan/plan';
import {
  getSeriesLayout,
  listRetimableSeries,
  matchesSeriesRule,
  removeSeries,
  saveSeries,
} from '@/src/plan/series/seriesEdits';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';
import { buildProfileRoute } from '@/test/support/profiles';

const FLAT_ROUTE = buildStraightRoute(21_000);
/** 10% up from 4.8 to 6 km, and 10% down from 8 to 12 km. */
const STEEP_ROUTE = buildProfileRoute([
  [0, 500],
  [4800, 500],
  [6000, 620],
  [8000, 620],
  [12_000, 220],
  [21_000, 220],
]);
const EVERY_30_MIN = { type: 'time', durationS: 1800 };

const createId = () => crypto.randomUUID();

function buildSeries(overrides = {}) {
  return {
    id: 'series-1',
    interval: { type: 'distance', distanceM: 5000 },
    fromM: 0,
    toM: 21_000,
    avoidsSteepGrades: false,
    template: { ...createDefaultContent('nutrition', 50), title: 'Gel' },
    ...overrides,
  };
}

function addSeries(seriesOverrides = {}, { route = FLAT_ROUTE, ...planOverrides } = {}) {
  return saveSeries(buildPlan(route, planOverrides), route, buildSeries(seriesOverrides), createId);
}

const buildCues = (count) =>
  Array.from({ length: count }, (_, index) => buildCue(FLAT_ROUTE, index * 20));

const getSeriesDistancesM = ({ cues }) =>
  cues.filter((cue) => cue.seriesId).map((cue) => Math.round(cue.distanceFromStartM));

describe('a series by distance', () => {
  test('places no cue at the start', () => {
    expect(getSeriesDistancesM(addSeries())).toEqual([5000, 10_000, 15_000, 20_000]);
  });

  test('places no cue at the finish', () => {
    const plan = addSeries({ interval: { type: 'distance', distanceM: 7000 } });
    expect(getSeriesDistancesM(plan)).toEqual([7000, 14_000]);
  });

  test('includes both fromM and toM', () => {
    expect(getSeriesDistancesM(addSeries({ fromM: 8000, toM: 18_000 }))).toEqual([
      8000, 13_000, 18_000,
    ]);
  });
});

describe('a series by time', () => {
  test('follows the planned pace', () => {
    const plan = addSeries({ interval: EVERY_30_MIN }, { goalTimeS: 6300 });
    expect(getSeriesDistancesM(plan)).toEqual([6000, 12_000, 18_000]);
  });

  test('places one cue for a stop that spans several intervals', () => {
    const cues = [
      buildCue(FLAT_ROUTE, 3000, { kind: 'aid_station', action: { plannedStopS: 3600 } }),
    ];
    const plan = addSeries({ interval: EVERY_30_MIN }, { goalTimeS: 9900, cues });
    expect(getSeriesDistancesM(plan)).toEqual([3000, 6000, 12_000, 18_000]);
  });

  test('is empty without a goal time', () => {
    expect(addSeries({ interval: EVERY_30_MIN }).cues).toEqual([]);
  });
});

describe('avoidsSteepGrades', () => {
  const seriesLayout = getSeriesLayout(
    buildPlan(STEEP_ROUTE),
    STEEP_ROUTE,
    buildSeries({ avoidsSteepGrades: true }),
  );

  test('moves a cue to the foot of its climb', () => {
    expect(Math.abs(seriesLayout.distancesM[0] - 4775)).toBeLessThanOrEqual(25);
  });

  test('leaves a cue that has no gentle grade in range', () => {
    expect(seriesLayout.distancesM[1]).toBe(10_000);
  });

  test('counts shifted cues and cues left on steep ground', () => {
    expect(seriesLayout).toMatchObject({ shiftedCount: 1, steepCount: 1 });
  });
});

describe('saveSeries', () => {
  test('numbers the cues', () => {
    expect(addSeries().cues.map(({ title }) => title)).toEqual([
      'Gel 1',
      'Gel 2',
      'Gel 3',
      'Gel 4',
    ]);
  });

  test('adds only as many cues as fit', () => {
    expect(getSeriesDistancesM(addSeries({}, { cues: buildCues(98) }))).toEqual([5000, 10_000]);
  });

  test('reuses the cue ids of the series that it replaces', () => {
    const plan = addSeries();
    const { cues } = saveSeries(plan, FLAT_ROUTE, buildSeries({ toM: 10_000 }), createId);
    expect(cues).toEqual(plan.cues.slice(0, 2));
  });

  test('gives a new id to a cue at a new position', () => {
    const plan = addSeries({ toM: 5000 });
    const series = buildSeries({ interval: { type: 'distance', distanceM: 12_000 } });
    expect(saveSeries(plan, FLAT_ROUTE, series, createId).cues[0].id).not.toBe(plan.cues[0].id);
  });

  test('yields a valid plan with cues numbered in course order, within the range', () => {
    const intervalArbitrary = fc.oneof(
      fc.integer({ min: 100, max: 9000 }).map((distanceM) => ({ type: 'distance', distanceM })),
      fc.integer({ min: 60, max: 3600 }).map((durationS) => ({ type: 'time', durationS })),
    );
    const ruleArbitrary = fc.record({
      interval: intervalArbitrary,
      fromM: fc.nat(10_000),
      toM: fc.integer({ min: 10_001, max: 21_000 }),
      avoidsSteepGrades: fc.boolean(),
    });
    const template = { ...buildSeries().template, title: 'G'.repeat(40) };

    fc.assert(
      fc.property(ruleArbitrary, (rule) => {
        const plan = addSeries({ ...rule, template }, { route: STEEP_ROUTE, goalTimeS: 9000 });
        planSchema.parse(plan).cues.forEach(({ title, distanceFromStartM }, index) => {
          expect(title.split(' ')[1]).toBe(String(index + 1));
          expect(distanceFromStartM).toBeGreaterThanOrEqual(rule.fromM);
          expect(distanceFromStartM).toBeLessThanOrEqual(rule.toM);
        });
      }),
    );
  });
});

test('removeSeries keeps the other cues', () => {
  const cues = buildCues(2);
  expect(removeSeries(addSeries({}, { cues }), 'series-1')).toMatchObject({ cues, series: [] });
});

test.each([
  ['no edit', true, (plan) => plan],
  ['a deleted cue', false, (plan) => removeCue(plan, plan.cues[3].id)],
  ['a changed note', false, (plan) => upsertCues(plan, [{ ...plan.cues[1], note: 'Cola' }])],
  [
    'a moved cue',
    false,
    (plan) => upsertCues(plan, [{ ...plan.cues[1], distanceFromStartM: 9000 }]),
  ],
])('matchesSeriesRule after %s is %s', (_description, expected, editPlan) => {
  expect(matchesSeriesRule(editPlan(addSeries()), FLAT_ROUTE, buildSeries())).toBe(expected);
});

describe('saveGoal', () => {
  const addTimedSeries = (cues = []) =>
    addSeries({ interval: EVERY_30_MIN }, { goalTimeS: 6300, cues });
  const changeGoal = (plan, goalTimeS) =>
    saveGoal(plan, FLAT_ROUTE, { goalTimeS, startLocalTime: null, stopS: null }, createId);

  test('moves a timed series to the new planned times', () => {
    expect(getSeriesDistancesM(changeGoal(addTimedSeries(), 7560))).toEqual([
      5000, 10_000, 15_000, 20_000,
    ]);
  });

  test('leaves a series that has individual edits', () => {
    const plan = addTimedSeries();
    const editedPlan = upsertCues(plan, [{ ...plan.cues[0], note: 'Cola' }]);
    expect(changeGoal(editedPlan, 7560).cues).toBe(editedPlan.cues);
  });

  test('leaves a series that would no longer fit', () => {
    const plan = addTimedSeries(buildCues(97));
    expect(changeGoal(plan, 7560).cues).toBe(plan.cues);
  });

  test('leaves a timed series when the goal is removed', () => {
    const plan = addTimedSeries();
    expect(changeGoal(plan, null).cues).toBe(plan.cues);
  });
});

test('a timed series is retimable after the goal is cleared and set again', () => {
  const clearedPlan = {
    ...addSeries({ interval: EVERY_30_MIN }, { goalTimeS: 7200 }),
    goalTimeS: null,
  };
  const plan = { ...clearedPlan, goalTimeS: 10_800 };
  expect(listRetimableSeries(clearedPlan, plan, FLAT_ROUTE)).toEqual(plan.series);
});
