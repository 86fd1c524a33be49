import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@/src/services';
import type { LocationFix } from '@/src/services/location';
import type { PermissionKind, PermissionState } from '@/src/services/permissions';

import type { SessionOptions } from './session/session';
import { NO_RECEPTION, type Reception, updateReception } from './view/gpsSignal';
import { canTrackLocation } from './view/readiness';

interface LocationState {
  /** Null until first read. */
  readonly permissionState: PermissionState | null;
  readonly reception: Reception;
  /** Whether the platform rejected the last `syncTracking`. */
  readonly hasFailed: boolean;
}

export type LocationServices = Pick<Services, 'locationSource' | 'permissions' | 'wakeLock'>;

/** Runs location updates and the wake lock as the session, previews and permissions require. */
export function createLocationManager(
  { locationSource, permissions, wakeLock }: LocationServices,
  getSession: () => SessionOptions | undefined,
) {
  const state = createStore<LocationState>(() => ({
    permissionState: null,
    reception: NO_RECEPTION,
    hasFailed: false,
  }));
  const runExclusive = pLimit(1);
  let previewCount = 0;

  async function applyRequirements(): Promise<void> {
    const previousPermissionState = state.getState().permissionState;
    const permissionState = await permissions.getState();
    state.setState({ permissionState });

    const session = getSession();
    const allowsBackground = permissionState.backgroundLocation === 'granted';
    const needsScreen = session && (session.keepsScreenOn || !allowsBackground);
    // Android rejects both calls while the app has no activity, and then has no screen to keep on.
    await Promise.allSettled([needsScreen ? wakeLock.acquire() : wakeLock.release()]);

    if (!session && previewCount === 0) {
      state.setState({ reception: NO_RECEPTION });
      await locationSource.stop();
    } else if (canTrackLocation(permissionState)) {
      // Updates that were running when location became unavailable do not resume by themselves.
      if (previousPermissionState && !canTrackLocation(previousPermissionState))
        await locationSource.stop();
      await locationSource.start(session && allowsBackground ? 'background' : 'foreground');
    }
  }

  /** Never rejects: a failure sets `hasFailed`. */
  async function syncTracking(): Promise<void> {
    const [result] = await Promise.allSettled([runExclusive(applyRequirements)]);
    state.setState({ hasFailed: result.status === 'rejected' });
  }

  return {
    state,
    syncTracking,

    recordFixes(fixes: readonly LocationFix[]): void {
      state.setState(({ reception }) => ({ reception: fixes.reduce(updateReception, reception) }));
    },

    async requestPermission(kind: PermissionKind): Promise<void> {
      await permissions.request(kind);
      await syncTracking();
    },

    /** Requests, in order, those of `kinds` that are undetermined, unless location is denied. */
    async requestUndeterminedPermissions(kinds: readonly PermissionKind[]): Promise<void> {
      for (const kind of kinds) {
        const permissionState = await permissions.getState();
        if (permissionState.foregroundLocation === 'denied') break;
        if (permissionState[kind] === 'undetermined') await permissions.request(kind);
      }
      await syncTracking();
    },

    /** Runs foreground updates without a session, until the returned function is called. */
    startPreview(): () => void {
      previewCount++;
      void syncTracking();
      return () => {
        previewCount--;
        void syncTracking();
      };
    },
  };
}
