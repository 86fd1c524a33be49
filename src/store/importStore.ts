import { createStore } from 'zustand/vanilla';

import type { IncomingFile } from '@/src/services/documents';

/** Hands a file to the Import screen, since navigation parameters must be serializable. */
export const importStore = createStore<{ pendingFile: IncomingFile | null }>(() => ({
  pendingFile: null,
}));
