const CLAUSE_SEPARATOR = /[.;,!()\n]| - |\bbut\b/;
/** Negates its whole clause: "crew not allowed", "eau non potable", "drop bags: no". */
const CLAUSE_NEGATION = /\b(not|non|nicht|no potable)\b|: ?no\s*$/;
/** Negates the rest of its clause: "no water or food". "Water No 2" is a number. */
const PREFIX_NEGATION = /\b(no|without|sans|pas|senza|kein\w*|ohne|sin) [a-z]/;
/** "Col des Fontaines" names a pass, not a fountain. */
const PASS_NAME = /\bcol (des?|du) [a-z]+/g;

function findNegationIndex(clause: string): number {
  if (CLAUSE_NEGATION.test(clause)) return 0;
  return PREFIX_NEGATION.exec(clause)?.index ?? clause.length;
}

function joinWords(phrases: readonly string[]): string {
  return phrases
    .join(' ')
    .replace(/\d+/g, ' $& ')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(PASS_NAME, '');
}

/** Splits `text` into what it affirms and what it negates, as lowercase ASCII words and numbers. */
export function extractWords(text: string): { affirmed: string; negated: string } {
  const clauses = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .split(CLAUSE_SEPARATOR);
  return {
    affirmed: joinWords(clauses.map((clause) => clause.slice(0, findNegationIndex(clause)))),
    negated: joinWords(clauses.map((clause) => clause.slice(findNegationIndex(clause)))),
  };
}
