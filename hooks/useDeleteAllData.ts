import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAllData } from '@/src/deleteAllData';
import { showToast } from '@/src/store/toastStore';

import { useRuntime } from './useRuntime';

export function useDeleteAllData() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAllData(runtime),
    meta: { errorMessage: t('settings.deleteAll.failed') },
    onSuccess: () => showToast('success', t('settings.deleteAll.done')),
    // Resetting the static start-up query would unmount the whole app.
    onSettled: () => queryClient.resetQueries({ predicate: (query) => !query.isStatic() }),
  });
}
