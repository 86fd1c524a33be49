import { parseGpx } from '@/src/route/gpx/parseGpx';
import {
  parseGpxText,
  parseSegments,
  parseWithTrack,
  THREE_POINTS,
  wrapInGpx,
  wrapInTrack,
} from '@/test/support/gpxSnippets';

const ROUTE = '<rte><name>Route</name><rtept lat="1" lon="2"/><rtept lat="3" lon="4"/></rte>';

describe('points', () => {
  test('reads position, elevation and distance', () => {
    const { route } = parseSegments(THREE_POINTS);
    expect([...route.lat]).toEqual([46, 46.001, 46.002]);
    expect([...route.lon]).toEqual([7.5, 7.5, 7.5]);
    expect([...route.eleM]).toEqual([100, 110.5, 120]);
    expect(route.distanceM).toBeCloseTo(222.39, 2);
  });

  test('prefers track points to route points', () => {
    expect(parseWithTrack(ROUTE).route.lat[0]).toBe(46);
  });

  test('uses route points when the track is empty', () => {
    expect([...parseGpxText(wrapInGpx(ROUTE + wrapInTrack(''))).route.lat]).toEqual([1, 3]);
  });

  test('joins segments and tracks in file order', () => {
    const track = wrapInTrack(
      '<trkpt lat="45.998" lon="7.5"/>',
      '',
      '<trkpt lat="45.999" lon="7.5"/>',
    );
    expect([...parseWithTrack(track).route.lat]).toEqual([45.998, 45.999, 46, 46.001, 46.002]);
  });

  test.each([
    'lat="undefined" lon="7.5"',
    'lat="" lon=""',
    'lat="46.003"',
    'lat="91" lon="7.5"',
    'lat="46" lon="181"',
    'lat="0.0" lon="0.0"',
    '',
  ])('leaves out and counts <trkpt %s/>', (attributes) => {
    const { route, skippedPointCount } = parseSegments(`<trkpt ${attributes}/>${THREE_POINTS}`);
    expect(route.lat).toHaveLength(3);
    expect(skippedPointCount).toBe(1);
  });

  test('keeps 0, 0 on a course that is really there', () => {
    const { route } = parseSegments('<trkpt lat="0" lon="0"/><trkpt lat="0" lon="0.01"/>');
    expect(route.distanceM).toBeCloseTo(1111.95, 2);
  });

  test.each([
    ['', NaN],
    ['<ele/>', NaN],
    ['<ele />', NaN],
    ['<ele> </ele>', NaN],
    ['<ele>nan</ele>', NaN],
    ['<ele>-32768</ele>', NaN],
    ['<elevation>5</elevation>', NaN],
    ['<ele>0</ele>', 0],
    ['<ele>-412.5</ele>', -412.5],
    ['<ele>1.2E3</ele>', 1200],
    ['<ele><![CDATA[35]]></ele>', 35],
    ['<!-- <ele>1</ele> --><ele>2</ele>', 2],
  ])('reads the elevation in "%s" as %d', (content, expectedM) => {
    const { route } = parseSegments(
      `<trkpt lat="45.999" lon="7.5">${content}</trkpt>${THREE_POINTS}`,
    );
    expect(route.eleM[0]).toBe(expectedM);
  });
});

describe('jumps', () => {
  test('reports a joint of over 500 m', () => {
    const { jumps } = parseSegments(THREE_POINTS, '<trkpt lat="46.007" lon="7.5"/>');
    expect(jumps).toEqual([{ fromM: expect.closeTo(222.4, 1), lengthM: expect.closeTo(556, 0) }]);
  });

  test('does not report a shorter joint', () => {
    expect(parseSegments(THREE_POINTS, '<trkpt lat="46.006" lon="7.5"/>').jumps).toEqual([]);
  });

  test('does not report a long step inside a segment', () => {
    expect(parseSegments(`${THREE_POINTS}<trkpt lat="46.1" lon="7.5"/>`, '').jumps).toEqual([]);
  });
});

describe('name', () => {
  test.each([
    ['the metadata', `<metadata><name>Metadata</name></metadata>${ROUTE}`, 'Metadata'],
    ['the GPX 1.0 root', `<name>Root</name>${ROUTE}`, 'Root'],
    ['the first named track', '<trk><name/></trk><trk><name>Track</name></trk>', 'Track'],
    ['the route', ROUTE, 'Route'],
    ['nowhere else', '<metadata><author><name>Author</name></author></metadata>', ''],
  ])('comes from %s', (_source, content, expectedName) => {
    expect(parseWithTrack(content).name).toBe(expectedName);
  });

  test.each([
    ['Fell &amp; Dale', 'Fell & Dale'],
    ['Fell & Dale', 'Fell & Dale'],
    ['Cr&#234;te d&#xE9;fi &#x1F3D4;', 'Crête défi 🏔'],
    ['Cr&ecirc;te', 'Crête'],
    ['&amp;lt;', '&lt;'],
    ['&unknown;', '&unknown;'],
    ['<![CDATA[<b>A &amp; B]]>', '<b>A &amp; B'],
    ['\n  007\n', '007'],
    ['富士登山競走 ماراثون', '富士登山競走 ماراثون'],
  ])('reads %j as %j', (text, expectedName) => {
    expect(parseWithTrack(`<name>${text}</name>`).name).toBe(expectedName);
  });
});

describe('waypoints', () => {
  test('reads every field', () => {
    const { waypoints } = parseWithTrack(
      '<wpt lat="46" lon="7"><name>Hut</name><desc>Soup</desc><sym>Lodge</sym><type>FOOD</type></wpt>',
    );
    expect(waypoints).toEqual([
      { lat: 46, lon: 7, name: 'Hut', description: 'Soup', symbol: 'Lodge', type: 'FOOD' },
    ]);
  });

  test('uses the comment when there is no description', () => {
    const { waypoints } = parseWithTrack('<wpt lat="46" lon="7"><cmt>Tap</cmt></wpt>');
    expect(waypoints[0].description).toBe('Tap');
  });

  test('counts one without a position as skipped', () => {
    expect(parseWithTrack('<wpt/>')).toMatchObject({ waypoints: [], skippedWaypointCount: 1 });
  });

  test('counts those past the first 1,000 as skipped', () => {
    const document = parseWithTrack('<wpt lat="46" lon="7"/>'.repeat(1005));
    expect(document.waypoints).toHaveLength(1000);
    expect(document.skippedWaypointCount).toBe(5);
  });
});

test('takes no name from tracks that are named differently', () => {
  const tracks = [1, 2].map(
    (leg) =>
      `<trk><name>Leg ${leg}</name><trkseg><trkpt lat="46.00${leg}" lon="7"/></trkseg></trk>`,
  );
  expect(parseGpx(new TextEncoder().encode(`<gpx>${tracks.join('')}</gpx>`)).name).toBe('');
});

test('rejects a route longer than 10,000 km', () => {
  const xml = '<gpx><rte><rtept lat="46" lon="7"/><rtept lat="-40" lon="170"/></rte></gpx>';
  expect(() => parseGpx(new TextEncoder().encode(xml))).toThrow('too_long');
});
