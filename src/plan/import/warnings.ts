import { i18n } from '@/src/i18n';
import type { GpxDocument } from '@/src/route/gpx/parseGpx';

import { formatNumber, type Formatter } from '../units/format';

interface ImportWarning {
  readonly title: string;
  readonly message: string;
}

function describeCount(
  key: 'skippedPoints' | 'skippedWaypoints' | 'partialElevation',
  count: number,
): ImportWarning | null {
  if (count === 0) return null;
  return {
    title: i18n.t(`import.warning.${key}.title`, { count, amount: formatNumber(count) }),
    message: i18n.t(`import.warning.${key}.message`),
  };
}

function describeMissingElevation({ route }: GpxDocument): ImportWarning | null {
  const missingCount = route.eleM.filter(Number.isNaN).length;
  if (missingCount < route.eleM.length) return describeCount('partialElevation', missingCount);
  return {
    title: i18n.t('import.warning.noElevation.title'),
    message: i18n.t('import.warning.noElevation.message'),
  };
}

function describeJumps({ jumps }: GpxDocument, formatter: Formatter): ImportWarning | null {
  if (jumps.length === 0) return null;
  const longest = jumps.reduce((best, jump) => (jump.lengthM > best.lengthM ? jump : best));
  const values = {
    count: jumps.length,
    length: formatter.formatProximity(longest.lengthM),
    distance: formatter.formatDistance(longest.fromM),
  };
  return {
    title: i18n.t('import.warning.jumps.title', values),
    message: i18n.t('import.warning.jumps.message', values),
  };
}

export function listImportWarnings(document: GpxDocument, formatter: Formatter): ImportWarning[] {
  return [
    describeJumps(document, formatter),
    describeCount('skippedPoints', document.skippedPointCount),
    describeMissingElevation(document),
    describeCount('skippedWaypoints', document.skippedWaypointCount),
  ].filter((warning) => warning !== null);
}
