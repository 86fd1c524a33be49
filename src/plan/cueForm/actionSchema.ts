import { z } from 'zod';

import { i18n } from '@/src/i18n';

import {
  aidStationActionSchema,
  equipmentActionSchema,
  hazardActionSchema,
  MAX_ADVICE_LENGTH,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_ITEM_LENGTH,
} from '../cueAction';
import type { KindAction } from '../cueDefaults';
import { createOptionalParsedSchema, createParsedSchema } from '../units/parseResult';
import { parseTimeOfDay } from '../units/parseTime';

import type { CueQuantityFields } from './quantityFields';

/** A bullet or number at the start of a pasted line. */
const LIST_MARKER_PATTERN = /^([-*•]|\d+[.)])\s+/;

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, i18n.t('cueForm.error.tooLong', { maxLength }));
}

function createChecklistSchema() {
  return z
    .string()
    .transform((text) =>
      text
        .split('\n')
        .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
        .filter(Boolean),
    )
    .refine(
      (items) => items.length <= MAX_CHECKLIST_ITEM_COUNT,
      i18n.t('cueForm.error.tooManyLines', { maxCount: MAX_CHECKLIST_ITEM_COUNT }),
    )
    .refine(
      (items) => items.every((item) => item.length <= MAX_ITEM_LENGTH),
      i18n.t('cueForm.error.lineTooLong', { maxLength: MAX_ITEM_LENGTH }),
    );
}

function createCutoffSchema(fields: CueQuantityFields) {
  const elapsed = createParsedSchema(fields.cutoffElapsed.parse);
  const time = createParsedSchema(parseTimeOfDay);
  return z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('none') }),
      z.object({ type: z.literal('elapsed'), elapsed }),
      z.object({ type: z.literal('clock'), time, dayOffset: z.int() }),
    ])
    .transform((cutoff) => {
      if (cutoff.type === 'none') return null;
      if (cutoff.type === 'elapsed') return { type: cutoff.type, elapsedS: cutoff.elapsed };
      return { type: cutoff.type, dayOffset: cutoff.dayOffset, minuteOfDay: cutoff.time };
    });
}

/** Validates the draft action of the selected kind only, and converts it to the stored form. */
export function createActionSchema(fields: CueQuantityFields): z.ZodType<KindAction> {
  const item = createTextSchema(MAX_ITEM_LENGTH);
  const carbohydrate = createOptionalParsedSchema(fields.carbohydrate.parse);

  const nutrition = z
    .object({
      item,
      amount: createParsedSchema(fields.amount.parse),
      carbohydrate,
      caffeine: createOptionalParsedSchema(fields.caffeine.parse),
      sodium: createOptionalParsedSchema(fields.sodium.parse),
    })
    .transform((draft) => ({
      item: draft.item,
      amount: draft.amount,
      carbohydrateG: draft.carbohydrate ?? 0,
      caffeineMg: draft.caffeine,
      sodiumMg: draft.sodium,
    }));
  const drink = z
    .object({ item, volume: createParsedSchema(fields.volume.parse), carbohydrate })
    .transform((draft) => ({
      item: draft.item,
      volumeMl: draft.volume,
      carbohydrateG: draft.carbohydrate ?? 0,
    }));
  const aidStation = z
    .object({
      services: aidStationActionSchema.shape.services,
      checklist: createChecklistSchema(),
      plannedStop: createOptionalParsedSchema(fields.plannedStop.parse),
      cutoff: createCutoffSchema(fields),
    })
    .transform(({ plannedStop, ...draft }) => ({ ...draft, plannedStopS: plannedStop ?? 0 }));
  const equipment = equipmentActionSchema.extend({ item });
  const hazard = hazardActionSchema.extend({ advice: createTextSchema(MAX_ADVICE_LENGTH) });

  return z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('nutrition'), nutrition }),
      z.object({ kind: z.literal('drink'), drink }),
      z.object({ kind: z.literal('aid_station'), aid_station: aidStation }),
      z.object({ kind: z.literal('equipment'), equipment }),
      z.object({ kind: z.literal('hazard'), hazard }),
      z.object({ kind: z.literal('note') }),
    ])
    .transform((values): KindAction => {
      switch (values.kind) {
        case 'nutrition':
          return { kind: values.kind, action: values.nutrition };
        case 'drink':
          return { kind: values.kind, action: values.drink };
        case 'aid_station':
          return { kind: values.kind, action: values.aid_station };
        case 'equipment':
          return { kind: values.kind, action: values.equipment };
        case 'hazard':
          return { kind: values.kind, action: values.hazard };
        case 'note':
          return { kind: values.kind, action: null };
      }
    });
}
