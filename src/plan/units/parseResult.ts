import { z } from 'zod';

import { collapseWhitespace } from '../text';

/** `message` is user-facing text that names the cause of the failure. */
export type ParseResult =
  | { readonly isValid: true; readonly value: number }
  | { readonly isValid: false; readonly message: string };

export type TextParser = (text: string) => ParseResult;

export function acceptValue(value: number): ParseResult {
  return { isValid: true, value };
}

export function rejectText(message: string): ParseResult {
  return { isValid: false, message };
}

export function scaleResult(result: ParseResult, factor: number): ParseResult {
  return result.isValid ? acceptValue(result.value * factor) : result;
}

/** Folds case, full-width characters and every kind of whitespace. */
export function normalizeText(text: string): string {
  return collapseWhitespace(text.normalize('NFKC').toLowerCase());
}

/** The schema of a required text field whose output is the number that `parse` returns. */
export function createParsedSchema(parse: TextParser) {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });
}

/** Like `createParsedSchema`, but blank text is valid and its output is null. */
export function createOptionalParsedSchema(parse: TextParser) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createParsedSchema(parse).nullable());
}
