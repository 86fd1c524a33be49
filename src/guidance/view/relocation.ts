import { i18n } from '@/src/i18n';
import { parsePosition } from '@/src/plan/positionText';
import type { Formatter } from '@/src/plan/units/format';
import { type ParseResult, rejectText } from '@/src/plan/units/parseResult';
import type { Coordinate } from '@/src/route/geo';
import { findPasses } from '@/src/route/passes';
import type { Route } from '@/src/route/route';

/** The athlete reads the distance off a watch or a marker, which can differ from the route's. */
const MIN_TOLERANCE_M = 1000;
const TOLERANCE_RATIO = 0.1;

/** Parses the distance for "I am at". Rejects one that matches no pass near `coordinate`. */
export function parseRelocation(
  text: string,
  route: Route,
  coordinate: Coordinate | null,
  formatter: Formatter,
): ParseResult {
  const result = parsePosition(text, route, formatter);
  if (!result.isValid || !coordinate) return result;

  const toleranceM = Math.max(MIN_TOLERANCE_M, TOLERANCE_RATIO * result.value);
  const matchesPass = findPasses(route, coordinate).some(
    ({ distanceFromStartM }) => Math.abs(distanceFromStartM - result.value) <= toleranceM,
  );
  const distance = formatter.formatDistance(result.value);
  return matchesPass ? result : rejectText(i18n.t('guidance.relocate.mismatch', { distance }));
}
