import { getElevationChange } from '@/src/route/elevation';
import type { GpxFile } from '@/src/route/gpx/readGpxFile';

import { type Activity, MAX_PLAN_NAME_LENGTH } from '../plan';
import { collapseWhitespace, truncateText } from '../text';

const FILE_EXTENSIONS = /(?:\.(?:gpx|xml|txt))+$/i;
/** Road races climb less than 20 m per kilometer. */
const MIN_TRAIL_ASCENT_RATIO = 0.02;

/** In order of precedence: "trail_running" is not a road run. */
const ACTIVITY_PATTERNS: readonly (readonly [Activity, RegExp])[] = [
  ['cycle', /cycl|bik|ride|mtb|gravel/i],
  ['hike', /hik|walk|trek/i],
  ['trail_run', /trail/i],
];

/** The name in the GPX, or else the file's name, fitted to MAX_PLAN_NAME_LENGTH. */
export function suggestPlanName({ name, fileName }: Pick<GpxFile, 'name' | 'fileName'>): string {
  const text = name || fileName.replace(FILE_EXTENSIONS, '');
  return truncateText(collapseWhitespace(text.normalize()), MAX_PLAN_NAME_LENGTH);
}

/** The activity that the GPX declares, or else the type of run that its ascent suggests. */
export function suggestActivity({
  activityType,
  route,
}: Pick<GpxFile, 'activityType' | 'route'>): Activity {
  const match = ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(activityType));
  if (match) return match[0];
  const ascentRatio = getElevationChange(route).ascentM / route.distanceM;
  return ascentRatio >= MIN_TRAIL_ASCENT_RATIO ? 'trail_run' : 'road_run';
}
