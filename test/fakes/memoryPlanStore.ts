import { createPlanStore } from '@/src/storage/planStore';

import { createMemoryFileStore, createMemoryKeyValueStore } from './memoryStorage';

export function createMemoryPlanStore(keyValueStore = createMemoryKeyValueStore()) {
  return createPlanStore(keyValueStore, createMemoryFileStore());
}
