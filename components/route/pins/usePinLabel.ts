import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useSettings';
import type { PinnedCue } from '@/src/services/routeMap';

/** The accessible name of the pin for `cues`, which are in course order. */
export function usePinLabel(cues: readonly PinnedCue[]): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [{ kind, title, distanceFromStartM }] = cues;
  const distance = formatDistance(distanceFromStartM);

  if (cues.length === 1) {
    return t('route.pin.single', { kind: t(`common.cueKind.${kind}`), title, distance });
  }
  const lastDistance = formatDistance(cues[cues.length - 1].distanceFromStartM);
  return t('route.pin.group', { count: cues.length, from: distance, to: lastDistance });
}
