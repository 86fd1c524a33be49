import { decodeHTMLStrict } from 'entities/decode';

/** An element or a text node in fast-xml-parser's `preserveOrder` output. */
export type XmlNode = { readonly [Name in ElementName]?: readonly XmlNode[] } & {
  readonly '#text'?: string;
  readonly ':@'?: Readonly<Partial<Record<string, string>>>;
};

export type PointName = 'trkpt' | 'rtept';

type ElementName =
  | PointName
  | '#cdata'
  | 'wrapper'
  | 'sentinel'
  | 'gpx'
  | 'metadata'
  | 'trk'
  | 'trkseg'
  | 'rte'
  | 'wpt'
  | 'name'
  | 'desc'
  | 'cmt'
  | 'sym'
  | 'type'
  | 'extensions'
  | 'CuelinePlan';

/** The child nodes of each element in `nodes` that is named `name`. */
export function getContents(nodes: readonly XmlNode[], name: ElementName): (readonly XmlNode[])[] {
  return nodes.map((node) => node[name]).filter((content) => content !== undefined);
}

function decodeText(node: XmlNode): string {
  // HTML's references are a superset of XML's, and web tools leak them into names.
  return node['#cdata']?.[0]['#text'] ?? decodeHTMLStrict(node['#text'] ?? '');
}

/** The first non-empty text at `path` below `nodes`, or an empty string. */
export function getText(nodes: readonly XmlNode[], ...path: ElementName[]): string {
  const contents = path.reduce(
    (parents, name) => parents.flatMap((parent) => getContents(parent, name)),
    [nodes],
  );
  const texts = contents.map((content) => content.map(decodeText).join(''));
  return texts.map((text) => text.trim()).find(Boolean) ?? '';
}
