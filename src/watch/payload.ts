import type { Cue } from '@/src/plan/cue';
import { composeDeliveryTemplate } from '@/src/plan/delivery/composeDelivery';
import type { DeliveryTemplate } from '@/src/plan/delivery/deliveryTemplate';
import { getActiveMetricAlert, type MetricRange } from '@/src/plan/metricAlert';
import type { Plan } from '@/src/plan/plan';
import type { UnitSystem } from '@/src/plan/settings';
import { roundToDigits } from '@/src/route/math';
import type { Route } from '@/src/route/route';

import { type PayloadKey, PROTOCOL_VERSION } from './messages';
import { describeMetricAlert } from './metricAlert/notation';
import { type EncodedRoute, encodeRoute } from './routeEncoding';

/** Only a long checklist with a long note exceeds this, and the watch's card shows both in full. */
const MAX_NOTIFICATION_LEAD_LENGTH = 360;

type CueTrigger = Pick<
  Cue,
  'id' | 'lat' | 'lon' | 'distanceFromStartM' | 'radiusM' | 'repeatReminder'
>;

/** Everything that the watch needs to follow a plan without the phone. It is sent as JSON. */
export interface WatchPayload
  extends PayloadKey, Pick<Plan, 'name' | 'activity' | 'ascentM' | 'startLocalTime'> {
  readonly version: typeof PROTOCOL_VERSION;
  readonly metricAlert: (MetricRange & { readonly text: string }) | null;
  readonly route: EncodedRoute;
  readonly cues: readonly (CueTrigger & { readonly delivery: DeliveryTemplate })[];
}

/** The lead repeats the card's text. Cutting it at a space splits no word or surrogate pair. */
function truncateNotificationLead(template: DeliveryTemplate): DeliveryTemplate {
  if (template.notificationLead.length <= MAX_NOTIFICATION_LEAD_LENGTH) return template;
  const lead = template.notificationLead.slice(0, MAX_NOTIFICATION_LEAD_LENGTH);
  return { ...template, notificationLead: `${lead.slice(0, lead.lastIndexOf(' '))}…` };
}

export function createPayload(plan: Plan, route: Route, units: UnitSystem): WatchPayload {
  const metricAlert = getActiveMetricAlert(plan);
  return {
    version: PROTOCOL_VERSION,
    planId: plan.id,
    revision: plan.revision,
    units,
    name: plan.name,
    activity: plan.activity,
    ascentM: Math.round(plan.ascentM),
    startLocalTime: plan.startLocalTime,
    metricAlert: metricAlert && {
      metric: metricAlert.metric,
      low: metricAlert.low,
      high: metricAlert.high,
      text: describeMetricAlert(metricAlert, plan.activity, units),
    },
    route: encodeRoute(route),
    // Cues are rounded like the route, so one at the finish does not end up beyond it.
    cues: plan.cues.map((cue) => ({
      id: cue.id,
      lat: roundToDigits(cue.lat, 6),
      lon: roundToDigits(cue.lon, 6),
      distanceFromStartM: roundToDigits(cue.distanceFromStartM, 1),
      radiusM: cue.radiusM,
      repeatReminder: cue.repeatReminder,
      delivery: truncateNotificationLead(composeDeliveryTemplate({ plan, route, units }, cue)),
    })),
  };
}
