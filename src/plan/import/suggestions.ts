import type { GpxFile } from '@/src/route/gpx/readGpxFile';

import { MAX_PLAN_NAME_LENGTH } from '../plan';

const FILE_EXTENSIONS = /(?:\.(?:gpx|xml|txt))+$/i;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** The name in the GPX, or else the file's name, fitted to MAX_PLAN_NAME_LENGTH. */
export function suggestPlanName({ name, fileName }: Pick<GpxFile, 'name' | 'fileName'>): string {
  return (name || fileName.replace(FILE_EXTENSIONS, ''))
    .normalize()
    .replace(/\s+/g, ' ')
    .slice(0, MAX_PLAN_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .trim();
}
