import type { CueContent } from '../cue';
import type { Plan } from '../plan';

function copyDelivery<Target extends CueContent>(source: CueContent, target: Target): Target {
  if (target.kind !== source.kind) return target;
  const copy = { ...target, action: source.action, facts: source.facts, alert: source.alert };
  if (target.kind !== 'aid_station') return copy;
  // A station's services and cutoff are properties of the course, not preferences.
  const { services, cutoff } = target.action;
  return { ...copy, action: { ...source.action, services, cutoff } };
}

/** Copies the action, facts and alert of `source` to every cue and series of its kind. */
export function applyDeliveryToKind(plan: Plan, source: CueContent): Plan {
  return {
    ...plan,
    cues: plan.cues.map((cue) => copyDelivery(source, cue)),
    series: plan.series.map((series) => ({
      ...series,
      template: copyDelivery(source, series.template),
    })),
  };
}
