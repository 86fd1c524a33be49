import fc from 'fast-check';

import { transferCues } from '@/src/plan/replaceRoute/cueTransfer';
import { buildCue, buildRoute, buildStraightRoute } from '@/test/support/builders';
import {
  buildLaps,
  buildOutAndBack,
  fractionArbitrary,
  routeArbitrary,
} from '@/test/support/routeShapes';

/** The status and the new distance in whole meters of a cue at each of `distancesM`. */
function transferDistances(oldRoute, newRoute, distancesM) {
  const cues = distancesM.map((distanceM) => buildCue(oldRoute, distanceM));
  return transferCues(cues, { oldRoute, newRoute }).map(
    ({ status, newCue }) => `${status} ${Math.round(newCue.distanceFromStartM)}`,
  );
}

/** Builds a route from "eastM,northM" pairs. */
const buildPath = (text) =>
  buildRoute(
    text.split(' ').map((pair) => pair.split(',').map(Number)),
    { lat: 0, lon: 7 },
  );

test('cues after a detour keep their coordinate at a greater distance', () => {
  const detour = buildPath('0,0 0,2000 500,2000 500,4000 0,4000 0,8000');
  expect(transferDistances(buildPath('0,0 0,8000'), detour, [1000, 6000])).toEqual([
    'unchanged 1000',
    'shifted 7000',
  ]);
});

test('a cue moves onto a diversion within 200 m', () => {
  const diversion = buildPath('0,0 0,2000 150,2000 150,4000 0,4000 0,8000');
  expect(transferDistances(buildPath('0,0 0,8000'), diversion, [3000])).toEqual(['moved 3150']);
});

test('a bypassed cue is unmatched, and keeps its distance from the cue before it', () => {
  const detour = buildPath('0,-300 0,2000 500,2000 500,4000 0,4000 0,8000');
  expect(transferDistances(buildPath('0,0 0,8000'), detour, [1000, 3000])).toEqual([
    'shifted 1300',
    'unmatched 3300',
  ]);
});

test('cues keep their leg when the turnaround moves', () => {
  expect(transferDistances(buildOutAndBack(5000), buildOutAndBack(9000), [4000, 6000])).toEqual([
    'unchanged 4000',
    'shifted 14000',
  ]);
});

test('a cue follows its own leg although the other leg is now nearer', () => {
  const newRoute = buildPath('0,0 0,5000 80,5000 80,0');
  expect(transferDistances(buildPath('0,0 0,5000 0,0'), newRoute, [8000])).toEqual(['moved 8080']);
});

test('a cue keeps its leg where a new bend points the other way', () => {
  const oldRoute = buildPath('0,0 0,2000 0,0');
  const newRoute = buildPath('0,0 -300,0 -300,1300 0,1300 0,700 300,700 0,700 0,1300');
  expect(transferDistances(oldRoute, newRoute, [1000])).toEqual(['shifted 2200']);
});

test('a cue on a removed return leg does not land on the outward leg', () => {
  const loop = buildPath('0,0 0,5000 1000,5000 1000,0');
  expect(transferDistances(buildPath('0,0 0,5000 0,0'), loop, [8000])).toEqual(['unmatched 8000']);
});

test('a cue keeps its lap when a long approach is added', () => {
  const laps = '0,0' + ' 0,500 500,500 500,0 0,0'.repeat(3);
  expect(transferDistances(buildPath(laps), buildPath(`0,-1700 ${laps}`), [2750])).toEqual([
    'shifted 4450',
  ]);
});

test('a cue keeps its lap when the added approach is exactly one lap long', () => {
  const laps = '0,0' + ' 0,500 500,500 500,0 0,0'.repeat(3);
  expect(transferDistances(buildPath(laps), buildPath(`0,-2000 ${laps}`), [2750])).toEqual([
    'shifted 4750',
  ]);
});

test.each([400, 5000])('a cue on a removed lap of %d m is unmatched', (lapM) => {
  expect(
    transferDistances(buildLaps(lapM, 4), buildLaps(lapM, 2), [1.5 * lapM, 2.5 * lapM]),
  ).toEqual([`unchanged ${1.5 * lapM}`, `unmatched ${2 * lapM}`]);
});

test("a cue at a loop's finish stays there when the start moves", () => {
  const loop = '0,2000 2000,2000 2000,-500 0,-500 0,0';
  expect(transferDistances(buildPath(`0,0 ${loop}`), buildPath(`0,700 ${loop}`), [8990])).toEqual([
    'shifted 8290',
  ]);
});

test('cues keep their coordinate on a reversed course', () => {
  expect(transferDistances(buildPath('0,0 0,8000'), buildPath('0,8000 0,0'), [1000, 3000])).toEqual(
    ['shifted 7000', 'shifted 5000'],
  );
});

test.each([
  ['nutrition', 3000, true],
  ['nutrition', 7000, false],
  ['hazard', 3000, false],
  ['aid_station', 3000, false],
])('an unmatched %s cue at %d m of a 5 km route has isKept %s', (kind, distanceM, isKept) => {
  const change = { oldRoute: buildStraightRoute(8000), newRoute: buildPath('0,0 0,5000') };
  const cues = [buildCue(change.oldRoute, distanceM, { kind })];
  expect(transferCues(cues, change)).toMatchObject([{ status: 'unmatched', isKept }]);
});

test('replacing any route with itself changes no cue', () => {
  fc.assert(
    fc.property(routeArbitrary, fractionArbitrary, (route, fraction) => {
      const cue = buildCue(route, fraction * route.distanceM);
      expect(transferCues([cue], { oldRoute: route, newRoute: route })).toMatchObject([
        { status: 'unchanged', newCue: cue },
      ]);
    }),
  );
});
