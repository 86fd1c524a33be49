import type { AlertPattern, AlertServices } from '@/src/services/alerts';

export interface AlertContent {
  readonly notification: { readonly title: string; readonly body: string };
  /** Null when the alert is not spoken. */
  readonly speech: string | null;
  readonly pattern: AlertPattern;
}

const ALERT_CHANNELS = ['notification', 'haptics', 'speech'] as const;
export type AlertChannel = (typeof ALERT_CHANNELS)[number];

/** Sends `alert` on all channels independently. Never rejects: resolves to the failed channels. */
export async function deliverAlert(
  { notifier, haptics, speaker }: AlertServices,
  notificationId: string,
  { notification, speech, pattern }: AlertContent,
): Promise<AlertChannel[]> {
  const senders = {
    notification: async () => notifier.post({ id: notificationId, ...notification, pattern }),
    haptics: async () => haptics.play(pattern),
    speech: async () => (speech === null ? undefined : speaker.speak(speech)),
  };
  const results = await Promise.allSettled(ALERT_CHANNELS.map((channel) => senders[channel]()));
  return ALERT_CHANNELS.filter((_, index) => results[index].status === 'rejected');
}
