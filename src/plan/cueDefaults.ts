import type { CueContent, CueKind } from './cue';

/** The default content for `kind`. Only `title` must be set before it is valid. */
export function createDefaultContent(kind: CueKind, radiusM: number): CueContent {
  const base = {
    title: '',
    note: '',
    radiusM,
    repeatReminder: false,
    alert: { strength: 'standard', isSpoken: false },
  } as const;

  switch (kind) {
    case 'nutrition':
      return {
        ...base,
        kind,
        action: { item: '', amount: 1, carbohydrateG: 25, caffeineMg: null, sodiumMg: null },
        facts: ['distance_to_go'],
      };
    case 'drink':
      return {
        ...base,
        kind,
        action: { item: '', volumeMl: 250, carbohydrateG: 0 },
        facts: ['distance_to_go'],
      };
    case 'aid_station':
      return {
        ...base,
        kind,
        action: { services: ['water'], checklist: [], plannedStopS: 0, cutoff: null },
        facts: ['next_aid_station'],
        repeatReminder: true,
      };
    case 'equipment':
      return { ...base, kind, action: { operation: 'put_on', item: '' }, facts: ['next_cue'] };
    case 'hazard':
      return {
        ...base,
        kind,
        action: { type: 'general', advice: '' },
        facts: [],
        alert: { strength: 'urgent', isSpoken: false },
        repeatReminder: true,
      };
    case 'note':
      return {
        ...base,
        kind,
        action: null,
        facts: [],
        alert: { strength: 'gentle', isSpoken: false },
      };
  }
}
