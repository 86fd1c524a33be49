import type { Services } from '@/src/services';

// SCAFFOLD
export function createPermissionStandIns() {
  return {} as Pick<Services, 'permissions' | 'wakeLock'>;
}
