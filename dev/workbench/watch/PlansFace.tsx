import { activityIcons } from '@/components/plan/activityIcons';
import { Icon } from '@/components/ui/Icon';
import { createFormatter } from '@/src/plan/units/format';
import { colors } from '@/src/theme';
import type { WatchPayload } from '@/src/watch/payload';
import { decodeRoute } from '@/src/watch/routeEncoding';

import { formatCueCount } from './formatCueCount';
import { MessageFace } from './MessageFace';

interface PlansFaceProps {
  payloads: readonly WatchPayload[];
  onSelect: (planId: string) => void;
}

function formatSubtitle({ units, route, cues }: WatchPayload): string {
  const distance = createFormatter(units).formatDistance(decodeRoute(route).distanceM);
  return `${distance} · ${formatCueCount(cues.length)}`;
}

export function PlansFace({ payloads, onSelect }: PlansFaceProps) {
  if (payloads.length === 0) {
    return (
      <MessageFace
        icon="map"
        title="No plans yet"
        message="Open a plan in Cueline on your iPhone and tap Send to watch."
      />
    );
  }
  return (
    <>
      <h3 className="watch-title">Plans</h3>
      {payloads.map((payload) => (
        <button
          key={payload.planId}
          className="watch-row"
          aria-label={payload.name}
          onClick={() => onSelect(payload.planId)}
        >
          <Icon name={activityIcons[payload.activity]} size={18} color={colors.accent} />
          <span>
            {payload.name}
            <small>{formatSubtitle(payload)}</small>
          </span>
        </button>
      ))}
    </>
  );
}
