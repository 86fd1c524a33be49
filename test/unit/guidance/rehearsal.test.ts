import fc from 'fast-check';

import { advanceRehearsal, createRehearsal, isRehearsalComplete } from '@/src/guidance/rehearsal';
import { buildCue, buildPlan, buildRoute, buildStraightRoute } from '@/test/support/builders';

const LAP = [
  [0, 300],
  [300, 300],
  [300, 0],
  [0, 0],
];
const ROUTES = {
  'a straight course': buildStraightRoute(3600),
  'an out-and-back': buildRoute([
    [0, 0],
    [0, 1800],
    [0, 0],
  ]),
  'three laps': buildRoute([[0, 0], ...LAP, ...LAP, ...LAP]),
};

function listAlerts(route, planOverrides, maxAdvanceM?) {
  const context = { plan: buildPlan(route, planOverrides), route, units: 'metric' };
  const alerts = [];
  let rehearsal = createRehearsal();
  while (!isRehearsalComplete(context, rehearsal)) {
    rehearsal = advanceRehearsal(context, rehearsal, maxAdvanceM);
    if (rehearsal.alert) alerts.push(rehearsal.alert);
  }
  return alerts;
}

test.each(Object.entries(ROUTES))('plays each cue exactly once on %s', (_, route) => {
  const distances = fc.uniqueArray(fc.integer({ min: 0, max: 3600 }), { maxLength: 8 });
  fc.assert(
    fc.property(distances, fc.constantFrom(9, 400, Infinity), (distancesM, maxAdvanceM) => {
      const cues = [...distancesM]
        .sort((a, b) => a - b)
        .map((distanceM) => buildCue(route, distanceM, { radiusM: 20 }));
      const cueIds = listAlerts(route, { cues }, maxAdvanceM).map((alert) => alert.cueId);
      expect(cueIds).toEqual(cues.map((cue) => cue.id));
    }),
    { numRuns: 25 },
  );
});

test('plays a reminder before its cue', () => {
  const route = ROUTES['a straight course'];
  const alerts = listAlerts(route, { cues: [buildCue(route, 1000, { kind: 'hazard' })] });
  expect(alerts.map((alert) => alert.delivery.pattern)).toEqual(['reminder', 'urgent']);
});

test('fills the time facts from the goal time', () => {
  const route = ROUTES['a straight course'];
  const cues = [buildCue(route, 1800, { facts: ['elapsed_time'] })];
  const [alert] = listAlerts(route, { cues, goalTimeS: 1200 });
  expect(alert.delivery.facts).toEqual([expect.stringContaining('10 min')]);
});
