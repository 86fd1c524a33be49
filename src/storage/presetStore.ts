import { type CueContent, cueContentSchema } from '@/src/plan/cue';
import { createPreset, type Preset } from '@/src/plan/presets/presets';
import type { KeyValueStore } from '@/src/services/storage';

import { openCollection } from './record';

export function createPresetStore(keyValueStore: KeyValueStore) {
  const collection = openCollection(keyValueStore, 'preset', cueContentSchema);
  return {
    /** The readable presets, sorted by title. Unreadable records are left in storage. */
    async list(): Promise<Preset[]> {
      const records = await collection.readAll();
      return records
        .filter((record) => record.status === 'readable')
        .map(({ id, value }) => ({ id, content: value }))
        .sort((a, b) => a.content.title.localeCompare(b.content.title));
    },

    /** Overwrites a preset of the same kind and title. `previousId` is that of an edited preset. */
    async save({ content, previousId }: { content: CueContent; previousId?: string }) {
      const preset = createPreset(content);
      await collection.open(preset.id).write(preset.content);
      if (previousId && previousId !== preset.id) await collection.open(previousId).delete();
    },

    delete: (presetId: string) => collection.open(presetId).delete(),
  };
}
