import type { PermissionKind, PermissionState, PermissionStatus } from '@/src/services/permissions';

export type ReadinessCheck =
  | { readonly name: PermissionKind; readonly status: PermissionStatus }
  | {
      readonly name: 'preciseLocation' | 'locationServices';
      readonly status: 'granted' | 'denied';
    };

/** A check is omitted while one that it depends on fails, since it would only repeat that failure. */
export function listReadinessChecks(state: PermissionState): ReadinessCheck[] {
  const checkPermission = (name: PermissionKind) => ({ name, status: state[name] });
  const notifications = checkPermission('notifications');

  if (!state.isLocationEnabled)
    return [{ name: 'locationServices', status: 'denied' }, notifications];
  if (state.foregroundLocation !== 'granted')
    return [checkPermission('foregroundLocation'), notifications];
  return [
    checkPermission('foregroundLocation'),
    checkPermission('backgroundLocation'),
    { name: 'preciseLocation', status: state.isLocationPrecise ? 'granted' : 'denied' },
    { name: 'locationServices', status: 'granted' },
    notifications,
  ];
}

/** Whether guidance cannot run at all while `check` fails. */
export function isRequiredCheck({ name }: ReadinessCheck): boolean {
  return name !== 'backgroundLocation' && name !== 'notifications';
}

export function canTrackLocation(state: PermissionState): boolean {
  return listReadinessChecks(state)
    .filter(isRequiredCheck)
    .every(({ status }) => status === 'granted');
}
