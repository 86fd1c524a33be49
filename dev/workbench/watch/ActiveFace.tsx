import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Icon } from '@/components/ui/Icon';
import { type EngineState, getCueOutcome } from '@/src/guidance/engine';
import { i18n } from '@/src/i18n';
import { createFormatter } from '@/src/plan/units/format';
import { colors, cueKindColors } from '@/src/theme';
import type { WatchPayload } from '@/src/watch/payload';
import { decodeRoute } from '@/src/watch/routeEncoding';

import { MessageFace } from './MessageFace';

interface ProgressProps {
  payload: WatchPayload;
  engineState: EngineState;
}

export function ActiveFace({
  payload,
  engineState,
  onStop,
}: ProgressProps & { onStop: () => void }) {
  const { cues } = payload;
  const { distanceM } = decodeRoute(payload.route);
  const doneCount = cues.filter((cue) => getCueOutcome(engineState, cue).type !== 'pending').length;
  return (
    <>
      <button className="watch-corner" aria-label="Stop on watch" onClick={onStop}>
        <Icon name="stop" size={13} color={colors.danger} />
      </button>
      <div className="watch-count">
        {doneCount} of {cues.length} done
      </div>
      <NextTarget payload={payload} engineState={engineState} routeDistanceM={distanceM} />
      <progress aria-label="Course progress" value={engineState.progressM} max={distanceM} />
    </>
  );
}

function NextTarget({
  payload,
  engineState,
  routeDistanceM,
}: ProgressProps & { routeDistanceM: number }) {
  const { status, progressM } = engineState;
  if (status.type === 'waiting') {
    return <MessageFace icon="locate" title="Waiting for GPS" message="Find open sky." />;
  }
  if (status.type === 'off_course' || status.type === 'off_route_before_joining') {
    return (
      <MessageFace
        icon="warning"
        color={colors.danger}
        title="Off course"
        message="Cues are paused."
      />
    );
  }

  const nextCue = payload.cues.find((cue) => getCueOutcome(engineState, cue).type === 'pending');
  const remainingM = Math.max(0, (nextCue?.distanceFromStartM ?? routeDistanceM) - progressM);
  const { value, unit } = createFormatter(payload.units).getProximityParts(remainingM);
  const kind = nextCue?.delivery.kind;
  return (
    <div className="watch-center">
      {kind && (
        <strong style={{ color: cueKindColors[kind] }}>
          <Icon name={cueKindIcons[kind]} size={14} color={cueKindColors[kind]} />{' '}
          {i18n.t(`common.cueKind.${kind}`)}
        </strong>
      )}
      <div className="watch-figure">
        {value} <small>{unit}</small>
      </div>
      <h3>{nextCue?.delivery.title ?? 'Finish'}</h3>
    </div>
  );
}
