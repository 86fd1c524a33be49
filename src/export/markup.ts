import { escapeUTF8 } from 'entities/escape';

/** Characters that XML 1.0 cannot represent, even as character references. */
const ILLEGAL_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** XML or HTML source in which all text is already escaped. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return escapeUTF8(value.replace(ILLEGAL_CHARACTERS, '?'));
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** Template tag that escapes every interpolated string, so that users' text stays text. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
