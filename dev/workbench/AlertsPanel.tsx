import type { DevEnvironment } from '../environment';

// SCAFFOLD
export function AlertsPanel(_props: DevEnvironment) {
  return null;
}
