import { z } from 'zod';

import { radiusSchema } from './cue';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const settingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  defaultRadiusM: radiusSchema,
  /** False selects the plain route view, which uses no network. */
  showsMapTiles: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  defaultRadiusM: 50,
  showsMapTiles: true,
};
