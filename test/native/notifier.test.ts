import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationChannels, createNotifier } from '@/src/device/notifier';
import { ALERT_PATTERNS } from '@/src/services/alerts';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const REQUEST = {
  id: 'session-1:cue-1',
  title: 'Hazard: Scree',
  body: 'Take care.',
  pattern: 'urgent',
};

async function postNotification(overrides = {}) {
  await createNotifier().post({ ...REQUEST, ...overrides });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('Android channels', () => {
  test('have a distinct id and vibration for each pattern', async () => {
    await createNotificationChannels();
    const { calls } = Notifications.setNotificationChannelAsync.mock;
    expect(new Set(calls.map(([id]) => id)).size).toBe(ALERT_PATTERNS.length);
    expect(new Set(calls.map(([, channel]) => channel.vibrationPattern.join())).size).toBe(
      ALERT_PATTERNS.length,
    );
  });

  test('are created with high importance before a cue is posted on them', async () => {
    const { trigger } = await postNotification();
    const { setNotificationChannelAsync: setChannel, scheduleNotificationAsync: schedule } =
      Notifications;
    expect(setChannel).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      }),
    );
    expect(setChannel.mock.invocationCallOrder[0]).toBeLessThan(
      schedule.mock.invocationCallOrder[0],
    );
  });

  test('are not created on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await postNotification();
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('post', () => {
  test('is immediate, time-sensitive and clearable, under the given id', async () => {
    expect(await postNotification()).toEqual({
      identifier: REQUEST.id,
      content: {
        title: REQUEST.title,
        body: REQUEST.body,
        sound: true,
        interruptionLevel: 'timeSensitive',
        vibrate: expect.any(Array),
      },
      trigger: { channelId: 'urgent-v1' },
    });
  });

  test('has no sound for a notice, which respects Focus', async () => {
    const { content } = await postNotification({ pattern: 'notice' });
    expect(content).toMatchObject({ sound: false, interruptionLevel: 'active' });
  });

  test('uses a time interval trigger on the same channel for a delay', async () => {
    const { trigger } = await postNotification({ delayS: 10 });
    expect(trigger).toEqual({ type: 'timeInterval', seconds: 10, channelId: 'urgent-v1' });
  });
});

test('presents notifications with sound in the foreground', async () => {
  createNotifier();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('lists the ids of presented notifications', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'cue-1' } },
  ]);
  expect(await createNotifier().getPresentedIds()).toEqual(['cue-1']);
});

test('clears scheduled as well as presented notifications', async () => {
  await createNotifier().clearAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
