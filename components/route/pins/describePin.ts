import { i18n } from '@/src/i18n';
import { formatPosition } from '@/src/plan/positionText';
import type { Formatter } from '@/src/plan/units/format';
import type { PinnedCue } from '@/src/services/routeMap';

/** The accessible name of the pin for `cues`, which are in course order. */
export function describePin(cues: readonly PinnedCue[], formatter: Formatter): string {
  const [{ kind, title, distanceFromStartM }] = cues;
  const distance = formatPosition(distanceFromStartM, formatter);

  if (cues.length === 1) {
    return i18n.t('route.pin.single', { kind: i18n.t(`common.cueKind.${kind}`), title, distance });
  }
  const lastDistance = formatPosition(cues[cues.length - 1].distanceFromStartM, formatter);
  return i18n.t('route.pin.group', { count: cues.length, from: distance, to: lastDistance });
}
