import { i18n } from '@/src/i18n';
import type { Route } from '@/src/route/route';

import type { Cue } from '../cue';
import type { Plan } from '../plan';
import type { UnitSystem } from '../settings';
import { createFormatter, type Formatter } from '../units/format';

import { describeAction } from './actionText';
import {
  type DeliveryTiming,
  type DeliveryTemplate,
  type DeliveryText,
  fillDeliveryTemplate,
} from './deliveryTemplate';
import { describeFact } from './facts';
import { joinSentences } from './phrasing';

export interface DeliveryContext {
  readonly plan: Plan;
  readonly route: Route;
  readonly units: UnitSystem;
}

export interface Delivery extends DeliveryText {
  /** The notification's text with units in full; null if the cue is not spoken. */
  readonly speech: string | null;
}

const NO_TIMING: DeliveryTiming = { raceTimeS: null, cutoffClockS: null };

/** A mirrored notification has no icon, so the title names the kind unless the athlete's does. */
function composeNotificationTitle({ kind, title }: Cue): string {
  const kindName = i18n.t(`common.cueKind.${kind}`);
  if (title.toLowerCase().startsWith(kindName.toLowerCase())) return title;
  return i18n.t('delivery.notificationTitle', { kind: kindName, title });
}

/** The only source of a cue's text: for the preview, card, notification, speech, sheet and watch. */
export function composeDeliveryTemplate(
  { plan, route, units }: DeliveryContext,
  cue: Cue,
  formatter: Formatter = createFormatter(units),
): DeliveryTemplate {
  const { action, detail } = describeAction(cue, formatter);
  const checklist = cue.kind === 'aid_station' ? cue.action.checklist : [];
  const checklistText =
    checklist.length > 0 ? i18n.t('delivery.checklist', { items: checklist.join(', ') }) : '';
  const factInput = { plan, route, distanceM: cue.distanceFromStartM, formatter };

  return {
    kind: cue.kind,
    strength: cue.alert.strength,
    title: cue.title,
    action,
    detail,
    checklist,
    note: cue.note.trim(),
    facts: cue.facts
      .map((kind) => describeFact(kind, factInput))
      .filter((fact) => fact.type !== 'unavailable'),
    notificationTitle: composeNotificationTitle(cue),
    // Watches truncate the body, so the instruction comes first.
    notificationLead: joinSentences([action, detail, checklistText, cue.note]),
    reminderPrefix: i18n.t('delivery.reminderPrefix'),
  };
}

export function composeDelivery(context: DeliveryContext, cue: Cue, timing = NO_TIMING): Delivery {
  const composeText = (formatter: Formatter) =>
    fillDeliveryTemplate(composeDeliveryTemplate(context, cue, formatter), timing, formatter);

  const text = composeText(createFormatter(context.units));
  if (!cue.alert.isSpoken) return { ...text, speech: null };
  const { title, body } = composeText(createFormatter(context.units, 'name')).notification;
  return { ...text, speech: joinSentences([title, body]) };
}
