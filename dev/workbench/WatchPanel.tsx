import type { DevEnvironment } from '../environment';

// SCAFFOLD
export function WatchPanel(_props: DevEnvironment) {
  return null;
}
