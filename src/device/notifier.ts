import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/src/i18n';
import { ALERT_PATTERNS, type AlertPattern, type Notifier } from '@/src/services/alerts';

import { VIBRATION_PATTERNS } from './vibrationPatterns';

const CHANNEL_VERSION = 1;

const getChannelId = (pattern: AlertPattern) => `${pattern}-v${CHANNEL_VERSION}`;

/** Idempotent, so it also runs before each post: a background launch has no set-up step. */
async function createChannel(pattern: AlertPattern): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(getChannelId(pattern), {
    name: i18n.t(`alerts.channel.${pattern}`),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERNS[pattern],
    showBadge: false,
    ...(pattern === 'notice' && {
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
    }),
  });
}

/** Android 13 and later may not show the permission prompt until a channel exists. */
export async function createNotificationChannels(): Promise<void> {
  await Promise.all(ALERT_PATTERNS.map(createChannel));
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // On Android, false would also suppress the vibration and the heads-up banner.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async post({ id, title, body, pattern, delayS }) {
      await createChannel(pattern);
      const channelId = getChannelId(pattern);
      const isQuiet = pattern === 'notice';
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          // iOS vibrates only for a notification that has a sound.
          sound: !isQuiet,
          interruptionLevel: isQuiet ? 'active' : 'timeSensitive',
          // Android 7 has no channels, and reads the pattern from the content.
          vibrate: VIBRATION_PATTERNS[pattern],
        },
        trigger: delayS
          ? {
              type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
              seconds: delayS,
              channelId,
            }
          : { channelId },
      });
    },

    async getPresentedIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },

    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
