import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Icon } from '@/components/ui/Icon';
import { type CueOutcome, getCueOutcome } from '@/src/guidance/engine';
import { createFormatter, formatHoursMinutesSeconds } from '@/src/plan/units/format';
import { colors, cueKindColors } from '@/src/theme';
import type { WatchPayload } from '@/src/watch/payload';

import type { WatchSession } from '../../standIns/watch/tracker';

import { FigureRow } from './FigureRow';

interface FinishedFaceProps {
  payload: WatchPayload;
  session: WatchSession;
  endedAtMs: number;
  onDone: () => void;
}

export function FinishedFace({ payload, session, endedAtMs, onDone }: FinishedFaceProps) {
  const { engineState } = session;
  const { formatDistance } = createFormatter(payload.units);
  const startMs = engineState.startCrossedAtMs ?? session.startedAtMs;
  const cues = payload.cues.map((cue) => ({ ...cue, outcome: getCueOutcome(engineState, cue) }));
  const firedCount = cues.filter(({ outcome }) => outcome.type === 'fired').length;

  function formatTime(timeMs: number): string {
    return formatHoursMinutesSeconds(Math.max(timeMs - startMs, 0) / 1000);
  }

  function formatOutcome(outcome: CueOutcome): string {
    if (outcome.type === 'fired') return formatTime(outcome.timeMs);
    return outcome.type === 'passed' ? 'Passed' : 'Not reached';
  }

  return (
    <>
      <h3 className="watch-title">
        {engineState.status.type === 'finished' ? 'Finished' : 'Stopped'}
      </h3>
      <h3>{payload.name}</h3>
      <FigureRow
        valuesByLabel={{ Time: formatTime(endedAtMs), Cues: `${firedCount} of ${cues.length}` }}
      />
      <button className="watch-primary" style={{ background: colors.success }} onClick={onDone}>
        Done
      </button>
      {cues.map(({ id, delivery: { kind, title }, distanceFromStartM, outcome }) => (
        <div key={id} className="watch-row">
          <Icon
            name={cueKindIcons[kind]}
            size={16}
            color={outcome.type === 'fired' ? cueKindColors[kind] : colors.muted}
          />
          <span>
            {title}
            <small>
              {formatDistance(distanceFromStartM)} · {formatOutcome(outcome)}
            </small>
          </span>
        </div>
      ))}
    </>
  );
}
