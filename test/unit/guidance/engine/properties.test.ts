import fc from 'fast-check';

import {
  createEngineState,
  engineStateSchema,
  getCueOutcome,
  relocateProgress,
  stepEngine,
} from '@/src/guidance/engine';
import { sortCues } from '@/src/plan/cue';
import { getDistanceM, offsetCoordinate } from '@/src/route/geo';
import { getPositionAt } from '@/src/route/route';
import { buildCue } from '@/test/support/builders';
import { Outing } from '@/test/support/outing';
import { fractionArbitrary, routeArbitrary } from '@/test/support/routeShapes';

const cueArbitrary = fc.record({
  fraction: fractionArbitrary,
  radiusM: fc.integer({ min: 20, max: 200 }),
  repeatReminder: fc.boolean(),
});

const courseArbitrary = fc
  .tuple(routeArbitrary, fc.array(cueArbitrary, { minLength: 5, maxLength: 30 }))
  .map(([route, cueFields]) => {
    const cues = cueFields.map(({ fraction, ...fields }, index) =>
      buildCue(route, fraction * route.distanceM, { ...fields, id: `cue-${index}` }),
    );
    return { route, cues: sortCues(cues) };
  });

/** Runs of fixes from arbitrary positions, in either direction, whose times may go backward. */
const runsArbitrary = fc.array(
  fc.record({
    fraction: fractionArbitrary,
    speedMps: fc.integer({ min: -20, max: 20 }),
    eastM: fc.oneof(fc.constant(0), fc.integer({ min: -300, max: 300 })),
    accuracyM: fc.constantFrom(5, 20, 50, 80, null),
    gapS: fc.integer({ min: -30, max: 300 }),
    fixCount: fc.integer({ min: 1, max: 20 }),
    isRelocated: fc.boolean(),
  }),
  { maxLength: 30, size: 'max' },
);

function restoreState(state) {
  return engineStateSchema.parse(JSON.parse(JSON.stringify(state)));
}

/** Returns every event with its fix. `prepareState` is applied before each fix. */
function replayRuns(course, runs, prepareState = (state) => state) {
  const events = [];
  let state = createEngineState({ startedAtMs: 0 });
  let timeMs = 0;
  for (const { fraction, speedMps, eastM, accuracyM, gapS, fixCount, isRelocated } of runs) {
    const fromM = fraction * course.route.distanceM;
    if (isRelocated) state = relocateProgress(state, fromM);
    timeMs += 1000 * gapS;
    for (let index = 0; index < fixCount; index++) {
      timeMs += 1000;
      const position = getPositionAt(course.route, fromM + speedMps * index);
      const fix = { ...offsetCoordinate(position, eastM, 0), timeMs, accuracyM };
      const result = stepEngine(course, prepareState(state), fix);
      state = result.state;
      events.push(...result.events.map((event) => ({ ...event, fix })));
    }
  }
  return events;
}

describe('under any order of fixes', () => {
  test('emits each event of a cue at most once, across restarts', () => {
    fc.assert(
      fc.property(courseArbitrary, runsArbitrary, (course, runs) => {
        const labels = replayRuns(course, runs, restoreState)
          .filter(({ cueId }) => cueId)
          .map(({ type, cueId }) => `${type} ${cueId}`);
        expect(labels).toEqual([...new Set(labels)]);
      }),
    );
  });

  test('emits the same events with and without restarts', () => {
    fc.assert(
      fc.property(courseArbitrary, runsArbitrary, (course, runs) => {
        expect(replayRuns(course, runs, restoreState)).toEqual(replayRuns(course, runs));
      }),
    );
  });

  test('fires a cue only on an accurate fix within its radius', () => {
    fc.assert(
      fc.property(courseArbitrary, runsArbitrary, (course, runs) => {
        const cueEvents = replayRuns(course, runs).filter(({ type }) => type === 'cue');
        for (const { cueId, fix } of cueEvents) {
          const cue = course.cues.find(({ id }) => id === cueId);
          expect(fix.accuracyM).toBeLessThanOrEqual(50);
          expect(getDistanceM(fix, cue)).toBeLessThanOrEqual(cue.radiusM);
        }
      }),
    );
  });
});

describe('on any route', () => {
  test('leaves no cue pending far behind the athlete', () => {
    fc.assert(
      fc.property(courseArbitrary, ({ route, cues }) => {
        const { state } = new Outing(route, cues, { intervalS: 8 }).travel(0, route.distanceM);
        const outcomeTypes = cues
          .filter((cue) => cue.distanceFromStartM + cue.radiusM + 100 < route.distanceM)
          .map((cue) => getCueOutcome(state, cue).type);
        expect(outcomeTypes).not.toContain('pending');
      }),
      { numRuns: 40 },
    );
  });
});
