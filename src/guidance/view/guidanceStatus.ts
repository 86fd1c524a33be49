import type { Session } from '../session/session';

import type { GpsSignal } from './gpsSignal';

export type GuidanceStatus =
  'paused' | 'waiting_for_gps' | 'weak_gps' | 'before_start' | 'off_course' | 'on_course';

/** The one status that the screen shows. Without a good signal, the engine's status is stale. */
export function getGuidanceStatus(
  { isPaused, engine }: Session,
  signal: GpsSignal,
): GuidanceStatus {
  if (isPaused) return 'paused';
  if (signal.quality === 'weak') return 'weak_gps';
  if (signal.quality === 'none') return 'waiting_for_gps';

  switch (engine.status.type) {
    case 'waiting':
      return 'waiting_for_gps';
    case 'before_start':
      return 'before_start';
    case 'off_route_before_joining':
    case 'off_course':
      return 'off_course';
    case 'on_course':
    case 'finished':
      return 'on_course';
  }
}
