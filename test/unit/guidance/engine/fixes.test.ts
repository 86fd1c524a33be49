import { createEngineState, stepEngine, stepBatch } from '@/src/guidance/engine';
import { buildStraightRoute } from '@/test/support/builders';
import { buildCues, Outing } from '@/test/support/outing';
import { buildOutAndBack } from '@/test/support/routeShapes';

const route = buildStraightRoute(10_000);
const cues = buildCues(route, [500, 5000]);
const course = { route, cues };

describe('step', () => {
  const state = createEngineState({ startedAtMs: 1000 });
  const fix = { timeMs: 2000, lat: cues[0].lat, lon: cues[0].lon, accuracyM: 50 };

  test('accepts an accuracy of exactly 50 m', () => {
    expect(stepEngine(course, state, fix).events).toEqual([
      { type: 'cue', cueId: '500', timeMs: 2000 },
    ]);
  });

  test.each([
    { accuracyM: 50.1 },
    { accuracyM: null },
    { accuracyM: 0 },
    { accuracyM: -1 },
    { accuracyM: NaN },
    { lat: NaN },
    { lat: 91 },
    { lon: Infinity },
    { timeMs: NaN },
    { timeMs: 999 },
  ])('ignores a fix with %p', (overrides) => {
    expect(stepEngine(course, state, { ...fix, ...overrides })).toEqual({ state, events: [] });
  });

  test.each([2000, 1500])('ignores a fix at %d ms after one at 2000 ms', (timeMs) => {
    const { state: advanced } = stepEngine(course, state, fix);
    expect(stepEngine(course, advanced, { ...fix, timeMs }).state).toBe(advanced);
  });
});

describe('outliers', () => {
  test('fire nothing when a spike lands on a cue', () => {
    const outing = new Outing(route, cues).travel(0, 380).reportAt(500).travel(388, 420);
    expect(outing.eventLabels).toEqual([]);
  });

  test.each([1, 10, 60])('are believed on the fifth that agrees, %d s apart', (intervalS) => {
    const outing = new Outing(route, cues, { intervalS }).travel(0, 240);
    expect(outing.reportAt(5000, { fixCount: 4 }).eventLabels).toEqual([]);
    expect(outing.reportAt(5000).eventLabels).toEqual(['passed 500', 'cue 5000']);
  });

  test('do not include the return from a small spike', () => {
    const outing = new Outing(buildOutAndBack(2000, { gapM: 40 }), []).travel(0, 1000);
    outing.reportAt(1000, { eastM: -50 }).reportAt(1000, { eastM: 35, fixCount: 10 });
    expect(outing.state.progressM).toBeCloseTo(1000, 0);
  });

  test('are not believed while they disagree', () => {
    const outing = new Outing(route, cues).travel(0, 200);
    for (const distanceM of [5000, 7000, 5000, 7000, 5000, 7000]) outing.reportAt(distanceM);
    expect(outing.state.progressM).toBeCloseTo(200, 0);
  });
});

describe('a jump slow enough to be possible', () => {
  test.each([1, 60])('is followed within five fixes that are %d s apart', (intervalS) => {
    const outing = new Outing(route, cues, { intervalS }).travel(0, 240).skipTime(200);
    expect(outing.reportAt(5000, { fixCount: 5 }).eventLabels).toEqual(['passed 500', 'cue 5000']);
  });
});

describe('stepBatch', () => {
  test('processes a reversed batch with duplicates like the ordered fixes', () => {
    const outing = new Outing(route, cues).travel(0, 800);
    const fixes = outing.steps.map(({ fix }) => fix).reverse();
    const result = stepBatch(course, createEngineState({ startedAtMs: 0 }), [...fixes, ...fixes]);
    expect(result).toMatchObject({ state: outing.state, events: [{ type: 'cue', cueId: '500' }] });
  });
});
