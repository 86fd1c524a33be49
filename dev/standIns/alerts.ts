import type { Services } from '@/src/services';
import type { Clock } from '@/src/services/clock';
import type { Permissions } from '@/src/services/permissions';

// SCAFFOLD
export function createAlertStandIns(_clock: Clock, _permissions: Permissions) {
  return {} as Pick<Services, 'notifier' | 'haptics' | 'speaker'>;
}
