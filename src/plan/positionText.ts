import { i18n } from '@/src/i18n';
import { getCompassPoint } from '@/src/route/compass';
import { getElevationAt, getGradeAt } from '@/src/route/elevation';
import { getHeadingDegrees, getPassLabels } from '@/src/route/passes';
import type { Route } from '@/src/route/route';

import { createSchedule } from './pacing/schedule';
import { formatPlannedTimeOfDay } from './pacing/startTime';
import type { Plan } from './plan';
import { getDistanceUnitM } from './units/conversion';
import { formatGrade, formatHoursMinutes, type Formatter } from './units/format';
import { parseDistance } from './units/parse';
import { acceptValue, type ParseResult, rejectText } from './units/parseResult';

/** The most, in kilometers or miles, that showing a distance with one decimal adds to it. */
const MAX_ROUNDING = 0.05;

/** "10.0 km", or "10.05 km" where one decimal would hide the difference. */
export function formatPosition(distanceM: number, formatter: Formatter): string {
  const hundredths = Math.round((100 * distanceM) / getDistanceUnitM(formatter.units));
  return formatter.formatDistance(distanceM, hundredths % 10 === 0 ? 1 : 2);
}

/** Meters from a typed distance. The course's length as displayed, rounded up, means its finish. */
export function parsePosition(
  text: string,
  route: Pick<Route, 'distanceM'>,
  formatter: Formatter,
): ParseResult {
  const result = parseDistance(text, formatter.units);
  if (!result.isValid || result.value <= route.distanceM) return result;
  const distance = formatter.formatDistance(route.distanceM);
  return result.value - route.distanceM <= MAX_ROUNDING * getDistanceUnitM(formatter.units)
    ? acceptValue(route.distanceM)
    : rejectText(i18n.t('cueEditor.position.pastFinish', { distance }));
}

/** "655 m altitude · +14%", or tersely "655 m · +14%", as far as the route's elevation allows. */
export function describeTerrain(
  route: Route,
  distanceM: number,
  formatter: Formatter,
  style: 'full' | 'terse' = 'full',
): string {
  const elevationM = getElevationAt(route, distanceM);
  if (elevationM === null) return i18n.t('route.readout.noAltitude');
  const altitude = i18n.t(`route.readout.altitude.${style}`, {
    altitude: formatter.formatLength(elevationM),
  });
  const grade = getGradeAt(route, distanceM);
  return grade === null ? altitude : `${altitude} · ${formatGrade(grade)}`;
}

/** "about 1:49", or "about 1:49 (10:49)" with a start time. Null without a goal time. */
export function describePlannedTime(plan: Plan, route: Route, distanceM: number): string | null {
  const elapsedS = createSchedule(plan, route)?.getElapsedAt(distanceM);
  if (elapsedS === undefined) return null;
  const text = i18n.t('route.readout.plannedTime', { time: formatHoursMinutes(elapsedS) });
  const timeOfDay = formatPlannedTimeOfDay(plan, elapsedS);
  return timeOfDay === null ? text : `${text} (${timeOfDay})`;
}

/** "Heading north-east". */
export function describeHeading(route: Route, distanceM: number): string {
  return i18n.t(`route.pass.heading.${getCompassPoint(getHeadingDegrees(route, distanceM))}`);
}

/** "3.0 km, way out" for each of the ascending distances of one coordinate. */
export function describePasses(
  route: Route,
  distancesM: readonly number[],
  formatter: Formatter,
): string[] {
  return getPassLabels(route, distancesM).map((pass, index) =>
    i18n.t('route.pass.option', { distance: formatter.formatDistance(distancesM[index]), pass }),
  );
}
