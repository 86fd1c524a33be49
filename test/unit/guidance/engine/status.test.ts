import { buildStraightRoute } from '@/test/support/builders';
import { buildCues, Outing } from '@/test/support/outing';
import { buildLaps, buildOutAndBack } from '@/test/support/routeShapes';

const route = buildStraightRoute(1000);

describe('off course', () => {
  test('is reported on the third fix that is more than 150 m from the route', () => {
    const outing = new Outing(route, []).travel(0, 300).reportAt(300, { eastM: 152, fixCount: 2 });
    expect(outing.eventLabels).toEqual([]);
    expect(outing.reportAt(300, { eastM: 152 }).eventLabels).toEqual(['off_course']);
  });

  test('is not reported within 150 m', () => {
    const outing = new Outing(route, []).travel(0, 300).travel(300, 900, { eastM: 148 });
    expect(outing.eventLabels).toEqual([]);
  });

  test('is reported once for noise around the boundary', () => {
    const outing = new Outing(route, [], { noiseM: 10 }).travel(0, 300);
    expect(outing.travel(300, 900, { eastM: 150 }).eventLabels).toEqual(['off_course']);
  });

  test('suspends a cue whose radius reaches the athlete, until they return', () => {
    const outing = new Outing(route, buildCues(route, [600], { radiusM: 200 })).travel(0, 200);
    outing.travelSideways(200, 0, 160).travel(200, 600, { eastM: 160 });
    expect(outing.eventLabels).toEqual(['off_course']);
    expect(outing.travelSideways(600, 160, 0).eventLabels).toEqual([
      'off_course',
      'on_course',
      'cue 600',
    ]);
  });
});

describe('the finish', () => {
  test('is reached slightly short of the last point', () => {
    const outing = new Outing(route, []).travel(0, 976);
    expect(outing.state.status).toEqual({ type: 'finished', finishedAtMs: outing.timeMs });
  });

  test('waits for a small cue on the line', () => {
    const outing = new Outing(route, buildCues(route, [1000], { radiusM: 20 })).travel(0, 1000);
    expect(outing.eventLabels).toEqual(['cue 1000', 'finished']);
  });

  test('passes the cues that did not fire', () => {
    const outing = new Outing(route, buildCues(route, [990], { radiusM: 20 })).travel(0, 1000, {
      eastM: 30,
    });
    expect(outing.eventLabels).toEqual(['passed 990', 'finished']);
  });

  test('is not reached by passing it 100 m away', () => {
    expect(new Outing(route, []).travel(0, 1000, { eastM: 100 }).eventLabels).toEqual([]);
  });

  test.each([
    [2500, 500],
    [2500, 1200],
    [10_000, 700],
    [10_000, 1900],
  ])('of a %d m out-and-back is not reached by a %d m warm-up', (legM, warmUpM) => {
    const route = buildOutAndBack(legM);
    const outing = new Outing(route, buildCues(route, [2200]), { noiseM: 6 });
    outing.travel(0, warmUpM).travel(warmUpM, 0).reportAt(0, { fixCount: 120 }).travel(0, 2300);
    expect(outing.eventLabels).toEqual(['cue 2200']);
  });

  test('is not reached by waiting on the line of a loop', () => {
    const outing = new Outing(buildLaps(2000, 1), [], { noiseM: 15 });
    expect(outing.reportAt(0, { fixCount: 3600 }).eventLabels).toEqual([]);
  });
});
