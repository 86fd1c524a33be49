import { parseGpxText, THREE_POINTS, wrapInGpx, wrapInTrack } from '@/test/support/gpxSnippets';

const CLEAN = wrapInGpx(`
  <metadata><name>Crête du Loup</name></metadata>
  <wpt lat="46.001" lon="7.5"><name>Café</name></wpt>
  ${wrapInTrack(THREE_POINTS)}`);

const declareEncoding = (encoding) => CLEAN.replace('UTF-8', encoding);
const encodeUtf16 = () => Buffer.from(`\ufeff${declareEncoding('UTF-16')}`, 'utf16le');

test.each([
  ['a UTF-8 byte order mark', `\ufeff${CLEAN}`],
  ['a byte order mark that contradicts the declaration', `\ufeff${declareEncoding('UTF-16')}`],
  ['UTF-8 declared as UTF-16', declareEncoding('utf-16')],
  ['UTF-16 LE', encodeUtf16()],
  ['UTF-16 BE', encodeUtf16().swap16()],
  ['Latin-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
  ['CRLF line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN.replaceAll('\n', '\r')],
  ['no white space', CLEAN.replace(/>\s+/g, '>')],
  ['no declaration', CLEAN.replace(/<\?xml.*\?>/, '')],
  ['blank lines before the declaration', `\n\n ${CLEAN}`],
  ['a plain document type', CLEAN.replace('<gpx', '<!DOCTYPE gpx><gpx')],
  ['a stylesheet instruction', CLEAN.replace('<gpx', '<?xml-stylesheet href="a.xsl"?><gpx')],
  ['a trailing comment', `${CLEAN}<!-- saved -->`],
  ['trailing NUL padding', `${CLEAN}\0\0\0`],
  ['a commented-out point', CLEAN.replace('<trkseg>', '<trkseg><!--<trkpt lat="1" lon="1"/>-->')],
  ['a prefix on every element', CLEAN.replace(/<(\/?)(?=\w)/g, '<$1g:')],
  ['single quotes', CLEAN.replaceAll('"', "'")],
  ['longitude first', CLEAN.replace(/(lat="\S+") (lon="[\d.]+")/g, '$2\n\t$1')],
  ['padded numbers', CLEAN.replace(/(lat="|lon="|<ele>)([\d.]+)/g, '$1 $2 ')],
  ['decimal commas', CLEAN.replace(/(46|7|110)\./g, '$1,')],
  ['white space in end tags', CLEAN.replace(/(<\/\w+)>/g, '$1 >')],
  ['sensor data', CLEAN.replaceAll('</ele>', '</ele><extensions><x:hr>150</x:hr></extensions>')],
])('a file with %s gives the same result as a clean one', (_variant, content) => {
  expect(parseGpxText(content)).toEqual(parseGpxText(CLEAN));
});

test('a declared legacy encoding is decoded', () => {
  const text = declareEncoding('windows-1251').replace('Crête du Loup', '\xc1\xe5\xe3');
  expect(parseGpxText(Buffer.from(text, 'latin1')).name).toBe('Бег');
});
