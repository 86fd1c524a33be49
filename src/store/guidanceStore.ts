import { createStore } from 'zustand/vanilla';

import type { HistoryEntry } from '@/src/guidance/history/historyEntry';
import type { ActiveSession } from '@/src/guidance/session/session';
import type { AlertChannel } from '@/src/plan/delivery/deliverAlert';

export interface GuidanceState {
  readonly active: ActiveSession | null;
  /** The result of the session that last ended in this process. */
  readonly lastEntry: HistoryEntry | null;
  /** Whether the last write of `active.session`, or of `lastEntry`, failed. */
  readonly hasSaveFailed: boolean;
  /** The channels on which the last alerts failed. */
  readonly failedChannels: readonly AlertChannel[];
}

export function createGuidanceStore() {
  return createStore<GuidanceState>(() => ({
    active: null,
    lastEntry: null,
    hasSaveFailed: false,
    failedChannels: [],
  }));
}
