import { impactAsync } from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';

import { haptics } from '@/src/device/haptics';
import { VIBRATION_PATTERNS } from '@/src/device/vibrationPatterns';
import { ALERT_PATTERNS } from '@/src/services/alerts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

async function recordImpacts(pattern) {
  impactAsync.mockClear();
  await Promise.all([haptics.play(pattern), jest.runAllTimersAsync()]);
  return impactAsync.mock.calls.flat();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'active';
});

test('plays a distinct impact sequence for each pattern on iOS', async () => {
  const sequences = new Set();
  for (const pattern of ALERT_PATTERNS) sequences.add((await recordImpacts(pattern)).join());
  expect(sequences.size).toBe(ALERT_PATTERNS.length);
});

test('plays nothing in the iOS background', async () => {
  AppState.currentState = 'background';
  expect(await recordImpacts('urgent')).toEqual([]);
});

test("vibrates in the notification channel's pattern on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  expect(await recordImpacts('reminder')).toEqual([]);
  expect(vibrate).toHaveBeenCalledWith(VIBRATION_PATTERNS.reminder);
});
