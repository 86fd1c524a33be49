import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { createNotificationChannels } from '@/src/device/notifier';
import { permissions } from '@/src/device/permissions';

jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('@/src/device/notifier');

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
});

test('reads each permission and the location services switch', async () => {
  expect(await permissions.getState()).toMatchObject({
    foregroundLocation: 'granted',
    backgroundLocation: 'undetermined',
    notifications: 'denied',
    isLocationEnabled: false,
  });
});

test.each([
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
])('a grant with %j has isLocationPrecise %s', async (details, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  expect((await permissions.getState()).isLocationPrecise).toBe(expected);
});

test.each([
  ['foregroundLocation', Location.requestForegroundPermissionsAsync],
  ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
])('requests %s from its library', async (kind, requestFunction) => {
  await permissions.request(kind);
  expect(requestFunction).toHaveBeenCalledTimes(1);
});

test('an Android denial that can be asked again is undetermined until it is requested', async () => {
  let freshPermissions;
  jest.isolateModules(() => {
    freshPermissions = jest.requireActual('@/src/device/permissions').permissions;
  });
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect((await freshPermissions.getState()).notifications).toBe('undetermined');

  await freshPermissions.request('notifications');
  expect((await freshPermissions.getState()).notifications).toBe('denied');
});

test('creates the Android channels before the notification prompt', async () => {
  await permissions.request('notifications');
  expect(createNotificationChannels.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test("opens the app's page in Settings", async () => {
  await permissions.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("opens Android's own page for location services", async () => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
  await permissions.openLocationSettings();
  platformProperty.restore();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('notifies only when the app becomes active', () => {
  const listener = jest.fn();
  permissions.subscribe(listener);
  const [[, onChange]] = AppState.addEventListener.mock.calls;
  ['inactive', 'background', 'active'].forEach(onChange);
  expect(listener).toHaveBeenCalledTimes(1);
});
