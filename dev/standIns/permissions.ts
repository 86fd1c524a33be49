import type { Permissions, PermissionState, PermissionStatus } from '@/src/services/permissions';
import type { WakeLock } from '@/src/services/wakeLock';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from './persistedStore';

interface AccessState extends PermissionState {
  /** The simulated user's answer to a system prompt. */
  readonly promptAnswer: Exclude<PermissionStatus, 'undetermined'>;
  readonly settingsOpenCount: number;
}

const INITIAL_STATE: AccessState = {
  foregroundLocation: 'undetermined',
  backgroundLocation: 'undetermined',
  notifications: 'undetermined',
  isLocationPrecise: true,
  isLocationEnabled: true,
  promptAnswer: 'granted',
  settingsOpenCount: 0,
};

export function createPermissionStandIns() {
  const state = createPersistedStore('permissions', INITIAL_STATE);
  // Not persisted: a wake lock ends with its process.
  const wakeLockState = createStore(() => ({ isHeld: false }));

  async function openSettings(): Promise<void> {
    state.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 }));
  }

  const permissions: Permissions = {
    getState: async () => state.getState(),
    async request(kind) {
      const { [kind]: status, promptAnswer } = state.getState();
      if (status === 'undetermined') state.setState({ [kind]: promptAnswer });
    },
    openSettings,
    openLocationSettings: openSettings,
    subscribe: (listener) => state.subscribe(() => listener()),
  };

  const wakeLock: WakeLock = {
    acquire: async () => wakeLockState.setState({ isHeld: true }),
    release: async () => wakeLockState.setState({ isHeld: false }),
  };

  return { state, wakeLockState, permissions, wakeLock };
}
