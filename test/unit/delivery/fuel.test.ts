import fc from 'fast-check';

import { sortCues } from '@/src/plan/cue';
import { listCarryLegs } from '@/src/plan/fuel/carryList';
import { summarizeFuel } from '@/src/plan/fuel/fuelSummary';
import { listHourlyBars } from '@/src/plan/fuel/hourlyBars';
import { createFormatter } from '@/src/plan/units/format';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

// At the goal time the pace is 6 min/km, so each hour covers 10 km.
const route = buildStraightRoute(25_000, { spacingM: 500 });
const GOAL_TIME_S = 9000;

const buildGel = (distanceM, action = {}) =>
  buildCue(route, distanceM, { kind: 'nutrition', action: { item: 'gel', ...action } });
const buildStation = (distanceM, action) =>
  buildCue(route, distanceM, { kind: 'aid_station', title: 'Hut', action });
const summarizeCues = (cues, goalTimeS = GOAL_TIME_S) =>
  summarizeFuel(buildPlan(route, { cues, goalTimeS }), route);

const CUES = [
  buildGel(4000, { amount: 2, sodiumMg: 100 }),
  buildCue(route, 8000, { action: { volumeMl: 500, carbohydrateG: 30 } }),
  buildGel(21_000, { carbohydrateG: 40, caffeineMg: 75 }),
];

describe('intake', () => {
  test('totals servings and drinks', () => {
    expect(summarizeCues(CUES).total).toEqual({
      carbohydrateG: 120,
      fluidMl: 500,
      sodiumMg: 200,
      caffeineMg: 75,
    });
  });

  test('averages over the goal time', () => {
    expect(summarizeCues(CUES).hourlyAverage).toEqual({
      carbohydrateG: 48,
      fluidMl: 200,
      sodiumMg: 80,
      caffeineMg: 30,
    });
  });

  test('has no hourly figures without a goal time', () => {
    expect(summarizeCues(CUES, null)).toMatchObject({ hours: null, hourlyAverage: null });
  });

  test('charts each hour against the target, prorated for the last half hour', () => {
    expect(listHourlyBars(summarizeCues(CUES).hours, 'carbohydrateG', 60)).toEqual([
      { endS: 3600, value: 80, isBelowTarget: false, valueFraction: 1, targetFraction: 0.75 },
      { endS: 7200, value: 0, isBelowTarget: true, valueFraction: 0, targetFraction: 0.75 },
      { endS: 9000, value: 40, isBelowTarget: false, valueFraction: 0.5, targetFraction: 0.375 },
    ]);
  });

  test('gives equal hours for a gel every 30 minutes', () => {
    const { hours } = summarizeCues(
      [5000, 10_001, 15_000, 19_999].map((distanceM) => buildGel(distanceM)),
    );
    expect(hours.map(({ intake }) => intake.carbohydrateG)).toEqual([50, 50, 0]);
  });

  test('assigns every cue to exactly one hour', () => {
    const distancesM = fc.array(fc.oneof(fc.nat(25_000), fc.constant(route.distanceM)));
    fc.assert(
      fc.property(distancesM, fc.integer({ min: 60, max: 40_000 }), (distances, goalTimeS) => {
        const { hours } = summarizeCues(
          sortCues(distances.map((distanceM) => buildGel(distanceM))),
          goalTimeS,
        );
        const sumG = hours.reduce((sum, { intake }) => sum + intake.carbohydrateG, 0);
        expect(sumG).toBe(25 * distances.length);
      }),
    );
  });
});

describe('the longest gap', () => {
  test('without fuel counts a drink that has carbohydrate', () => {
    expect(summarizeCues(CUES).fuelGap).toEqual({
      fromM: 8000,
      toM: 21_000,
      durationS: expect.closeTo(78 * 60),
    });
  });

  test('without drink can end at the finish', () => {
    expect(summarizeCues(CUES, null).drinkGap).toEqual({
      fromM: 8000,
      toM: route.distanceM,
      durationS: null,
    });
  });

  test('is split by an aid station only for what it offers', () => {
    const { fuelGap, drinkGap } = summarizeCues([buildStation(15_000, { services: ['water'] })]);
    expect([fuelGap.toM, drinkGap.toM]).toEqual([route.distanceM, 15_000]);
  });

  test('is measured in time when there is a goal time', () => {
    const longStop = buildStation(20_000, { services: [], plannedStopS: 3600 });
    expect(summarizeCues([buildGel(15_000), longStop]).fuelGap.fromM).toBe(15_000);
  });
});

describe('cutoffs', () => {
  // A 25 min stop leaves 5 min/km: the arrivals are at 0:50 and 2:05.
  const stations = [
    buildStation(10_000, { plannedStopS: 1500, cutoff: { type: 'elapsed', elapsedS: 3600 } }),
    buildStation(20_000, { cutoff: { type: 'elapsed', elapsedS: 7200 } }),
  ];

  test('have margins that include earlier stops', () => {
    expect(summarizeCues(stations).cutoffChecks.map(({ marginS }) => marginS)).toEqual([600, -300]);
  });

  test('are missed when the planned arrival is later', () => {
    expect(summarizeCues(stations).missedCutoffs.map(({ cue }) => cue)).toEqual([stations[1]]);
  });

  test('are listed as unresolved for a clock time without a start time', () => {
    const station = buildStation(10_000, {
      cutoff: { type: 'clock', dayOffset: 0, minuteOfDay: 600 },
    });
    expect(summarizeCues([station]).cutoffChecks).toMatchObject([
      { isResolved: false, marginS: null },
    ]);
  });
});

describe('the carry list', () => {
  const listLegs = (cues, units = 'metric') =>
    listCarryLegs(buildPlan(route, { cues }), createFormatter(units));

  test.each(['drop_bag', 'crew'])('restarts at a station with %s', (service) => {
    const cues = sortCues([...CUES, buildGel(6000), buildStation(21_000, { services: [service] })]);
    expect(listLegs(cues)).toEqual([
      { title: 'Start', fromM: 0, toM: 21_000, items: ['3 gels', '500 ml to drink'] },
      { title: 'Hut', fromM: 21_000, toM: route.distanceM, items: ['1 gel'] },
    ]);
  });

  test('does not restart at other stations', () => {
    expect(listLegs([buildStation(9000, { services: ['water', 'food'] })])).toHaveLength(1);
  });

  test('groups unnamed items by their unnumbered title', () => {
    const cues = [1, 2].map((number) =>
      buildCue(route, number * 1000, { kind: 'nutrition', title: `Flapjack ${number}` }),
    );
    expect(listLegs(cues)[0].items).toEqual(['2 × Flapjack']);
  });

  test('lists equipment to put on once, and none that is only taken off', () => {
    const cues = [
      { operation: 'take_off', item: 'gloves' },
      { operation: 'put_on', item: 'jacket' },
      { operation: 'put_on', item: 'Jacket' },
    ].map((action, index) => buildCue(route, index * 1000, { kind: 'equipment', action }));
    expect(listLegs(cues)[0].items).toEqual(['jacket']);
  });

  test.each([
    ['metric', '1.25 L of water'],
    ['imperial', '42 fl oz of water'],
  ])('gives volumes in %s units', (units, expected) => {
    const cue = buildCue(route, 1000, { action: { item: 'water', volumeMl: 1250 } });
    expect(listLegs([cue], units)[0].items).toEqual([expected]);
  });
});
