import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/src/plan/settings';
import type { KeyValueStore } from '@/src/services/storage';

import { openRecord } from './record';

export interface SettingsStore {
  /** The settings as last loaded or saved. */
  readonly state: StoreApi<Settings>;
  /** Reads the stored settings into `state`; the defaults if the record is missing or unreadable. */
  load(): Promise<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const record = openRecord(keyValueStore, 'settings', settingsSchema);
  const state = createStore(() => DEFAULT_SETTINGS);
  const runExclusive = pLimit(1);

  return {
    state,
    load: () =>
      runExclusive(async () => {
        const stored = await record.read();
        state.setState(stored?.status === 'readable' ? stored.value : DEFAULT_SETTINGS);
        return state.getState();
      }),
    update: (changes) =>
      runExclusive(async () => {
        const settings = { ...state.getState(), ...changes };
        await record.write(settings);
        state.setState(settings);
      }),
  };
}
