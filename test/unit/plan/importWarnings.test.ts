import { listImportWarnings } from '@/src/plan/import/warnings';
import { createFormatter } from '@/src/plan/units/format';
import { parseSegments, parseWithTrack, THREE_POINTS } from '@/test/support/gpxSnippets';

const listWarnings = (document) => listImportWarnings(document, createFormatter('metric'));
const writePoint = (lat) => `<trkpt lat="${lat}" lon="7.5"><ele>1</ele></trkpt>`;

test('a clean file has no warnings', () => {
  expect(listWarnings(parseSegments(THREE_POINTS))).toEqual([]);
});

test.each([
  ['1,200 points left out', parseSegments(THREE_POINTS + '<trkpt/>'.repeat(1200))],
  ['Elevation is missing at 1 point', parseSegments(THREE_POINTS.replace('100', ''))],
  ['No elevation in this file', parseSegments(THREE_POINTS.replace(/<ele>.*<\/ele>/g, ''))],
  ['1 waypoint left out', parseWithTrack('<wpt/>')],
  ['The track has a gap', parseSegments(THREE_POINTS, writePoint(46.01))],
])('warns "%s"', (expectedTitle, document) => {
  expect(listWarnings(document).map(({ title }) => title)).toEqual([expectedTitle]);
});

test('of several jumps, the longest is located', () => {
  const [warning] = listWarnings(parseSegments(THREE_POINTS, writePoint(46.01), writePoint(46.03)));
  expect(warning.message).toContain('The longest jump is 2.2 km, at 1.1 km.');
});
