import { z } from 'zod';

import { SECONDS_PER_DAY } from './units/conversion';

export const MAX_ITEM_LENGTH = 40;
export const MAX_ADVICE_LENGTH = 80;
export const MAX_CHECKLIST_ITEM_COUNT = 12;
export const MAX_CUTOFF_DAY_OFFSET = 30;

export const AID_SERVICES = ['water', 'food', 'drop_bag', 'crew', 'medical', 'toilets'] as const;
export const EQUIPMENT_OPERATIONS = ['put_on', 'take_off', 'swap'] as const;
export const HAZARD_TYPES = [
  'general',
  'steep_descent',
  'technical',
  'road_crossing',
  'sharp_turn',
  'slippery',
  'exposure',
  'navigation',
] as const;

const itemSchema = z.string().max(MAX_ITEM_LENGTH);

/** Nutrient values are per serving; the cue's total is the value times `amount`. */
export const nutritionActionSchema = z.object({
  item: itemSchema,
  amount: z.number().positive().max(20),
  carbohydrateG: z.number().min(0).max(300),
  caffeineMg: z.number().min(0).max(1000).nullable(),
  sodiumMg: z.number().min(0).max(5000).nullable(),
});

export const drinkActionSchema = z.object({
  item: itemSchema,
  volumeMl: z.number().min(10).max(5000),
  carbohydrateG: z.number().min(0).max(300),
});

export const cutoffElapsedSchema = z
  .number()
  .positive()
  .max(MAX_CUTOFF_DAY_OFFSET * SECONDS_PER_DAY);

const cutoffSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('elapsed'), elapsedS: cutoffElapsedSchema }),
  z.object({
    type: z.literal('clock'),
    /** Calendar days after the plan's start date. */
    dayOffset: z.int().min(0).max(MAX_CUTOFF_DAY_OFFSET),
    minuteOfDay: z.int().min(0).max(1439),
  }),
]);

export const aidStationActionSchema = z.object({
  services: z.array(z.enum(AID_SERVICES)).max(AID_SERVICES.length),
  checklist: z.array(itemSchema.min(1)).max(MAX_CHECKLIST_ITEM_COUNT),
  plannedStopS: z.number().min(0).max(SECONDS_PER_DAY),
  cutoff: cutoffSchema.nullable(),
});

export const equipmentActionSchema = z.object({
  operation: z.enum(EQUIPMENT_OPERATIONS),
  item: itemSchema,
});

export const hazardActionSchema = z.object({
  type: z.enum(HAZARD_TYPES),
  advice: z.string().max(MAX_ADVICE_LENGTH),
});

export type Cutoff = z.infer<typeof cutoffSchema>;
export type AidStationAction = z.infer<typeof aidStationActionSchema>;
export type HazardAction = z.infer<typeof hazardActionSchema>;
export type EquipmentAction = z.infer<typeof equipmentActionSchema>;
