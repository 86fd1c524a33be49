import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { restoreRuntime } from '@/src/runtime';

import { useRuntime } from './useRuntime';

/** Succeeds once the stored state and the icon font are loaded. */
export function useStartup() {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['startup'],
    staleTime: 'static',
    async queryFn() {
      await Promise.all([restoreRuntime(runtime), loadAsync(Ionicons.font)]);
      // Orphaned files only use space, so cleanup neither delays nor fails the launch.
      void Promise.allSettled([
        runtime.services.planStore.deleteOrphanedFiles(),
        runtime.services.exporter.deleteAllExports(),
      ]);
      return true;
    },
  });
}
