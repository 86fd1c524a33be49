import { i18n } from '@/src/i18n';
import type { Route } from '@/src/route/route';

import { createCue, type CueContent, sortCues } from '../cue';
import type { Plan } from '../plan';
import type { Formatter } from '../units/format';

import { composeDelivery, type Delivery } from './composeDelivery';
import { fillFactTemplate } from './deliveryTemplate';
import type { FactRequirement } from './factResult';
import { describeFact } from './facts';
import { getPlannedTiming } from './plannedTiming';

/** Where an unsaved cue would be. */
export interface DraftPlacement {
  readonly plan: Plan;
  readonly route: Route;
  readonly distanceM: number;
  /** The saved cue that the draft replaces. */
  readonly cueId?: string;
}

/** `text` is null for a time fact that has a value only during the activity. */
export type FactPreview = { text: string | null } | { requirement: FactRequirement };

/** The plan as it would be with the draft saved, and the timing of an arrival on schedule. */
function applyDraft(content: CueContent, { plan, route, distanceM, cueId }: DraftPlacement) {
  const title = content.title || i18n.t(`common.cueKind.${content.kind}`);
  const cue = createCue(cueId ?? 'draft', { ...content, title }, route, distanceM);
  const otherCues = plan.cues.filter(({ id }) => id !== cueId);
  const draftPlan = { ...plan, cues: sortCues([...otherCues, cue]) };
  const timing = getPlannedTiming(draftPlan, route, cue.distanceFromStartM);
  return { cue, plan: draftPlan, route, timing };
}

export function previewDelivery(
  content: CueContent,
  placement: DraftPlacement,
  { units }: Formatter,
  reminderDistanceM?: number,
): Delivery {
  const { cue, plan, route, timing } = applyDraft(content, placement);
  return composeDelivery({ plan, route, units }, cue, { ...timing, reminderDistanceM });
}

/** One preview for each of `content.facts`, in order. */
export function previewFacts(
  content: CueContent,
  placement: DraftPlacement,
  formatter: Formatter,
): FactPreview[] {
  const { cue, plan, route, timing } = applyDraft(content, placement);
  return content.facts.map((kind) => {
    const fact = describeFact(kind, { plan, route, distanceM: cue.distanceFromStartM, formatter });
    if (fact.type === 'unavailable') return { requirement: fact.requirement };
    return { text: fillFactTemplate(fact, timing, formatter) };
  });
}
