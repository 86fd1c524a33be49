import type { Services } from '@/src/services';
import type { Clock } from '@/src/services/clock';

import type { GpsSimulator } from '../gps';

// SCAFFOLD
export function createWatchSimulator(_clock: Clock, _gps: GpsSimulator) {
  return {} as Pick<Services, 'watchLink'>;
}
