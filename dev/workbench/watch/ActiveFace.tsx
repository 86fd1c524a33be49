import { Icon } from '@/components/ui/Icon';
import { type EngineState, getCueOutcome } from '@/src/guidance/engine';
import { colors } from '@/src/theme';
import type { WatchPayload } from '@/src/watch/payload';
import { useState } from 'react';

import { formatCueCount } from './formatCueCount';
import { GuidanceFace } from './GuidanceFace';

interface ActiveFaceProps {
  payload: WatchPayload;
  engineState: EngineState;
  onStop: () => void;
}

export function ActiveFace({ payload, engineState, onStop }: ActiveFaceProps) {
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  if (isConfirmingStop) {
    return (
      <>
        <div className="watch-center">
          <h3>Stop cues?</h3>
          <small>Workout keeps recording until you end it there.</small>
        </div>
        <button style={{ color: colors.danger }} onClick={onStop}>
          Stop
        </button>
        <button onClick={() => setIsConfirmingStop(false)}>Keep going</button>
      </>
    );
  }

  const { cues } = payload;
  const doneCount = cues.filter((cue) => getCueOutcome(engineState, cue).type !== 'pending').length;
  return (
    <>
      <button
        className="watch-corner"
        aria-label="Stop on watch"
        onClick={() => setIsConfirmingStop(true)}
      >
        <Icon name="stop" size={13} color={colors.danger} />
      </button>
      <h3 className="watch-title">
        {doneCount} of {formatCueCount(cues.length)}
      </h3>
      <GuidanceFace payload={payload} engineState={engineState} />
    </>
  );
}
