import { z } from 'zod';

import { getPositionAt, type Route } from '@/src/route/route';

import {
  aidStationActionSchema,
  drinkActionSchema,
  equipmentActionSchema,
  hazardActionSchema,
  nutritionActionSchema,
} from './cueAction';

export const MAX_TITLE_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MIN_RADIUS_M = 20;
export const MAX_RADIUS_M = 200;
export const MAX_FACT_COUNT = 3;

export const CUE_KINDS = [
  'nutrition',
  'drink',
  'aid_station',
  'equipment',
  'hazard',
  'note',
] as const;
export const ALERT_STRENGTHS = ['gentle', 'standard', 'urgent'] as const;
export const FACT_KINDS = [
  'distance_done',
  'distance_to_go',
  'next_cue',
  'next_aid_station',
  'climb_ahead',
  'ascent_left',
  'elapsed_time',
  'plan_delta',
  'cutoff_margin',
  'carbohydrate_total',
] as const;

export type CueKind = (typeof CUE_KINDS)[number];
export type AlertStrength = (typeof ALERT_STRENGTHS)[number];
export type FactKind = (typeof FACT_KINDS)[number];

const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const radiusSchema = z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M);

const baseContentSchema = z.object({
  title: titleSchema,
  note: noteSchema,
  radiusM: radiusSchema,
  repeatReminder: z.boolean(),
  facts: z.array(z.enum(FACT_KINDS)).max(MAX_FACT_COUNT),
  alert: z.object({ strength: z.enum(ALERT_STRENGTHS), isSpoken: z.boolean() }),
});

/** The position-independent part of a cue. Its delivery is `action`, `facts` and `alert`. */
export const cueContentSchema = z.discriminatedUnion('kind', [
  baseContentSchema.extend({ kind: z.literal('nutrition'), action: nutritionActionSchema }),
  baseContentSchema.extend({ kind: z.literal('drink'), action: drinkActionSchema }),
  baseContentSchema.extend({ kind: z.literal('aid_station'), action: aidStationActionSchema }),
  baseContentSchema.extend({ kind: z.literal('equipment'), action: equipmentActionSchema }),
  baseContentSchema.extend({ kind: z.literal('hazard'), action: hazardActionSchema }),
  // A note cue delivers its `note` text and has no structured action.
  baseContentSchema.extend({ kind: z.literal('note'), action: z.null() }),
]);

export const cueSchema = cueContentSchema.and(
  z.object({
    id: z.string().min(1),
    seriesId: z.string().min(1).nullable(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    pointIndex: z.int().min(0),
    distanceFromStartM: z.number().min(0),
  }),
);

export type CueContent = z.infer<typeof cueContentSchema>;
export type Cue = z.infer<typeof cueSchema>;

export function createCue(id: string, content: CueContent, route: Route, distanceM: number): Cue {
  return { ...content, ...getPositionAt(route, distanceM), id, seriesId: null };
}

export function moveCue(cue: Cue, route: Route, distanceM: number): Cue {
  return { ...cue, ...getPositionAt(route, distanceM) };
}

export function sortCues(cues: readonly Cue[]): Cue[] {
  return [...cues].sort((a, b) => a.distanceFromStartM - b.distanceFromStartM);
}
