import { collapseWhitespace } from '../text';

const SENTENCE_END_PATTERN = /[.!?…。！？]["'”’)]?$/;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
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
