import { getCueOutcome, markCuePassed } from '@/src/guidance/engine';
import { buildStraightRoute } from '@/test/support/builders';
import { buildCues, Outing } from '@/test/support/outing';
import { buildLaps, buildOutAndBack } from '@/test/support/routeShapes';

const route = buildStraightRoute(3000);
const [cue] = buildCues(route, [500]);

describe('a cue', () => {
  test('fires once, on the first fix within its radius', () => {
    const { events } = new Outing(route, [cue]).travel(0, 1000);
    expect(events).toMatchObject([{ type: 'cue', cueId: '500', trueM: 452 }]);
  });

  test('does not fire again when the athlete returns to it', () => {
    const outing = new Outing(route, [cue]).travel(0, 650).travel(650, 400).travel(400, 650);
    expect(outing.eventLabels).toEqual(['cue 500']);
  });

  test('fires from a parallel path that its radius reaches', () => {
    const outing = new Outing(route, [{ ...cue, radiusM: 200 }]).travel(0, 100);
    outing.travelSideways(100, 0, 140).travel(100, 800, { eastM: 140 });
    expect(outing.eventLabels).toEqual(['cue 500']);
  });

  test('is passed when no fix comes within its radius', () => {
    const outing = new Outing(route, [cue]).travel(0, 1000, { eastM: 60 });
    expect(outing.eventLabels).toEqual(['passed 500']);
    expect(getCueOutcome(outing.state, cue)).toEqual({
      type: 'passed',
      timeMs: outing.events[0].timeMs,
    });
  });

  test('is reported as passed after markCuePassed, and cannot fire again', () => {
    const outing = new Outing(route, [cue]).reportAt(500);
    outing.state = markCuePassed(outing.state, cue);
    expect(outing.reportAt(500).eventLabels).toEqual(['cue 500']);
    expect(getCueOutcome(outing.state, cue)).toEqual({ type: 'passed', timeMs: 1000 });
  });
});

describe('a passed cue', () => {
  test('reports how far behind it lies after a tunnel', () => {
    const { events } = new Outing(route, [cue]).travel(0, 400).skipTime(70).reportAt(680);
    expect(events).toMatchObject([
      { type: 'passed', behindM: expect.closeTo(180, 0), isBeforeJoin: false },
    ]);
  });

  test('is flagged when it lies before where the athlete joined', () => {
    const { events } = new Outing(route, [cue]).reportAt(1000);
    expect(events).toMatchObject([{ type: 'passed', isBeforeJoin: true }]);
  });

  test('fires when the athlete goes back to it', () => {
    const outing = new Outing(route, [cue]).travel(0, 400).skipTime(70).travel(680, 500);
    expect(outing.eventLabels).toEqual(['passed 500', 'cue 500']);
  });

  test.each([
    ['lap', buildLaps(1000, 3)],
    ['leg', buildOutAndBack(1000)],
  ])('does not fire on a later %s', (_name, repeatingRoute) => {
    const outing = new Outing(repeatingRoute, buildCues(repeatingRoute, [500]));
    outing.travel(0, 400).skipTime(70).travel(680, 1900);
    expect(outing.eventLabels).toEqual(['passed 500']);
  });
});

describe('a reminder', () => {
  const cues = [{ ...cue, repeatReminder: true }];

  test('comes once, 200 m before its cue', () => {
    const { events } = new Outing(route, cues).travel(1, 1001);
    expect(events).toMatchObject([{ type: 'reminder', trueM: 301 }, { type: 'cue' }]);
  });

  test('reports the true distance after a gap', () => {
    const { events } = new Outing(route, cues).travel(0, 200).skipTime(45).reportAt(380);
    expect(events).toMatchObject([{ type: 'reminder', aheadM: expect.closeTo(120, 0) }]);
  });

  test('is omitted when its cue is due on the same fix', () => {
    const outing = new Outing(route, cues).travel(0, 200).skipTime(65).travel(460, 600);
    expect(outing.eventLabels).toEqual(['cue 500']);
  });

  test('is omitted when its point lies before where the athlete joined', () => {
    expect(new Outing(route, cues).travel(320, 600).eventLabels).toEqual(['cue 500']);
  });
});

describe('a cue edited during the session', () => {
  const movedCues = buildCues(route, [900], { id: cue.id });

  test('fires if added ahead, and is passed if added behind', () => {
    const outing = new Outing(route, []).travel(0, 700);
    outing.course = { route, cues: buildCues(route, [500, 900]) };
    expect(outing.travel(700, 1000).eventLabels).toEqual(['passed 500', 'cue 900']);
  });

  test('stays fired when moved ahead', () => {
    const outing = new Outing(route, [cue]).travel(0, 700);
    outing.course = { route, cues: movedCues };
    expect(outing.travel(700, 1000).eventLabels).toEqual(['cue 500']);
  });

  test('is pending again when moved ahead after it was passed', () => {
    const { state } = new Outing(route, [cue]).travel(0, 700, { eastM: 60 });
    expect(getCueOutcome(state, movedCues[0])).toEqual({ type: 'pending' });
  });
});
