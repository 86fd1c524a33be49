import type { Formatter } from '../units/format';

const SENTENCE_END_PATTERN = /[.!?…。！？]["'”’)]?$/;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** "1 min 30 s", where `formatDuration` would round to "2 min". */
export function formatExactDuration(durationS: number, { formatDuration }: Formatter): string {
  const remainderS = durationS % 60;
  if (durationS < 60 || remainderS === 0) return formatDuration(durationS);
  return `${formatDuration(durationS - remainderS)} ${formatDuration(remainderS)}`;
}

export function joinClauses(clauses: readonly (string | false | null)[]): string {
  return capitalizeText(clauses.filter(Boolean).join(', '));
}

export function joinSentences(parts: readonly string[]): string {
  return parts
    .map(collapseWhitespace)
    .filter(Boolean)
    .map((part) => (SENTENCE_END_PATTERN.test(part) ? part : `${part}.`))
    .join(' ');
}
