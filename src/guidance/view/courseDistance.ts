import { i18n } from '@/src/i18n';
import type { Formatter } from '@/src/plan/units/format';
import { parseDistance } from '@/src/plan/units/parse';
import { acceptValue, type ParseResult, rejectText } from '@/src/plan/units/parseResult';

/** Parses a distance from the start, and rejects one beyond `courseDistanceM`. */
export function parseCourseDistance(
  text: string,
  courseDistanceM: number,
  formatter: Formatter,
): ParseResult {
  const result = parseDistance(text, formatter.units);
  if (!result.isValid) return result;
  if (result.value < courseDistanceM) return acceptValue(result.value);
  const distance = formatter.formatDistance(courseDistanceM);
  return rejectText(i18n.t('guidance.beyondFinish', { distance }));
}
