import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Icon } from '@/components/ui/Icon';
import { getCueOutcome } from '@/src/guidance/engine';
import { formatHoursMinutesSeconds } from '@/src/plan/units/format';
import { colors, cueKindColors } from '@/src/theme';
import type { WatchPayload } from '@/src/watch/payload';

import { MessageFace } from './MessageFace';
import type { WatchSession } from '../../standIns/watch/tracker';

interface FinishedFaceProps {
  payload: WatchPayload;
  session: WatchSession;
  onDone: () => void;
}

export function FinishedFace({ payload: { cues }, session, onDone }: FinishedFaceProps) {
  const firedCues = cues.flatMap((cue) => {
    const outcome = getCueOutcome(session.engineState, cue);
    if (outcome.type !== 'fired') return [];
    return { ...cue, elapsedS: (outcome.timeMs - session.startedAtMs) / 1000 };
  });

  return (
    <>
      <MessageFace
        icon="flag"
        color={colors.success}
        title="Finished"
        message={`${firedCues.length} of ${cues.length} triggered`}
      />
      {firedCues.map(({ id, delivery: { kind, title }, elapsedS }) => (
        <div key={id} className="watch-row">
          <Icon name={cueKindIcons[kind]} size={16} color={cueKindColors[kind]} />
          <span>
            {title}
            <small>{formatHoursMinutesSeconds(elapsedS)}</small>
          </span>
        </div>
      ))}
      <button onClick={onDone}>Done</button>
    </>
  );
}
