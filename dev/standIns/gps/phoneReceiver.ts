import type {
  FixListener,
  LocationFix,
  LocationSource,
  TrackingMode,
} from '@/src/services/location';
import type { Permissions } from '@/src/services/permissions';

import { createPersistedStore } from '../persistedStore';

const APPROXIMATE_ACCURACY_M = 3000;

/** The phone's side of the GPS: it passes fixes on only as permissions and batching allow. */
export function createPhoneReceiver(permissions: Permissions) {
  const state = createPersistedStore<{ trackingMode: TrackingMode | null }>('location', {
    trackingMode: null,
  });
  const listeners = new Set<FixListener>();
  const bufferedFixes: LocationFix[] = [];

  // Only background updates outlive the app's process.
  if (state.getState().trackingMode === 'foreground') state.setState({ trackingMode: null });

  const locationSource: LocationSource = {
    async start(trackingMode) {
      const { foregroundLocation } = await permissions.getState();
      if (foregroundLocation !== 'granted')
        throw new Error(`foregroundLocation is ${foregroundLocation}`);
      state.setState({ trackingMode });
    },
    async stop() {
      state.setState({ trackingMode: null });
      bufferedFixes.length = 0;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  async function receiveFixes(fixes: readonly LocationFix[], batchIntervalS: number) {
    const { foregroundLocation, isLocationEnabled, isLocationPrecise } =
      await permissions.getState();
    const isTracking = state.getState().trackingMode !== null;
    if (!isTracking || foregroundLocation !== 'granted' || !isLocationEnabled) return;

    for (const fix of fixes) {
      bufferedFixes.push(isLocationPrecise ? fix : { ...fix, accuracyM: APPROXIMATE_ACCURACY_M });
    }
    const isBatchDue = bufferedFixes.some(
      (fix) => fix.timeMs - bufferedFixes[0].timeMs >= batchIntervalS * 1000,
    );
    if (!isBatchDue) return;
    const batch = bufferedFixes.splice(0);
    await Promise.all(Array.from(listeners, (listener) => listener(batch)));
  }

  return { state, locationSource, receiveFixes };
}
