import { i18n } from '@/src/i18n';
import type { Waypoint } from '@/src/route/route';

import { type CueContent, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../cue';
import { collapseWhitespace, truncateText } from '../text';

const ELLIPSIS = '…';
/** Route planners commonly write HTML into `<desc>`. */
const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;

/** Splits `text` so that `head` fits `maxLength`, between words unless that loses over half of it. */
function splitText(text: string, maxLength: number): { head: string; tail: string } {
  if (text.length <= maxLength) return { head: text, tail: '' };
  const maxHeadLength = maxLength - ELLIPSIS.length;
  const spaceIndex = text.lastIndexOf(' ', maxHeadLength);
  const head = truncateText(text, spaceIndex > maxHeadLength / 2 ? spaceIndex : maxHeadLength);
  return { head: head + ELLIPSIS, tail: ELLIPSIS + text.slice(head.length).trimStart() };
}

/** Fits a waypoint's text to a cue's limits. The overflow of the title starts the note. */
export function fitWaypointText(waypoint: Waypoint): Pick<CueContent, 'title' | 'note'> {
  const description = collapseWhitespace(waypoint.description.replace(HTML_TAG_PATTERN, ' '));
  const name =
    [waypoint.name, description, waypoint.type, waypoint.symbol]
      .map(collapseWhitespace)
      .find(Boolean) ?? i18n.t('waypoints.defaultTitle');
  const { head, tail } = splitText(name, MAX_TITLE_LENGTH);
  const repeatsName = description.toLowerCase() === name.toLowerCase();
  const note = repeatsName ? tail : `${tail}\n${description}`.trim();
  return { title: head, note: splitText(note, MAX_NOTE_LENGTH).head };
}
