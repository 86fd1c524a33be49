import { navigationRef } from '@/app/navigation/routes';
import { createRuntime } from '@/src/runtime';

import { createStandIns } from './standIns';
import { connectGpsSimulator } from './standIns/gps';

export type DevEnvironment = ReturnType<typeof createDevEnvironment>;

declare global {
  interface Window {
    /** Lets browser tests and benchmarks drive the stand-ins. */
    cueline: DevEnvironment;
  }
}

export function createDevEnvironment() {
  const { services, standIns } = createStandIns();
  const runtime = createRuntime(services);
  connectGpsSimulator(standIns.gps, runtime);
  return { runtime, standIns, navigationRef };
}
