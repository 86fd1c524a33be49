import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import type { PermissionKind, Permissions } from '@/src/services/permissions';

import { createNotificationChannels } from './notifier';

async function requestPermission(kind: PermissionKind): Promise<void> {
  if (kind === 'foregroundLocation') {
    await Location.requestForegroundPermissionsAsync();
  } else if (kind === 'backgroundLocation') {
    await Location.requestBackgroundPermissionsAsync();
  } else {
    await createNotificationChannels();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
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
      foregroundLocation: foreground.status,
      backgroundLocation: background.status,
      notifications: notifications.status,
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
