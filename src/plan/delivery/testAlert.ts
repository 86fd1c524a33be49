import type { Services } from '@/src/services';
import type { AlertServices } from '@/src/services/alerts';

import { type AlertContent, deliverAlert } from './deliverAlert';

export const TEST_ALERT_DELAY_S = 10;
/** A timer that fires later than this was suspended with the app, and its alert is stale. */
const MAX_TIMER_LATENESS_MS = 5000;

type TestAlertServices = AlertServices & Pick<Services, 'clock' | 'createId' | 'permissions'>;
type TestAlertOutcome = 'sent' | 'scheduled' | 'permission_denied';

async function scheduleAlert(services: TestAlertServices, alert: AlertContent): Promise<void> {
  const { clock, createId, notifier, haptics, speaker } = services;
  const { notification, speech, pattern } = alert;
  // Only the system can deliver while the app is suspended, and only the notification.
  await notifier.post({ id: createId(), ...notification, pattern, delayS: TEST_ALERT_DELAY_S });

  const delayMs = TEST_ALERT_DELAY_S * 1000;
  const expiryMs = clock.getNowMs() + delayMs + MAX_TIMER_LATENESS_MS;
  clock.startTimer(delayMs, () => {
    if (clock.getNowMs() > expiryMs) return;
    void Promise.allSettled([haptics.play(pattern), speech !== null && speaker.speak(speech)]);
  });
}

/** Asks for the notification permission if necessary. Rejects if a channel fails. */
export async function sendTestAlert(
  services: TestAlertServices,
  alert: AlertContent,
  timing: 'now' | 'delayed',
): Promise<TestAlertOutcome> {
  await services.permissions.request('notifications');
  const isPermitted = (await services.permissions.getState()).notifications === 'granted';

  if (timing === 'delayed') {
    if (!isPermitted) return 'permission_denied';
    await scheduleAlert(services, alert);
    return 'scheduled';
  }

  // Haptics and speech need no permission, so they are tested in any case.
  const failedChannels = await deliverAlert(services, services.createId(), alert);
  if (!isPermitted) return 'permission_denied';
  if (failedChannels.length > 0) throw new Error(`Alert channels failed: ${failedChannels.join()}`);
  return 'sent';
}
