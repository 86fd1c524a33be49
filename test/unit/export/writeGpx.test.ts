import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';

import { writeGpx } from '@/src/export/gpx/writeGpx';
import { CUE_KINDS } from '@/src/plan/cue';
import { createRoute } from '@/src/route/route';
import { buildCue, buildPlan } from '@/test/support/builders';
import { buildDetailedPlan, buildPlanWithText, MARKUP_TEXT } from '@/test/support/detailedPlan';
import { parseGpxText } from '@/test/support/gpxSnippets';
import { routeArbitrary } from '@/test/support/routeShapes';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';

/** Parses the export strictly, with a parser that the importer does not use. */
function exportRootElement(context) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(writeGpx(context), 'text/xml').documentElement;
}

const listChildNames = (element) => Array.from(element.children, (child) => child.localName);
const listTexts = (root, name) =>
  Array.from(root.getElementsByTagName(name), (element) => element.textContent);
const exportRoute = (route) => writeGpx({ plan: buildPlan(route), route, units: 'metric' });

test('the root is GPX 1.1, with its children in schema order', () => {
  const root = exportRootElement(buildDetailedPlan());
  expect([root.namespaceURI, root.getAttribute('version')]).toEqual([GPX_NAMESPACE, '1.1']);
  expect(listChildNames(root)).toEqual(['metadata', 'wpt', 'wpt', 'wpt', 'trk', 'extensions']);
});

test.each([
  ['metadata', ['name', 'time']],
  ['wpt', ['ele', 'name', 'desc', 'sym', 'type']],
  ['trk', ['name', 'type', 'trkseg']],
])('the children of <%s> are in schema order', (name, expectedNames) => {
  const [element] = exportRootElement(buildDetailedPlan()).getElementsByTagName(name);
  expect(listChildNames(element)).toEqual(expectedNames);
});

test('the extension is outside the GPX namespace', () => {
  const root = exportRootElement(buildDetailedPlan());
  expect(root.getElementsByTagNameNS('urn:cueline:plan', 'CuelinePlan')).toHaveLength(1);
});

test('each kind of cue has its own waypoint type', () => {
  const { route } = buildDetailedPlan();
  const cues = CUE_KINDS.map((kind, index) => buildCue(route, 1000 * index, { kind }));
  const { waypoints } = parseGpxText(writeGpx(buildDetailedPlan({ cues })));
  expect(waypoints.map(({ type }) => type)).toEqual([
    'FOOD',
    'WATER',
    'AID STATION',
    'GEAR',
    'DANGER',
    'GENERIC',
  ]);
});

test("a waypoint has its cue's position, title and alert text", () => {
  const context = buildDetailedPlan();
  expect(parseGpxText(writeGpx(context)).waypoints[0]).toMatchObject({
    lat: context.plan.cues[0].lat,
    lon: context.plan.cues[0].lon,
    name: 'Gel 1',
    description: 'Take 1 gel. 25 g carbs. Left pocket. 7.0 km to go.',
  });
});

test('numbers have no exponent, and longitude 180 is written as -180', () => {
  const route = createRoute({
    lat: Float64Array.of(2e-7, 0.01),
    lon: Float64Array.of(180, 179.99),
    eleM: Float64Array.of(-5e-9, NaN),
  });
  expect(exportRoute(route)).toContain(
    '<trkpt lat="0.000000200000000" lon="-180"><ele>-0.000000005000000</ele></trkpt>',
  );
});

test('markup in a name stays text', () => {
  const root = exportRootElement(buildPlanWithText(MARKUP_TEXT));
  expect(listTexts(root, 'name')).toEqual(Array(5).fill(MARKUP_TEXT));
});

test('characters that XML forbids are replaced', () => {
  const root = exportRootElement(buildPlanWithText('a\u0000b\ud800c🏔'));
  expect(listTexts(root, 'name')[0]).toBe('a?b?c🏔');
});

test('any route is imported again exactly', () => {
  fc.assert(
    fc.property(routeArbitrary, (route) => {
      expect(parseGpxText(exportRoute(route)).route).toEqual(route);
    }),
  );
});
