import type { AlertStrength, CueContent, CueKind, FactKind } from '../cue';
import type { AidStationAction, Cutoff, EquipmentAction, HazardAction } from '../cueAction';
import { KIND_DEFAULTS, type KindAction } from '../cueDefaults';
import { formatMinuteOfDay } from '../cutoffs';

import type { CueQuantityFields, QuantityField } from './quantityFields';

/** A draft action for every kind, so that changing the kind loses no input. */
interface ActionDrafts {
  nutrition: Record<'item' | 'amount' | 'carbohydrate' | 'caffeine' | 'sodium', string>;
  drink: Record<'item' | 'volume' | 'carbohydrate', string>;
  aid_station: {
    services: AidStationAction['services'];
    /** One item per line. */
    checklist: string;
    plannedStop: string;
    cutoff: { type: Cutoff['type'] | 'none'; elapsed: string; time: string; dayOffset: number };
  };
  equipment: EquipmentAction;
  hazard: HazardAction;
}

export interface CueFormValues extends ActionDrafts {
  kind: CueKind;
  title: string;
  note: string;
  radius: string;
  /** This and the next two are null while they follow the default of `kind`. */
  repeatReminder: boolean | null;
  facts: FactKind[] | null;
  strength: AlertStrength | null;
  isSpoken: boolean;
  /** The kind whose other cues receive this delivery. It has no effect once `kind` differs. */
  bulkEditKind: CueKind | null;
}

export function formatOptionalInput(field: QuantityField, value: number | null): string {
  return value ? field.formatInput(value) : '';
}

function createNutritionDraft(
  action: KindAction<'nutrition'>['action'],
  fields: CueQuantityFields,
): ActionDrafts['nutrition'] {
  return {
    item: action.item,
    amount: fields.amount.formatInput(action.amount),
    carbohydrate: formatOptionalInput(fields.carbohydrate, action.carbohydrateG),
    caffeine: formatOptionalInput(fields.caffeine, action.caffeineMg),
    sodium: formatOptionalInput(fields.sodium, action.sodiumMg),
  };
}

function createDrinkDraft(
  action: KindAction<'drink'>['action'],
  fields: CueQuantityFields,
): ActionDrafts['drink'] {
  return {
    item: action.item,
    volume: fields.volume.formatInput(action.volumeMl),
    carbohydrate: formatOptionalInput(fields.carbohydrate, action.carbohydrateG),
  };
}

function createAidStationDraft(
  { services, checklist, plannedStopS, cutoff }: AidStationAction,
  fields: CueQuantityFields,
): ActionDrafts['aid_station'] {
  return {
    services,
    checklist: checklist.join('\n'),
    plannedStop: formatOptionalInput(fields.plannedStop, plannedStopS),
    cutoff: {
      type: cutoff?.type ?? 'none',
      elapsed: cutoff?.type === 'elapsed' ? fields.cutoffElapsed.formatInput(cutoff.elapsedS) : '',
      time: cutoff?.type === 'clock' ? formatMinuteOfDay(cutoff.minuteOfDay) : '',
      dayOffset: cutoff?.type === 'clock' ? cutoff.dayOffset : 0,
    },
  };
}

function createDefaultDrafts(fields: CueQuantityFields): ActionDrafts {
  return {
    nutrition: createNutritionDraft(KIND_DEFAULTS.nutrition.action, fields),
    drink: createDrinkDraft(KIND_DEFAULTS.drink.action, fields),
    aid_station: createAidStationDraft(KIND_DEFAULTS.aid_station.action, fields),
    equipment: KIND_DEFAULTS.equipment.action,
    hazard: KIND_DEFAULTS.hazard.action,
  };
}

/** `drafts` supplies the actions of the kinds other than `content.kind`. */
export function createFormValues(
  content: CueContent,
  fields: CueQuantityFields,
  drafts = createDefaultDrafts(fields),
): CueFormValues {
  const { kind, action, repeatReminder, facts, alert } = content;
  const defaults = KIND_DEFAULTS[kind];
  return {
    kind,
    title: content.title,
    note: content.note,
    radius: fields.radius.formatInput(content.radiusM),
    nutrition: kind === 'nutrition' ? createNutritionDraft(action, fields) : drafts.nutrition,
    drink: kind === 'drink' ? createDrinkDraft(action, fields) : drafts.drink,
    aid_station:
      kind === 'aid_station' ? createAidStationDraft(action, fields) : drafts.aid_station,
    equipment: kind === 'equipment' ? action : drafts.equipment,
    hazard: kind === 'hazard' ? action : drafts.hazard,
    repeatReminder: repeatReminder === defaults.repeatReminder ? null : repeatReminder,
    facts: facts.join() === defaults.facts.join() ? null : facts,
    strength: alert.strength === defaults.alert.strength ? null : alert.strength,
    isSpoken: alert.isSpoken,
    bulkEditKind: null,
  };
}
