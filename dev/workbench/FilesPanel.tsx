import type { DevEnvironment } from '../environment';

// SCAFFOLD
export function FilesPanel(_props: DevEnvironment) {
  return null;
}
