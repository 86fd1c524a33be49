import { suggestClimbCues } from '@/src/plan/climbCues';
import { describeEntry } from '@/src/plan/timeline/entryText';
import { suggestCopyDistanceM, suggestCueDistanceM } from '@/src/plan/timeline/suggestedDistance';
import { buildTimeline } from '@/src/plan/timeline/timeline';
import { createFormatter } from '@/src/plan/units/format';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

/** A steady 5% climb, so the planned pace is even. */
const ROUTE = buildStraightRoute(10_000, { getElevationM: (distanceM) => distanceM * 0.05 });
const PLAN = buildPlan(ROUTE, {
  goalTimeS: 3900,
  startLocalTime: '2027-06-12T09:00',
  cues: [
    buildCue(ROUTE, 2000),
    buildCue(ROUTE, 5000, {
      kind: 'aid_station',
      action: { plannedStopS: 300, cutoff: { type: 'elapsed', elapsedS: 1500 } },
    }),
    buildCue(ROUTE, 8000),
  ],
});

describe('buildTimeline', () => {
  const { entries, finish } = buildTimeline(PLAN, ROUTE, null);

  test('gives each cue and the finish a time of day that includes earlier stops', () => {
    expect([...entries, finish].map(({ timeOfDay }) => timeOfDay)).toEqual([
      '09:12',
      '09:30',
      '09:53',
      '10:05',
    ]);
  });

  test('measures a leg from the previous cue, without its stop', () => {
    expect(entries[2].leg).toEqual({
      distanceM: 3000,
      ascentM: expect.closeTo(150, -1),
      descentM: 0,
      movingTimeS: expect.closeTo(1080),
    });
  });

  test('measures a leg across the cues that the filter hides', () => {
    const { entries: drinkEntries } = buildTimeline(PLAN, ROUTE, 'drink');
    expect(drinkEntries.map(({ leg }) => leg.distanceM)).toEqual([2000, 6000]);
  });

  test('has no times without a goal', () => {
    const [, entry] = buildTimeline({ ...PLAN, goalTimeS: null }, ROUTE, null).entries;
    expect(entry).toMatchObject({ elapsedS: null, timeOfDay: null, cutoffMarginS: null });
  });

  test('flags a cue that is under 10 m after another', () => {
    const cues = [0, 9, 19].map((distanceM) => buildCue(ROUTE, distanceM));
    const timeline = buildTimeline({ ...PLAN, cues }, ROUTE, null);
    expect(timeline.entries.map(({ isCrowded }) => isCrowded)).toEqual([false, true, false]);
  });
});

test('describeEntry reports the stop and a missed cutoff', () => {
  const [, entry] = buildTimeline(PLAN, ROUTE, null).entries;
  expect(describeEntry(entry, createFormatter('metric')).spokenDescription).toBe(
    'Aid station, Water, 5 min stop, after 30 min, 09:30, Misses the cutoff by 5 min',
  );
});

test('suggestCueDistanceM rounds the middle of the longest gap', () => {
  const cues = [1000, 7400].map((distanceM) => buildCue(ROUTE, distanceM));
  expect(suggestCueDistanceM({ ...PLAN, cues }, 'metric')).toBe(4000);
});

test('suggestCopyDistanceM stays before a close next cue', () => {
  const cues = [1000, 1400].map((distanceM) => buildCue(ROUTE, distanceM));
  expect(suggestCopyDistanceM({ ...PLAN, cues }, cues[0], 'metric')).toBe(1200);
});

test.each([
  [0, [800, 2000]],
  [1, [2050, 3000]],
])(
  'suggestClimbCues places the cues of climb %d at %j, after the previous top',
  (index, expectedM) => {
    const climbs = [
      { fromM: 1000, toM: 2000 },
      { fromM: 2100, toM: 3000 },
    ];
    expect(suggestClimbCues(climbs, index, 50).map(({ distanceM }) => distanceM)).toEqual(
      expectedM,
    );
  },
);
