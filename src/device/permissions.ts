import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import type { PermissionKind, Permissions, PermissionStatus } from '@/src/services/permissions';

import { createNotificationChannels } from './notifier';

const requestedKinds = new Set<PermissionKind>();

/**
 * Android reports `denied` for notifications that were never requested, and for an expired
 * one-time grant. Both can still be resolved by a prompt.
 */
function getStatus(kind: PermissionKind, response: Location.PermissionResponse): PermissionStatus {
  const canPrompt = response.canAskAgain && !requestedKinds.has(kind);
  return response.status === 'denied' && canPrompt ? 'undetermined' : response.status;
}

async function requestPermission(kind: PermissionKind): Promise<void> {
  if (kind === 'foregroundLocation') {
    await Location.requestForegroundPermissionsAsync();
  } else if (kind === 'backgroundLocation') {
    await Location.requestBackgroundPermissionsAsync();
  } else {
    await createNotificationChannels();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  requestedKinds.add(kind);
}

export const permissions: Permissions = {
  async getState() {
    const [foreground, background, notifications, isLocationEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Notifications.getPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foregroundLocation: getStatus('foregroundLocation', foreground),
      backgroundLocation: getStatus('backgroundLocation', background),
      notifications: getStatus('notifications', notifications),
      // An approximate grant still has the status `granted`.
      isLocationPrecise:
        foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
      isLocationEnabled,
    };
  },
  request: requestPermission,
  openSettings: () => Linking.openSettings(),
  // iOS lets an app open only its own page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
};
