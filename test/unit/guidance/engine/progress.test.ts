import { getSpeedMps, relocateProgress, resumeAfterPause } from '@/src/guidance/engine';
import { buildRoute, ORIGIN } from '@/test/support/builders';
import { buildCues, buildFigureEight, buildSwitchbacks, Outing } from '@/test/support/outing';
import { buildLaps, buildOutAndBack } from '@/test/support/routeShapes';

const outAndBack = buildOutAndBack(2000);
const track = buildLaps(400, 10);

function getMaxErrorM({ steps }) {
  return Math.max(...steps.map(({ state, trueM }) => Math.abs(state.progressM - trueM)));
}

describe.each([
  ['an out-and-back', outAndBack],
  ['laps', buildLaps(1000, 4)],
  ['a 400 m track', track],
  ['switchbacks', buildSwitchbacks(12)],
  ['a figure-eight', buildFigureEight(ORIGIN)],
  ['a route across the date line', buildFigureEight({ lat: -16.8, lon: 179.9995 })],
])('on %s', (_name, route) => {
  test('fires each cue on its own pass despite noise', () => {
    const outing = new Outing(route, buildCues(route, [300, 1200, 2100]), { noiseM: 10 });
    outing.travel(0, route.distanceM);
    expect(outing.eventLabels).toEqual(['cue 300', 'cue 1200', 'cue 2100', 'finished']);
    for (const [index, { distanceFromStartM, radiusM }] of outing.course.cues.entries()) {
      const gapM = Math.abs(outing.events[index].trueM - distanceFromStartM);
      expect(gapM).toBeLessThan(radiusM + 2 * outing.options.noiseM);
    }
  });

  test('follows fixes that are a minute apart', () => {
    const outing = new Outing(route, [], { speedMps: 2.5, intervalS: 60 }).travel(0, 2100);
    expect(outing.state.progressM).toBeCloseTo(2100, 0);
  });
});

describe('progress', () => {
  test('counts the lap that was run in a gap', () => {
    const { state } = new Outing(track, []).travel(0, 900).skipTime(120).reportAt(1380);
    expect(state.progressM).toBeCloseTo(1380, 0);
  });

  test('finds the return leg after a tunnel that hid the turnaround', () => {
    const { state } = new Outing(outAndBack, []).travel(0, 1800).skipTime(100).travel(2200, 2240);
    expect(state.progressM).toBeCloseTo(2240, 0);
  });

  test('stays on its leg through an hour-long stop nearer to the other leg', () => {
    const outing = new Outing(buildOutAndBack(2000, { gapM: 12 }), [], { noiseM: 4 });
    outing.travel(0, 1700).reportAt(1700, { eastM: 12, fixCount: 3600 });
    expect(getMaxErrorM(outing)).toBeLessThan(10);
  });

  test('stays on its leg when the athlete goes back 150 m', () => {
    const outing = new Outing(outAndBack, []).travel(0, 1500).travel(1500, 1350).travel(1350, 1600);
    expect(getMaxErrorM(outing)).toBeLessThan(10);
  });

  test('moves to the return leg after an early turn, and passes the skipped cues', () => {
    const outing = new Outing(outAndBack, buildCues(outAndBack, [2000, 3200]));
    outing.travel(0, 1400).travel(2600, 3300);
    expect(outing.eventLabels).toEqual(['passed 2000', 'cue 3200']);
  });

  test('continues after a shortcut between two legs', () => {
    const route = buildOutAndBack(2000, { gapM: 500 });
    const outing = new Outing(route, buildCues(route, [2000, 3800]));
    outing.travel(0, 1000).travelSideways(1000, 0, 500).travel(3500, 3900);
    expect(outing.eventLabels).toEqual(['off_course', 'on_course', 'passed 2000', 'cue 3800']);
  });

  test('ignores a later leg that a wrong turn crosses', () => {
    const route = buildOutAndBack(2000, { gapM: 300 });
    const outing = new Outing(route, []).travel(0, 1000);
    outing.travelSideways(1000, 0, 500).travelSideways(1000, 500, 0).travel(1000, 1200);
    expect(getMaxErrorM(outing)).toBeLessThan(10);
  });

  test('skips a tangle that the recording of the route made at a stop', () => {
    const tangle = Array.from({ length: 60 }, (_, index) => [8 * (index % 2), 500]);
    const route = buildRoute([[0, 0], ...tangle, [0, 500], [0, 1500]]);
    const outing = new Outing(route, buildCues(route, [1100])).travel(0, 500).travel(980, 1200);
    expect(outing.eventLabels).toEqual(['cue 1100']);
  });
});

describe('relocateProgress', () => {
  test('selects the pass nearest to the stated distance', () => {
    const outing = new Outing(track, []).travel(0, 300);
    outing.state = relocateProgress(outing.state, 1450);
    expect(outing.travel(300, 400).state.progressM).toBeCloseTo(1600, 0);
  });

  test('moves the join to the later lap on which the athlete really began', () => {
    const outing = new Outing(track, buildCues(track, [600])).travel(0, 300);
    outing.state = relocateProgress(outing.state, 1100);
    outing.travel(1100, 1150);
    expect(outing.state).toMatchObject({
      joinedAtM: expect.closeTo(800, 0),
      startCrossedAtMs: null,
    });
    expect(outing.events).toMatchObject([{ type: 'passed', isBeforeJoin: true }]);
  });

  test('restores the start time when a mistyped distance is corrected', () => {
    const { state } = new Outing(track, []).travel(0, 300);
    expect(relocateProgress(relocateProgress(state, 1500), 320).startCrossedAtMs).toBe(
      state.startCrossedAtMs,
    );
  });

  test('keeps the start time when it adds one lost lap', () => {
    const { state } = new Outing(track, []).travel(0, 900);
    expect(relocateProgress(state, 1300).startCrossedAtMs).toBe(state.startCrossedAtMs);
  });

  test('repeats no cue after a move back', () => {
    const outing = new Outing(track, buildCues(track, [600])).travel(0, 900);
    outing.state = relocateProgress(outing.state, 500);
    expect(outing.travel(500, 900).eventLabels).toEqual(['cue 600']);
  });
});

describe('resumeAfterPause', () => {
  test('adds no lap for a pause in one place', () => {
    const outing = new Outing(track, []).travel(0, 900).skipTime(100);
    outing.state = resumeAfterPause(outing.state, outing.timeMs);
    expect(outing.travel(900, 1000).state.progressM).toBeCloseTo(1000, 0);
  });

  test('follows an athlete who went on while paused', () => {
    const outing = new Outing(outAndBack, []).travel(0, 1000).skipTime(400);
    outing.state = resumeAfterPause(outing.state, outing.timeMs);
    expect(outing.travel(2600, 2700).state.progressM).toBeCloseTo(2700, 0);
  });
});

describe('getSpeedMps', () => {
  test('is null before any movement', () => {
    expect(getSpeedMps(new Outing(track, []).reportAt(0, { fixCount: 30 }).state)).toBeNull();
  });

  test('leaves stops out', () => {
    const outing = new Outing(outAndBack, []).travel(0, 800).reportAt(800, { fixCount: 300 });
    expect(getSpeedMps(outing.travel(800, 900).state)).toBeCloseTo(4, 1);
  });
});
