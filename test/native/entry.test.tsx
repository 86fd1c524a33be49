import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { startLocationUpdatesAsync } from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo, Modal } from 'react-native';

import { navigationRef } from '@/app/navigation/routes';
import '@/index';
import { deleteAllData } from '@/src/deleteAllData';
import { createSampleRoute } from '@/src/plan/sample/sampleRoute';
import { getPositionAt } from '@/src/route/route';
import { layOutViews } from '@/test/support/nativeRender';

// The real module, loaded as on Hermes: a global Buffer makes it assume Node's TextDecoder.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encodingModule = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return encodingModule;
});
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font');
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'granted', ios: { accuracy: 'full' } }),
  getBackgroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasServicesEnabledAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'granted' }),
  getPresentedNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-splash-screen');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// Metro bundles the source. Babel finds no worklets in the CommonJS build that Jest would load.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-maps', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Registered as a mock, so that the in-memory files survive jest.isolateModules.
jest.mock('@/src/device/fileStore', () => jest.requireActual('@/src/device/fileStore'));

jest.useFakeTimers();

const FIRST_CUE_DISTANCE_M = 3200;

const [[RootComponent]] = registerRootComponent.mock.calls;
const [[taskName, executeTask]] = defineTask.mock.calls;

async function pressControl(label, container = screen) {
  const control = await container.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

async function waitForControl(label) {
  await screen.findByLabelText(label);
  layOutViews();
}

async function openSamplePlan() {
  render(<RootComponent />);
  await pressControl('Try a sample plan');
  await waitForControl('Plan menu');
}

async function startSampleGuidance() {
  await openSamplePlan();
  await pressControl('Plan menu');
  await pressControl('Start phone guidance');
  await pressControl('Start');
  await waitForControl('Stop');
}

async function emitTaskLocation(distanceM, taskExecutor = executeTask) {
  const { lat, lon } = getPositionAt(createSampleRoute(), distanceM);
  const location = {
    timestamp: Date.now(),
    coords: { latitude: lat, longitude: lon, accuracy: 5 },
  };
  await act(() => taskExecutor({ data: { locations: [location] }, error: null }));
}

beforeEach(async () => {
  await deleteAllData(RootComponent().props.runtime);
  jest.clearAllMocks();
});

test('hides the splash screen and shows the plan list', async () => {
  render(<RootComponent />);
  expect(await screen.findByLabelText('Try a sample plan')).toBeVisible();
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('opens the sample plan', async () => {
  await openSamplePlan();
  expect(screen.getByRole('heading', { name: 'Two Peaks Half' })).toBeVisible();
  expect(screen.getByLabelText('Elevation profile')).toBeVisible();
});

test('saves a cue from the cue editor', async () => {
  await openSamplePlan();
  await pressControl(/^Add cue/);
  await waitForControl('Title');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Salt tablet');
  await pressControl('Save');
  expect(await screen.findByLabelText('Cues (8)')).toBeVisible();
});

test.each([
  ['Goal time', 'Goal'],
  ['Add a series', 'Series'],
  ['Waypoints', 'Waypoints'],
  ['Climbs', 'Climbs'],
  ['Fuel summary', 'Fuel'],
  ['Rehearse', 'Rehearsal'],
  ['Metric alert', 'MetricAlert'],
  ['Send to watch', 'SendToWatch'],
  ['Export', 'Export'],
  ['Replace route', 'ReplaceRoute'],
])('the menu item "%s" renders the %s screen', async (label, screenName) => {
  await openSamplePlan();
  await pressControl('Plan menu');
  await pressControl(label, within(screen.UNSAFE_getByType(Modal)));
  await waitForControl('Back');
  expect(navigationRef.getCurrentRoute().name).toBe(screenName);
});

test('starting guidance registers the location task', async () => {
  await startSampleGuidance();
  expect(startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.anything());
});

test("a location from the task posts the cue's notification", async () => {
  await startSampleGuidance();
  await emitTaskLocation(FIRST_CUE_DISTANCE_M);
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: expect.stringContaining('Gel 1') } }],
  ]);
});

test('announces a fired cue to the screen reader', async () => {
  await startSampleGuidance();
  await emitTaskLocation(FIRST_CUE_DISTANCE_M);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringContaining('Gel 1')],
  ]);
});

test('a background launch resumes the stored session without a view', async () => {
  await startSampleGuidance();
  screen.unmount();

  jest.isolateModules(() => jest.requireActual('@/index'));
  const [, relaunchedExecutor] = defineTask.mock.lastCall;
  await emitTaskLocation(FIRST_CUE_DISTANCE_M, relaunchedExecutor);
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
