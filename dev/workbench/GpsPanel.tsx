import type { DevEnvironment } from '../environment';

// SCAFFOLD
export function GpsPanel(_props: DevEnvironment) {
  return null;
}
