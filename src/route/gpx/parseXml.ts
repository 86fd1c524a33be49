import { decodeHTMLStrict } from 'entities/decode';
import { type X2jOptions, type XMLMetaData, XMLParser } from 'fast-xml-parser';

import { GpxError } from './gpxError';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH, MAX_POINT_COUNT, MAX_TEXT_LENGTH } from './limits';
import type { XmlNode } from './xmlNode';

const GPX_START_TAG = /<(?:[\w.-]+:)?gpx[\s/>]/;
const GPX_END_TAG = /^<(?:\/(?:[\w.-]+:)?gpx\s*|[^]*\/)>$/;
const HTML_START_TAG = /^<(?:!doctype\s+)?html/i;

const PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  captureMetaData: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  jPath: false,
  // These three skip work on each point's attributes: copying, type conversion and prefix removal.
  attributesGroupName: ':@',
  attributeValueProcessor: () => undefined,
  transformTagName: (name) => name.slice(name.indexOf(':') + 1),
  // A point's content stays raw text. Its time and sensor data are most of a file, and unused.
  stopNodes: ['gpx.trk.trkseg.trkpt', 'gpx.rte.rtept'],
  entityDecoder: {
    // HTML's references are a superset of XML's, and web tools leak them into names.
    decode: (text) => (text.includes('&') ? decodeHTMLStrict(text) : text),
    addInputEntities(entities) {
      if (Object.keys(entities).length > 0) throw new GpxError('too_complex');
    },
    setExternalEntities() {},
    setXmlVersion() {},
    reset() {},
  },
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
    const isTagless = !xml.slice(offset, offset + MAX_TEXT_LENGTH).includes('<');
    if (isTagless && !xml.startsWith('<!', xml.lastIndexOf('<', offset))) return true;
  }
  return false;
}

/** The parser accepts truncated and unbalanced XML, in which `root` does not end at its own tag. */
function isRootClosed(xml: string, root: Record<symbol, XMLMetaData>): boolean {
  const { endIndex } = root[XMLParser.getMetaDataSymbol().valueOf()];
  if (endIndex === undefined) return false;
  return GPX_END_TAG.test(xml.slice(xml.lastIndexOf('<', endIndex - 1), endIndex));
}

function parseNodes(xml: string): XmlNode[] {
  try {
    return new XMLParser({ ...PARSER_OPTIONS, updateTag: createLimitCheck() }).parse(xml);
  } catch (error) {
    throw error instanceof GpxError ? error : new GpxError('malformed', { cause: error });
  }
}

/** Returns the child nodes of the complete `<gpx>` element in `text`. */
export function parseGpxElement(text: string): readonly XmlNode[] {
  const xml = text.trim();
  if (xml === '') throw new GpxError('empty');
  if (HTML_START_TAG.test(xml)) throw new GpxError('web_page');
  if (!GPX_START_TAG.test(xml)) throw new GpxError('not_gpx');
  if (hasOversizedText(xml)) throw new GpxError('too_complex');

  const [root, ...extraRoots] = parseNodes(xml).filter((node) => node['#text'] === undefined);
  if (!root?.gpx) throw new GpxError('not_gpx');
  if (extraRoots.length > 0 || !isRootClosed(xml, root)) throw new GpxError('malformed');
  return root.gpx;
}
