import { MutationCache, QueryClient } from '@tanstack/react-query';

import { i18n } from '@/src/i18n';
import { dismissToast, showToast } from '@/src/store/toastStore';

declare module '@tanstack/react-query' {
  interface Register {
    /** `errorMessage` replaces the default error toast; null suppresses it. */
    mutationMeta: { errorMessage?: string | null };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // All data is local; the default network mode would pause it while the device is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      // A retry makes the previous failure's message obsolete.
      onMutate: dismissToast,
      onError(_error, _variables, _context, mutation) {
        const { errorMessage = i18n.t('common.saveFailed') } = mutation.meta ?? {};
        if (errorMessage !== null) showToast('error', errorMessage);
      },
    }),
  });
}
