import { i18n } from '@/src/i18n';

import type { CueContent } from '../cue';
import type { AidStationAction, HazardAction } from '../cueAction';
import { formatCutoff } from '../cutoffs';
import { formatServings } from '../fuel/commonItems';
import { getIntake } from '../fuel/intake';
import { collapseWhitespace } from '../text';
import type { Formatter } from '../units/format';
import { formatExactDuration } from '../units/formatInput';

import { joinClauses } from './phrasing';

/** `action` is the instruction and `detail` its supporting figures. Either can be empty. */
interface ActionText {
  readonly action: string;
  readonly detail: string;
}

function describeNutrients(content: CueContent, { formatQuantity }: Formatter): string {
  const { carbohydrateG, caffeineMg, sodiumMg } = getIntake(content);
  return joinClauses([
    carbohydrateG > 0 &&
      i18n.t('delivery.nutrient.carbohydrate', { quantity: formatQuantity(carbohydrateG, 'g') }),
    caffeineMg > 0 &&
      i18n.t('delivery.nutrient.caffeine', { quantity: formatQuantity(caffeineMg, 'mg') }),
    sodiumMg > 0 &&
      i18n.t('delivery.nutrient.sodium', { quantity: formatQuantity(sodiumMg, 'mg') }),
  ]);
}

function describeAidStation(
  { services, plannedStopS, cutoff }: AidStationAction,
  formatter: Formatter,
): ActionText {
  return {
    action: joinClauses(services.map((service) => i18n.t(`delivery.service.${service}`))),
    detail: joinClauses([
      plannedStopS > 0 &&
        i18n.t('delivery.stop', { duration: formatExactDuration(plannedStopS, formatter) }),
      cutoff && i18n.t(`delivery.cutoff.${cutoff.type}`, { time: formatCutoff(cutoff, formatter) }),
    ]),
  };
}

function describeHazard({ type, advice }: HazardAction): ActionText {
  const adviceText = advice || i18n.t('delivery.defaultAdvice');
  if (type === 'general') return { action: adviceText, detail: '' };
  return { action: i18n.t(`delivery.hazard.${type}`), detail: adviceText };
}

export function describeAction(content: CueContent, formatter: Formatter): ActionText {
  const { kind, action } = content;
  switch (kind) {
    case 'nutrition': {
      const item = action.item
        ? formatServings(action.item, action.amount)
        : i18n.t('delivery.servings.unnamed', { count: action.amount });
      return {
        action: i18n.t('delivery.take', { item }),
        detail: describeNutrients(content, formatter),
      };
    }
    case 'drink': {
      const values = { volume: formatter.formatVolume(action.volumeMl), item: action.item };
      return {
        action: i18n.t(action.item ? 'delivery.drinkItem' : 'delivery.drink', values),
        detail: describeNutrients(content, formatter),
      };
    }
    case 'aid_station':
      return describeAidStation(action, formatter);
    case 'equipment': {
      const { operation, item } = action;
      const variant = item ? 'named' : 'unnamed';
      return { action: i18n.t(`delivery.equipment.${variant}.${operation}`, { item }), detail: '' };
    }
    case 'hazard':
      return describeHazard(action);
    case 'note':
      return { action: '', detail: '' };
  }
}

/** One line for a list row: the action or, failing that, the note. */
export function summarizeAction(content: CueContent, formatter: Formatter): string {
  const { action, detail } = describeAction(content, formatter);
  return action || detail || collapseWhitespace(content.note);
}

/** "Take 1 gel · 2 facts · Standard". */
export function summarizeDelivery(content: CueContent, formatter: Formatter): string {
  const { facts, alert } = content;
  const parts = [
    describeAction(content, formatter).action,
    facts.length > 0 && i18n.t('cueForm.factCount', { count: facts.length }),
    i18n.t(`cueForm.alert.strength.${alert.strength}`),
    alert.isSpoken && i18n.t('cueForm.spoken'),
  ];
  return parts.filter(Boolean).join(' · ');
}
