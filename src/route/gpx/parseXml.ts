import { type X2jOptions, XMLParser } from 'fast-xml-parser';

import { GpxError } from './gpxError';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH, MAX_POINT_COUNT, MAX_TEXT_LENGTH } from './limits';
import type { XmlNode } from './xmlNode';

const GPX_START_TAG = /<(?:[\w.-]+:)?gpx[\s/>]/;
const HTML_START_TAG = /^<(?:!doctype\s+)?html/i;

const PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
  cdataPropName: '#cdata',
  jPath: false,
  // These three skip work on each point's attributes: copying, type conversion and prefix removal.
  attributesGroupName: ':@',
  attributeValueProcessor: () => undefined,
  transformTagName: (name) => name.slice(name.indexOf(':') + 1),
  // A point's content stays raw text. Its time and sensor data are most of a file, and unused.
  stopNodes: ['..trkpt', '..rtept'],
};

/** Returns an `updateTag` callback that aborts the parse at the first element over a limit. */
function createLimitCheck(): X2jOptions['updateTag'] {
  const pointCounts = { trkpt: 0, rtept: 0 };
  let elementCount = 0;
  return (name, path) => {
    if (name === 'trkpt' || name === 'rtept') {
      if (++pointCounts[name] > MAX_POINT_COUNT) throw new GpxError('too_many_points');
      return true;
    }
    const isTooDeep = typeof path !== 'string' && path.getDepth() > MAX_NESTING_DEPTH;
    if (isTooDeep || ++elementCount > MAX_ELEMENT_COUNT) throw new GpxError('too_complex');
    return true;
  };
}

/**
 * The parser concatenates text character by character, at some 30 bytes each. Sampling finds every
 * run of twice MAX_TEXT_LENGTH. Comments and CDATA are exempt because the parser slices them.
 */
function hasOversizedText(xml: string): boolean {
  for (let offset = 0; offset + MAX_TEXT_LENGTH < xml.length; offset += MAX_TEXT_LENGTH) {
    if (xml.slice(offset, offset + MAX_TEXT_LENGTH).includes('<')) continue;
    const tagIndex = xml.lastIndexOf('<', offset);
    if (!xml.startsWith('<!--', tagIndex) && !xml.startsWith('<![CDATA[', tagIndex)) return true;
  }
  return false;
}

function parseNodes(xml: string): XmlNode[] {
  try {
    return new XMLParser({ ...PARSER_OPTIONS, updateTag: createLimitCheck() }).parse(xml);
  } catch (error) {
    throw error instanceof GpxError ? error : new GpxError('malformed', { cause: error });
  }
}

/**
 * The parser accepts truncated and unbalanced XML. A sentinel element exposes both: it is the
 * wrapper's last child only if `xml` closes exactly the elements that it opens.
 */
function parseRootElement(xml: string): XmlNode | undefined {
  const [{ wrapper = [] }] = parseNodes(`<wrapper>${xml}<sentinel/></wrapper>`);
  const elements = wrapper.filter((node) => node['#text'] === undefined);
  if (!elements.at(-1)?.sentinel || elements.length > 2) throw new GpxError('malformed');
  return elements.at(-2);
}

/** Returns the child nodes of the complete `<gpx>` element in `text`. */
export function parseGpxElement(text: string): readonly XmlNode[] {
  const xml = text.trim();
  if (xml === '') throw new GpxError('empty');
  if (HTML_START_TAG.test(xml)) throw new GpxError('web_page');
  if (!GPX_START_TAG.test(xml)) throw new GpxError('not_gpx');
  if (xml.includes('<!ENTITY') || hasOversizedText(xml)) throw new GpxError('too_complex');

  const root = parseRootElement(xml);
  if (!root?.gpx) throw new GpxError('not_gpx');
  return root.gpx;
}
