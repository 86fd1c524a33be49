import type { DevEnvironment } from '../environment';

// SCAFFOLD
export function PermissionsPanel(_props: DevEnvironment) {
  return null;
}
