import { z } from 'zod';

import type { AlertPattern } from '@/src/services/alerts';

import { ALERT_STRENGTHS, CUE_KINDS, type CueKind } from '../cue';
import type { Formatter } from '../units/format';

export const ON_TIME_TOLERANCE_S = 60;

const factTemplateSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  /** Compares `clock` with `referenceS`. `early` and `late` hold a `{duration}` placeholder. */
  z.object({
    type: z.literal('time'),
    clock: z.enum(['race', 'cutoff']),
    referenceS: z.number(),
    early: z.string(),
    late: z.string(),
    onTime: z.string(),
  }),
]);

/**
 * A cue's text, complete except for the values that are known only when it fires. Absent parts
 * are empty strings. Strings with a placeholder never contain user text.
 */
export const deliveryTemplateSchema = z.object({
  kind: z.enum(CUE_KINDS),
  strength: z.enum(ALERT_STRENGTHS),
  title: z.string(),
  action: z.string(),
  detail: z.string(),
  checklist: z.array(z.string()),
  note: z.string(),
  facts: z.array(factTemplateSchema),
  notificationTitle: z.string(),
  /** The sentences of the notification body that precede the facts. */
  notificationLead: z.string(),
  /** Precedes `title` in a reminder, and holds a `{distance}` placeholder. */
  reminderPrefix: z.string(),
});

export type FactTemplate = z.infer<typeof factTemplateSchema>;
export type DeliveryTemplate = z.infer<typeof deliveryTemplateSchema>;

/** The live values at the time of an alert. A fact whose clock is null is omitted. */
export interface DeliveryTiming {
  /** Seconds since the athlete crossed the start. */
  readonly raceTimeS: number | null;
  /** Seconds since the plan's start time; `raceTimeS` if the plan has none. */
  readonly cutoffClockS: number | null;
  /** Set for a reminder: the remaining distance to the cue. */
  readonly reminderDistanceM?: number;
}

export interface DeliveryText {
  readonly kind: CueKind;
  readonly title: string;
  readonly action: string;
  readonly detail: string;
  readonly checklist: string[];
  readonly note: string;
  readonly facts: string[];
  readonly notification: { readonly title: string; readonly body: string };
  readonly pattern: AlertPattern;
}

export function fillFactTemplate(
  fact: FactTemplate,
  timing: DeliveryTiming,
  formatter: Formatter,
): string | null {
  if (fact.type === 'text') return fact.text;
  const clockS = fact.clock === 'race' ? timing.raceTimeS : timing.cutoffClockS;
  if (clockS === null) return null;

  const marginS = fact.referenceS - clockS;
  if (Math.abs(marginS) < ON_TIME_TOLERANCE_S) return fact.onTime;
  const duration = formatter.formatDuration(Math.abs(marginS));
  return (marginS > 0 ? fact.early : fact.late).replace('{duration}', duration);
}

export function fillDeliveryTemplate(
  template: DeliveryTemplate,
  timing: DeliveryTiming,
  formatter: Formatter,
): DeliveryText {
  const { kind, action, detail, checklist, note, notificationLead } = template;
  const fixedParts = { kind, action, detail, checklist, note };

  if (timing.reminderDistanceM !== undefined) {
    const distance = formatter.formatProximity(timing.reminderDistanceM);
    const title = template.reminderPrefix.replace('{distance}', distance) + template.title;
    // The facts describe the cue's position, which the athlete has not reached yet.
    const notification = { title, body: notificationLead };
    return { ...fixedParts, title, facts: [], notification, pattern: 'reminder' };
  }

  const facts = template.facts.flatMap((fact) => fillFactTemplate(fact, timing, formatter) ?? []);
  const body = [notificationLead, ...facts.map((fact) => `${fact}.`)].filter(Boolean).join(' ');
  const notification = { title: template.notificationTitle, body };
  return { ...fixedParts, title: template.title, facts, notification, pattern: template.strength };
}
