import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { i18n } from '@/src/i18n';

import { useRuntime } from './useRuntime';
import { useSingleFlightMutation } from './useSingleFlightMutation';

const HISTORY_KEY = ['history'];

export function useHistory() {
  const { historyStore } = useRuntime().guidance;
  const queryClient = useQueryClient();

  useEffect(
    () => historyStore.subscribe(() => queryClient.invalidateQueries({ queryKey: HISTORY_KEY })),
    [historyStore, queryClient],
  );

  // Changes are observed only while mounted, so nothing may stay cached after that.
  return useQuery({ queryKey: HISTORY_KEY, queryFn: () => historyStore.list(), gcTime: 0 });
}

export function useDeleteHistoryEntries() {
  const { historyStore } = useRuntime().guidance;
  return useSingleFlightMutation({
    mutationFn: (entryIds: readonly string[]) => Promise.all(entryIds.map(historyStore.delete)),
    meta: { errorMessage: i18n.t('history.deleteFailed') },
  });
}
