import fc from 'fast-check';

import { planSchema } from '@/src/plan/plan';
import { GpxError } from '@/src/route/gpx/gpxError';
import { buildPlan } from '@/test/support/builders';
import {
  parseGpxText,
  parseSegments,
  THREE_POINTS,
  wrapInGpx,
  wrapInTrack,
} from '@/test/support/gpxSnippets';

const TRACK = wrapInTrack(THREE_POINTS, THREE_POINTS);
const VALID = wrapInGpx(
  `<wpt lat="46" lon="7"><name>A &amp; B</name></wpt>${TRACK}<!-- </gpx> -->`,
).trim();

function getRejectionReason(content) {
  try {
    parseGpxText(content);
    return null;
  } catch (error) {
    if (error instanceof GpxError) return error.reason;
    throw error;
  }
}

const repeatPoint = (count) => '<trkpt lat="46" lon="7"/>'.repeat(count);
const ENTITY_DOCTYPE = '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;&a;">]>';

test.each([
  ['an empty file', 'empty', ' \n'],
  ['plain text', 'not_gpx', 'Race notes'],
  ['another XML format', 'not_gpx', '<kml><Document/></kml>'],
  ['GPX inside another format', 'not_gpx', `<export><gpx>${TRACK}</gpx></export>`],
  ['a web page', 'web_page', '<!DOCTYPE html><html><body>Sign in</body></html>'],
  ['a missing end tag', 'malformed', VALID.replace('</trkseg>', '')],
  ['an unclosed point', 'malformed', VALID.replace('</trkpt>', '')],
  ['a stray end tag', 'malformed', VALID.replace('</trkpt>', '</trkpt></trkseg>')],
  ['two documents in one file', 'malformed', VALID + VALID],
  ['an empty root', 'no_points', '<gpx/>'],
  ['an empty track', 'no_points', wrapInGpx(wrapInTrack(''))],
  ['waypoints alone', 'waypoints_only', wrapInGpx('<wpt lat="46" lon="7"/>')],
  ['a single point', 'no_usable_points', wrapInGpx(wrapInTrack(repeatPoint(1)))],
  ['identical points', 'no_usable_points', wrapInGpx(wrapInTrack(repeatPoint(3)))],
  ['deep nesting', 'too_complex', wrapInGpx('<a>'.repeat(10_000) + '</a>'.repeat(10_000))],
  ['entity declarations', 'too_complex', `${ENTITY_DOCTYPE}<gpx><name>&b;</name>${TRACK}</gpx>`],
  ['200,001 other elements', 'too_complex', wrapInGpx('<a/>'.repeat(200_001))],
  ['megabytes of text', 'too_complex', wrapInGpx(`<name>${'x'.repeat(2_100_000)}</name>`)],
])('rejects %s as %s', (_description, expectedReason, content) => {
  expect(getRejectionReason(content)).toBe(expectedReason);
});

test('accepts megabytes of CDATA, such as an embedded picture', () => {
  const description = `<desc><![CDATA[${'x'.repeat(2_100_000)}]]></desc>`;
  expect(getRejectionReason(wrapInGpx(description + TRACK))).toBeNull();
});

test('accepts exactly 50,000 points', () => {
  expect(parseSegments(repeatPoint(49_997), THREE_POINTS).route.lat).toHaveLength(50_000);
});

test('stops at point 50,001 without parsing the rest', () => {
  const content = `<gpx><trk><trkseg>${repeatPoint(50_001)}<!-- never closed`;
  expect(getRejectionReason(content)).toBe('too_many_points');
});

test('rejects a file cut off at any offset after the root starts', () => {
  for (let length = VALID.indexOf('creator'); length < VALID.length; length++) {
    expect(getRejectionReason(VALID.slice(0, length))).toBe('malformed');
  }
});

test('any corruption ends in a storable route or a GpxError', () => {
  const insertion = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom(
      ...[
        '<',
        '>',
        '/>',
        '"',
        '&',
        '&#xD800;',
        '<!--',
        '<![CDATA[',
        '<!DOCTYPE',
        '<?',
        '1e999',
        '-',
      ],
      ...['<trkpt>', '<trkpt/>', '<rte>', '</trk>', '<wpt/>', '<__proto__/>', '<#text/>', '<:@/>'],
    ),
  );
  const edits = fc.array(fc.tuple(fc.nat(VALID.length), fc.nat(12), insertion), { maxLength: 4 });
  const applyEdit = (bytes, [offset, deleteCount, inserted]) =>
    Buffer.concat([
      bytes.subarray(0, offset),
      Buffer.from(inserted),
      bytes.subarray(offset + deleteCount),
    ]);

  fc.assert(
    fc.property(edits, (editList) => {
      const bytes = editList.reduce(applyEdit, Buffer.from(VALID));
      if (getRejectionReason(bytes) !== null) return;
      const { route } = parseGpxText(bytes);
      expect(route.cumDistM.every(Number.isFinite)).toBe(true);
      expect(planSchema.safeParse(buildPlan(route)).success).toBe(true);
    }),
    { numRuns: 3000 },
  );
});
