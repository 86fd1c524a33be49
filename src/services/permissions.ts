import type { Unsubscribe } from './subscription';

export type PermissionKind = 'foregroundLocation' | 'backgroundLocation' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionState extends Readonly<Record<PermissionKind, PermissionStatus>> {
  /** False when the user granted approximate location only. */
  readonly isLocationPrecise: boolean;
  /** The system-wide location services switch. */
  readonly isLocationEnabled: boolean;
}

export interface Permissions {
  getState(): Promise<PermissionState>;
  /** Shows the system prompt if the platform still allows it. */
  request(kind: PermissionKind): Promise<void>;
  openSettings(): Promise<void>;
  /** Opens the page with the location services switch, or the nearest one that is allowed. */
  openLocationSettings(): Promise<void>;
  /** Calls `listener` whenever the state may have changed, such as on return from Settings. */
  subscribe(listener: () => void): Unsubscribe;
}
