import fc from 'fast-check';

import {
  decodePlanExtension,
  encodePlanExtension,
  restorePlan,
} from '@/src/export/gpx/planExtension';
import { writeGpx } from '@/src/export/gpx/writeGpx';
import { buildPlan, buildStraightRoute } from '@/test/support/builders';
import { buildDetailedPlan, buildPlanWithText, omitIdentity } from '@/test/support/detailedPlan';
import { parseGpxText } from '@/test/support/gpxSnippets';

function exportAndRestore(context) {
  const { route, planExtension } = parseGpxText(writeGpx(context));
  const { value } = decodePlanExtension(planExtension, route);
  let idCount = 0;
  return restorePlan(buildPlan(route), value, route, () => `new-${++idCount}`);
}

function decodeEdited(editRecord) {
  const { plan, route } = buildDetailedPlan();
  const record = JSON.parse(encodePlanExtension(plan));
  editRecord(record);
  return decodePlanExtension(JSON.stringify(record), route);
}

test('importing an export gives the same plan', () => {
  const context = buildDetailedPlan();
  expect(omitIdentity(exportAndRestore(context))).toEqual(omitIdentity(context.plan));
});

test('any text survives the round trip', () => {
  const character = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('<', '&lt;', ']]>', '"', '\\', '\r\n', '\0', '\u0085', '\ud800'),
  );
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 9 }), (text) => {
      const context = buildPlanWithText(`a${text}z`);
      expect(omitIdentity(exportAndRestore(context))).toEqual(omitIdentity(context.plan));
    }),
  );
});

test('cues, series and the metric alert get new ids', () => {
  const { cues, series, metricAlert } = exportAndRestore(buildDetailedPlan());
  const ids = [...cues, ...series, metricAlert].map(({ id }) => id);
  expect(ids.sort()).toEqual(['new-1', 'new-2', 'new-3', 'new-4', 'new-5']);
});

test('cues stay linked to their series', () => {
  const { cues, series } = exportAndRestore(buildDetailedPlan());
  expect(cues.map((cue) => cue.seriesId)).toEqual([series[0].id, null, series[0].id]);
});

test('a link to a missing series is dropped', () => {
  const { cues } = exportAndRestore(buildDetailedPlan({ series: [] }));
  expect(cues.map((cue) => cue.seriesId)).toEqual([null, null, null]);
});

test("a file cannot set the plan's id", () => {
  expect(decodeEdited(({ data }) => (data.id = 'plan-1')).value).not.toHaveProperty('id');
});

test('cues are put in course order', () => {
  const { value } = decodeEdited(({ data }) => data.cues.reverse());
  expect(value.cues.map((cue) => cue.title)).toEqual(['Gel 1', 'Boathouse', 'Gel 2']);
});

test.each([
  ['a later version', 'newer_version', (record) => (record.version = 2)],
  ['an unknown kind', 'damaged', ({ data }) => (data.cues[0].kind = 'photo')],
  ['a radius out of range', 'damaged', ({ data }) => (data.cues[0].radiusM = 5000)],
  ['101 cues', 'damaged', ({ data }) => (data.cues = Array(101).fill(data.cues[0]))],
  ['an absurd goal time', 'damaged', ({ data }) => (data.goalTimeS = 1e300)],
  ['an absurd cutoff', 'damaged', ({ data }) => (data.cues[1].action.cutoff.elapsedS = 1e300)],
])('an extension with %s is %s', (_description, expectedStatus, editRecord) => {
  expect(decodeEdited(editRecord)).toEqual({ status: expectedStatus });
});

test.each([
  ['', 'absent'],
  ['{"version":1,"da', 'damaged'],
])('the text %j is %s', (text, expectedStatus) => {
  expect(decodePlanExtension(text, buildStraightRoute(100))).toEqual({ status: expectedStatus });
});

test('an extension whose cues are not on the track is route_changed', () => {
  const text = encodePlanExtension(buildDetailedPlan().plan);
  expect(decodePlanExtension(text, buildStraightRoute(4000))).toEqual({ status: 'route_changed' });
});
