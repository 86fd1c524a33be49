import type { CueContent, CueKind } from './cue';

/** A `kind` with the `action` of that kind. */
export type KindAction<Kind extends CueKind = CueKind> = {
  [Key in CueKind]: Pick<Extract<CueContent, { kind: Key }>, 'kind' | 'action'>;
}[Kind];

type KindDefaults = {
  readonly [Kind in CueKind]: KindAction<Kind> &
    Pick<CueContent, 'facts' | 'alert' | 'repeatReminder'>;
};

export const KIND_DEFAULTS: KindDefaults = {
  nutrition: {
    kind: 'nutrition',
    action: { item: '', amount: 1, carbohydrateG: 25, caffeineMg: null, sodiumMg: null },
    facts: ['distance_to_go'],
    alert: { strength: 'standard', isSpoken: false },
    repeatReminder: false,
  },
  drink: {
    kind: 'drink',
    action: { item: '', volumeMl: 250, carbohydrateG: 0 },
    facts: ['distance_to_go'],
    alert: { strength: 'standard', isSpoken: false },
    repeatReminder: false,
  },
  aid_station: {
    kind: 'aid_station',
    action: { services: ['water'], checklist: [], plannedStopS: 0, cutoff: null },
    facts: ['next_aid_station'],
    alert: { strength: 'standard', isSpoken: false },
    repeatReminder: true,
  },
  equipment: {
    kind: 'equipment',
    action: { operation: 'put_on', item: '' },
    facts: ['next_cue'],
    alert: { strength: 'standard', isSpoken: false },
    repeatReminder: false,
  },
  hazard: {
    kind: 'hazard',
    action: { type: 'general', advice: '' },
    facts: [],
    alert: { strength: 'urgent', isSpoken: false },
    repeatReminder: true,
  },
  note: {
    kind: 'note',
    action: null,
    facts: [],
    alert: { strength: 'gentle', isSpoken: false },
    repeatReminder: false,
  },
};

/** The default content for `kind`. Only `title` must be set before it is valid. */
export function createDefaultContent(kind: CueKind, radiusM: number): CueContent {
  return { ...KIND_DEFAULTS[kind], title: '', note: '', radiusM };
}
