import { activityIcons } from '@/components/plan/activityIcons';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/src/theme';
import type { WatchPayload } from '@/src/watch/payload';

import { PayloadFigures } from './PayloadFigures';

interface ReadyFaceProps {
  payload: WatchPayload;
  onStart: () => void;
  onBack: () => void;
}

export function ReadyFace({ payload, onStart, onBack }: ReadyFaceProps) {
  return (
    <>
      <button className="watch-corner" aria-label="Back to plans" onClick={onBack}>
        <Icon name="chevron-back" size={16} />
      </button>
      <div className="watch-center">
        <Icon name={activityIcons[payload.activity]} size={32} color={colors.accent} />
        <h3>{payload.name}</h3>
        <PayloadFigures payload={payload} />
      </div>
      <button className="watch-primary" onClick={onStart}>
        Start
      </button>
    </>
  );
}
