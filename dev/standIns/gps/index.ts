import type { Runtime } from '@/src/runtime';
import type { Services } from '@/src/services';
import type { Permissions } from '@/src/services/permissions';

import type { VirtualClock } from '../virtualClock';

export type GpsSimulator = Pick<Services, 'locationSource'>;

// SCAFFOLD
export function createGpsSimulator(_clock: VirtualClock, _permissions: Permissions) {
  return {} as GpsSimulator;
}

export function connectGpsSimulator(_gps: GpsSimulator, _runtime: Runtime): void {}
