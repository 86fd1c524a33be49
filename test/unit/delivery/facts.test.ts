import { fillFactTemplate } from '@/src/plan/delivery/deliveryTemplate';
import { describeFact } from '@/src/plan/delivery/facts';
import { createFormatter } from '@/src/plan/units/format';
import { interpolateSeries } from '@/src/route/math';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

// Climbs 400 m from 5 to 9 km, descends, then climbs 100 m from 16 to 17 km.
const PROFILE = {
  distancesM: [0, 5000, 9000, 12_000, 15_000, 16_000, 17_000],
  elevationsM: [100, 100, 500, 500, 200, 200, 300],
};
const hillyRoute = buildStraightRoute(19_999.9, {
  spacingM: 200,
  getElevationM: (distanceM) =>
    interpolateSeries(PROFILE.distancesM, PROFILE.elevationsM, distanceM),
});
const flatRoute = buildStraightRoute(20_000, { spacingM: 200 });
const routeWithoutElevation = buildStraightRoute(20_000, {
  spacingM: 200,
  getElevationM: () => NaN,
});

const buildStation = (distanceM, action = {}) =>
  buildCue(flatRoute, distanceM, { kind: 'aid_station', title: 'Hut', action });

const CUES = [
  buildCue(hillyRoute, 3000, { kind: 'nutrition', action: { amount: 2, carbohydrateG: 22 } }),
  buildCue(hillyRoute, 3250, { title: 'Bottle', action: { carbohydrateG: 15 } }),
  buildStation(11_000),
];

/** The fact's text, or its unmet requirement. */
function getFact(kind, distanceM, options = {}) {
  const {
    units = 'metric',
    route = hillyRoute,
    raceTimeS = null,
    cutoffClockS = null,
    ...planOverrides
  } = options;
  const formatter = createFormatter(units);
  const plan = buildPlan(route, { cues: CUES, ...planOverrides });
  const fact = describeFact(kind, { plan, route, distanceM, formatter });
  if (fact.type === 'unavailable') return { requirement: fact.requirement };
  return fillFactTemplate(fact, { raceTimeS, cutoffClockS }, formatter);
}

// Imperial values use 1 mi = 1,609.344 m and 1 ft = 0.3048 m.
describe.each([
  ['distance_done', 3000, '3.0 km done', '1.9 mi done'],
  ['distance_to_go', 3000, '17.0 km to go', '10.6 mi to go'],
  ['distance_to_go', 19_800, '200 m to go', '660 ft to go'],
  ['next_cue', 3000, 'Next: Bottle in 250 m', 'Next: Bottle in 820 ft'],
  ['next_aid_station', 3000, 'Next aid in 8.0 km, 400 m up', 'Next aid in 5.0 mi, 1,312 ft up'],
  ['next_aid_station', 10_000, 'Next aid in 1.0 km', 'Next aid in 0.6 mi'],
  ['next_aid_station', 11_000, 'Finish in 9.0 km, 100 m up', 'Finish in 5.6 mi, 328 ft up'],
  [
    'climb_ahead',
    3000,
    'Climb in 2.0 km: 400 m up over 4.0 km',
    'Climb in 1.2 mi: 1,312 ft up over 2.5 mi',
  ],
  ['climb_ahead', 5000, 'Climb: 400 m up over 4.0 km', 'Climb: 1,312 ft up over 2.5 mi'],
  ['climb_ahead', 7500, 'Top in 1.5 km, 150 m up', 'Top in 0.9 mi, 492 ft up'],
  [
    'climb_ahead',
    9000,
    'Climb in 7.0 km: 100 m up over 1.0 km',
    'Climb in 4.3 mi: 328 ft up over 0.6 mi',
  ],
  ['climb_ahead', 18_000, 'No climbs ahead', 'No climbs ahead'],
  ['ascent_left', 7000, '300 m of ascent left', '984 ft of ascent left'],
  ['carbohydrate_total', 3000, '44 g carbs so far', '44 g carbs so far'],
  ['carbohydrate_total', 11_000, '59 g carbs so far', '59 g carbs so far'],
])('%s at %d m', (kind, distanceM, metricText, imperialText) => {
  test(`is "${metricText}" in metric units`, () => {
    expect(getFact(kind, distanceM)).toBe(metricText);
  });

  test(`is "${imperialText}" in imperial units`, () => {
    expect(getFact(kind, distanceM, { units: 'imperial' })).toBe(imperialText);
  });
});

// 20 km in 2 hours is 6 min/km: 5 km at 0:30, and 15 km at 1:30 against a cutoff of 1:50.
describe.each([
  ['metric', '15.0 km'],
  ['imperial', '9.3 mi'],
])('time facts in %s units', (units, stationDistance) => {
  const cues = [buildStation(15_000, { cutoff: { type: 'elapsed', elapsedS: 110 * 60 } })];
  const options = { units, route: flatRoute, goalTimeS: 7200, cues };

  test.each([
    ['elapsed_time', 0.5, 'Just started'],
    ['elapsed_time', 105, '1 h 45 min elapsed'],
    ['plan_delta', 26, '4 min ahead of plan'],
    ['plan_delta', 30.9, 'On plan'],
    ['plan_delta', 42, '12 min behind plan'],
  ])('%s at 5 km after %d min is "%s"', (kind, minutes, expected) => {
    expect(getFact(kind, 5000, { ...options, raceTimeS: minutes * 60 })).toBe(expected);
  });

  test.each([
    [5000, 35, `15 min in hand for the cutoff at ${stationDistance}`],
    [5000, 58, `8 min too slow for the cutoff at ${stationDistance}`],
    [15_000, 100, '10 min inside the cutoff'],
    [15_000, 110, 'Right on the cutoff'],
    [15_000, 113, '3 min past the cutoff'],
  ])('cutoff_margin at %d m after %d min is "%s"', (distanceM, minutes, expected) => {
    expect(getFact('cutoff_margin', distanceM, { ...options, cutoffClockS: minutes * 60 })).toBe(
      expected,
    );
  });

  test('counts down to the cutoff when there is no goal time', () => {
    expect(
      getFact('cutoff_margin', 5000, { ...options, goalTimeS: null, cutoffClockS: 35 * 60 }),
    ).toBe(`Cutoff at ${stationDistance} in 1 h 15 min`);
  });

  test.each(['elapsed_time', 'plan_delta', 'cutoff_margin'])(
    'omits %s when its clock is unknown',
    (kind) => {
      expect(getFact(kind, 5000, options)).toBeNull();
    },
  );
});

describe('a fact that the plan cannot give', () => {
  const clockCutoff = { type: 'clock', dayOffset: 0, minuteOfDay: 600 };

  test.each([
    ['climb_ahead', 'elevation', { route: routeWithoutElevation }],
    ['ascent_left', 'elevation', { route: routeWithoutElevation }],
    ['plan_delta', 'goal_time', {}],
    ['next_cue', 'later_cue', { cues: [] }],
    ['next_aid_station', 'aid_station', { cues: [] }],
    ['cutoff_margin', 'cutoff', {}],
    ['cutoff_margin', 'start_time', { cues: [buildStation(9000, { cutoff: clockCutoff })] }],
  ])('%s requires %s', (kind, requirement, options) => {
    expect(getFact(kind, 3000, options)).toEqual({ requirement });
  });

  test('does not call the rest of the course flat when its elevation is missing', () => {
    const getElevationM = (distanceM) => (distanceM < 8000 ? 100 : NaN);
    const route = buildStraightRoute(20_000, { spacingM: 200, getElevationM });
    expect(getFact('climb_ahead', 3000, { route })).toEqual({ requirement: 'elevation' });
  });

  test('still gives the distance to the next aid station without elevation', () => {
    expect(getFact('next_aid_station', 3000, { route: routeWithoutElevation })).toBe(
      'Next aid in 8.0 km',
    );
  });
});
