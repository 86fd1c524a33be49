import { Icon } from '@/components/ui/Icon';
import { i18n } from '@/src/i18n';
import { createFormatter } from '@/src/plan/units/format';
import type { WatchPayload } from '@/src/watch/payload';
import { decodeRoute } from '@/src/watch/routeEncoding';

import { FigureRow } from './FigureRow';

interface ReadyFaceProps {
  payload: WatchPayload;
  supportsMetricAlerts: boolean;
  onStart: () => void;
  onBack: () => void;
}

function describeWorkout({ metricAlert }: WatchPayload, supportsMetricAlerts: boolean): string {
  if (!metricAlert) return 'Workout opens to record. Cues carry on behind it.';
  return supportsMetricAlerts
    ? `Workout opens with your alert: ${metricAlert.text}.`
    : `Workout opens without your alert, which it can't give: ${metricAlert.text}.`;
}

export function ReadyFace({ payload, supportsMetricAlerts, onStart, onBack }: ReadyFaceProps) {
  const { formatDistance, formatLength } = createFormatter(payload.units);
  return (
    <>
      <button className="watch-corner" aria-label="Back to plans" onClick={onBack}>
        <Icon name="chevron-back" size={16} />
      </button>
      <h3 className="watch-title">{i18n.t(`common.activity.${payload.activity}`)}</h3>
      <h3>{payload.name}</h3>
      <FigureRow
        valuesByLabel={{
          Distance: formatDistance(decodeRoute(payload.route).distanceM),
          Ascent: formatLength(payload.ascentM),
          Cues: payload.cues.length,
        }}
      />
      <button className="watch-primary" onClick={onStart}>
        Start
      </button>
      <small>{describeWorkout(payload, supportsMetricAlerts)}</small>
    </>
  );
}
