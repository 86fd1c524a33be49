import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  type LocationOptions,
  type LocationSubscription,
  type LocationTaskOptions,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { i18n } from '@/src/i18n';
import type { FixListener, LocationSource, TrackingMode } from '@/src/services/location';
import { colors } from '@/src/theme';

const TASK_NAME = 'cueline-guidance';

/** The library's defaults give 100 m accuracy and 100 m between fixes, which would miss cues. */
const UPDATE_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

const WATCH_OPTIONS: LocationOptions = {
  ...UPDATE_OPTIONS,
  // Android would prompt for network location, and reject on a refusal even though GPS works.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  activityType: ActivityType.Fitness,
  // Documented as false by default, but true in the iOS code. Paused updates never resume.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Constant text: a watch that mirrors this notification vibrates on every update to it.
  foregroundService: {
    notificationTitle: i18n.t('guidance.service.title'),
    notificationBody: i18n.t('guidance.service.body'),
    notificationColor: colors.accent,
    killServiceOnDestroy: false,
  },
};

const listeners = new Set<FixListener>();
let activeMode: TrackingMode | null = null;
let foregroundSubscription: LocationSubscription | null = null;

async function emitLocations(locations: readonly LocationObject[]): Promise<void> {
  const fixes = locations.map(({ timestamp, coords }) => ({
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
  }));
  await Promise.all(Array.from(listeners, (listener) => listener(fixes)));
}

async function stopUpdates(): Promise<void> {
  activeMode = null;
  foregroundSubscription?.remove();
  foregroundSubscription = null;
  // Stopping a task that is not registered throws.
  if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
}

/** iOS ends a watch at its first error, so the next `startUpdates` call must replace it. */
function handleWatchError(): void {
  activeMode = null;
}

async function startUpdates(mode: TrackingMode): Promise<void> {
  // Registering the task again would repost the foreground service's notification.
  if (mode === activeMode) return;
  if (mode === 'background') {
    // Android rejects this call from the background, so running updates stop only after it.
    await startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    foregroundSubscription?.remove();
    foregroundSubscription = null;
  } else {
    await stopUpdates();
    foregroundSubscription = await watchPositionAsync(
      WATCH_OPTIONS,
      (location) => emitLocations([location]),
      handleWatchError,
    );
  }
  activeMode = mode;
}

export const locationSource: LocationSource = {
  start: startUpdates,
  stop: stopUpdates,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Must run as the entry module loads: an event for an undefined task unregisters that task. */
export function defineLocationTask(): void {
  defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // iOS reports a transient failure as an error without data, and keeps the updates running.
    if (!error) await emitLocations(data.locations);
  });
}
