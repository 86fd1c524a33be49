import { type AlertChannel, deliverAlert } from '@/src/plan/delivery/deliverAlert';
import type { UnitSystem } from '@/src/plan/settings';
import type { AlertServices } from '@/src/services/alerts';

import { composeAlert } from './composeAlert';
import type { ActiveSession, Announcement } from './session';

function getSubjectId(announcement: Announcement): string {
  if ('cueId' in announcement) return announcement.cueId;
  if ('cueIds' in announcement) return announcement.cueIds[0];
  return String(announcement.timeMs);
}

/**
 * Delivers the session's outbox in order, and resolves to the channels that failed. Notification
 * ids are deterministic, so an alert that a killed process already posted is skipped.
 */
export async function deliverOutbox(
  services: AlertServices,
  active: ActiveSession,
  units: UnitSystem,
): Promise<AlertChannel[]> {
  const { id: sessionId, outbox, isSilent } = active.session;
  if (isSilent) return [];

  const presentedIds = new Set(await services.notifier.getPresentedIds().catch(() => []));
  const failedChannels: AlertChannel[] = [];
  for (const announcement of outbox) {
    const notificationId = `${sessionId}:${announcement.type}:${getSubjectId(announcement)}`;
    if (presentedIds.has(notificationId)) continue;
    const alert = composeAlert(active, announcement, units);
    if (alert) failedChannels.push(...(await deliverAlert(services, notificationId, alert)));
  }
  return [...new Set(failedChannels)];
}
