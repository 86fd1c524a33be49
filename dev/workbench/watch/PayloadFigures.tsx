import { createFormatter } from '@/src/plan/units/format';
import type { WatchPayload } from '@/src/watch/payload';
import { decodeRoute } from '@/src/watch/routeEncoding';

export function PayloadFigures({ payload: { units, route, cues } }: { payload: WatchPayload }) {
  const distance = createFormatter(units).formatDistance(decodeRoute(route).distanceM);
  return (
    <small>
      {distance} · {cues.length} {cues.length === 1 ? 'cue' : 'cues'}
    </small>
  );
}
