import { buildRoute, buildStraightRoute } from '@/test/support/builders';
import { buildCues, Outing } from '@/test/support/outing';
import { buildLaps, buildOutAndBack } from '@/test/support/routeShapes';

const straight = buildStraightRoute(21_000);
/** Its positions at 3 km and 18 km coincide. */
const outAndBack = buildOutAndBack(10_500);
const laps = buildLaps(3000, 3);

describe('the first fix', () => {
  test.each([0, 300, 10_000, 21_000])('fires a cue at %d m from 30 m away', (distanceM) => {
    const outing = new Outing(straight, buildCues(straight, [distanceM]));
    expect(outing.reportAt(distanceM, { eastM: 30 }).eventLabels).toEqual([`cue ${distanceM}`]);
  });

  test('selects the earliest pass', () => {
    const outing = new Outing(outAndBack, buildCues(outAndBack, [3000, 18_000]));
    expect(outing.reportAt(18_000).eventLabels).toEqual(['cue 3000']);
  });

  test('is not overruled by noise while the athlete stands', () => {
    const outing = new Outing(outAndBack, buildCues(outAndBack, [18_000]), { noiseM: 10 });
    expect(outing.reportAt(3000, { fixCount: 600 }).eventLabels).toEqual([]);
  });

  test('is overruled by the direction of travel, which also corrects joinedAtM', () => {
    const outing = new Outing(outAndBack, buildCues(outAndBack, [9000])).travel(18_000, 18_250);
    expect(outing.state.joinedAtM).toBeCloseTo(18_000, 0);
    expect(outing.events).toMatchObject([{ type: 'passed', isBeforeJoin: true }]);
  });
});

describe('a stated start', () => {
  test('selects the pass nearest to it', () => {
    const { state } = new Outing(outAndBack, [], { startM: 17_500 }).reportAt(18_000);
    expect(state.progressM).toBeCloseTo(18_000, 0);
  });

  test('is disregarded when no pass is near it', () => {
    const { state } = new Outing(outAndBack, [], { startM: 15_000 }).reportAt(0);
    expect(state.progressM).toBe(0);
  });
});

describe('before the start', () => {
  const cues = buildCues(laps, [20, 2900, 8900], { radiusM: 200 });

  test.each([40, 120, 450])(
    'nothing happens in a pen %d m back on the closing stretch',
    (backM) => {
      const outing = new Outing(laps, cues, { noiseM: 7 }).reportAt(3000 - backM, {
        fixCount: 600,
      });
      expect(outing.state.status).toEqual({ type: 'before_start' });
      expect(outing.events).toEqual([]);
    },
  );

  test('covers a pen on a part of the course that leads past the start line', () => {
    const route = buildRoute([
      [0, 0],
      [0, 500],
      [500, 500],
      [500, -100],
      [-3000, -100],
    ]);
    expect(new Outing(route, []).reportAt(2100).state.status).toEqual({ type: 'before_start' });
  });

  test('applies again when the athlete walks from the line back to the pen', () => {
    const { state } = new Outing(laps, []).travel(3000, 2700);
    expect(state).toMatchObject({ status: { type: 'before_start' }, startCrossedAtMs: null });
  });

  test('adds no lap when a fix in the pen drifts onto the opening stretch', () => {
    const outing = new Outing(buildLaps(400, 5), [], { intervalS: 4 }).reportAt(340).reportAt(60);
    expect(outing.travel(340, 550).state.progressM).toBeCloseTo(150, 0);
  });

  test('shows a position off the route at once, without an event', () => {
    const outing = new Outing(straight, []).reportAt(0, { eastM: 400, fixCount: 10 });
    expect(outing.steps[0].state.status).toEqual({ type: 'off_route_before_joining' });
    expect(outing.events).toEqual([]);
  });
});

describe('startCrossedAtMs', () => {
  test('is the time of leaving the line, not of arriving at it', () => {
    const outing = new Outing(laps, []).travel(2900, 3000).reportAt(0, { fixCount: 120 });
    const departureMs = outing.timeMs;
    expect(outing.travel(8, 3200).state.startCrossedAtMs).toBe(departureMs);
  });

  test.each([8, 40, 85])('excludes a noisy wait %d m past the first point', (penM) => {
    const outing = new Outing(straight, [], { noiseM: 8 }).reportAt(penM, { fixCount: 900 });
    const departureMs = outing.timeMs;
    const { startCrossedAtMs } = outing.travel(penM, 500).state;
    expect(Math.abs(startCrossedAtMs - departureMs)).toBeLessThan(30_000);
  });

  test('does not advance during a slow walk from the line', () => {
    const { state } = new Outing(straight, [], { speedMps: 0.8 }).travel(20, 300);
    expect(state.startCrossedAtMs).toBe(1000);
  });

  test('restarts after a warm-up along the route', () => {
    const outing = new Outing(straight, []).travel(0, 800).travel(800, 0);
    expect(outing.state.startCrossedAtMs).toBe(outing.timeMs);
  });

  test('is kept when the athlete turns back after 2.5 km', () => {
    const outing = new Outing(laps, []).travel(0, 2500);
    const { startCrossedAtMs } = outing.state;
    expect(outing.travel(2500, 0).travel(3000, 2900).state.startCrossedAtMs).toBe(startCrossedAtMs);
  });

  test('is null after joining mid-course', () => {
    expect(new Outing(straight, []).travel(5000, 5200).state.startCrossedAtMs).toBeNull();
  });
});
