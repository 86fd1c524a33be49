import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/src/services/wakeLock';

const TAG = 'guidance';

export const wakeLock: WakeLock = {
  async acquire() {
    // Android flags the window only for the first tag held, so a recreated activity needs a reset.
    await deactivateKeepAwake(TAG);
    await activateKeepAwakeAsync(TAG);
  },
  release: () => deactivateKeepAwake(TAG),
};
