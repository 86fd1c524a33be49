import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { type EngineState, type EngineStatus, getCueOutcome } from '@/src/guidance/engine';
import { i18n } from '@/src/i18n';
import { createFormatter } from '@/src/plan/units/format';
import { getCompassPoint } from '@/src/route/compass';
import { getBearingDegrees } from '@/src/route/geo';
import { findNearestPosition } from '@/src/route/passes';
import { colors, cueKindColors } from '@/src/theme';
import type { WatchPayload } from '@/src/watch/payload';
import { decodeRoute } from '@/src/watch/routeEncoding';

import { DistanceFace } from './DistanceFace';

const ON_COURSE = { title: 'On course', color: colors.success };
const OFF_COURSE = { title: 'Off course', color: colors.danger };

const STATUS_LABELS: Record<EngineStatus['type'], { title: string; color: string }> = {
  waiting: { title: 'Waiting for GPS', color: colors.accent },
  before_start: { title: 'Not yet at the start', color: colors.accent },
  off_route_before_joining: OFF_COURSE,
  off_course: OFF_COURSE,
  on_course: ON_COURSE,
  finished: ON_COURSE,
};

interface GuidanceFaceProps {
  payload: WatchPayload;
  engineState: EngineState;
}

/** The distance to the next cue or, while off course, back to the route. */
export function GuidanceFace({ payload, engineState }: GuidanceFaceProps) {
  const { lastFix, progressM } = engineState;
  const { getProximityParts } = createFormatter(payload.units);
  const route = decodeRoute(payload.route);
  const status = STATUS_LABELS[engineState.status.type];

  if (status === OFF_COURSE && lastFix) {
    const nearestPosition = findNearestPosition(route, lastFix);
    const compassPoint = getCompassPoint(getBearingDegrees(lastFix, nearestPosition));
    return (
      <DistanceFace
        icon="warning"
        color={status.color}
        caption={status.title}
        distance={getProximityParts(nearestPosition.offsetM)}
        title={`Course is ${i18n.t(`guidance.compass.${compassPoint}`)}`}
      />
    );
  }

  const nextCue = payload.cues.find((cue) => getCueOutcome(engineState, cue).type === 'pending');
  const remainingM = Math.max(0, (nextCue?.distanceFromStartM ?? route.distanceM) - progressM);
  const kind = nextCue?.delivery.kind;
  return (
    <>
      <DistanceFace
        icon={kind ? cueKindIcons[kind] : 'flag'}
        color={kind ? cueKindColors[kind] : colors.accent}
        caption={kind ? i18n.t(`common.cueKind.${kind}`) : 'To go'}
        distance={getProximityParts(remainingM)}
        title={nextCue?.delivery.title ?? 'Finish'}
      />
      <progress aria-label="Course progress" value={progressM} max={route.distanceM} />
      <strong className="watch-status" style={{ color: status.color }}>
        {status.title}
      </strong>
    </>
  );
}
