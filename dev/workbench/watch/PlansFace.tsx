import { activityIcons } from '@/components/plan/activityIcons';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/src/theme';
import type { WatchPayload } from '@/src/watch/payload';

import { MessageFace } from './MessageFace';
import { PayloadFigures } from './PayloadFigures';

interface PlansFaceProps {
  payloads: readonly WatchPayload[];
  onSelect: (planId: string) => void;
}

export function PlansFace({ payloads, onSelect }: PlansFaceProps) {
  if (payloads.length === 0) {
    return (
      <MessageFace icon="map" title="Nothing installed" message="Send a plan from your phone." />
    );
  }
  return (
    <>
      <h3 className="watch-title">Installed plans</h3>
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
            <PayloadFigures payload={payload} />
          </span>
        </button>
      ))}
    </>
  );
}
