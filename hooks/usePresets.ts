import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createPresetStore } from '@/src/storage/presetStore';

import { useServices } from './useRuntime';

const PRESETS_KEY = ['presets'];

function usePresetStore() {
  return createPresetStore(useServices().keyValueStore);
}

function usePresetMutation<Input>(mutationFn: (input: Input) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PRESETS_KEY }),
  });
}

export function useOwnPresets() {
  return useQuery({ queryKey: PRESETS_KEY, queryFn: usePresetStore().list });
}

export function useSavePreset() {
  return usePresetMutation(usePresetStore().save);
}

export function useDeletePreset() {
  return usePresetMutation(usePresetStore().delete);
}
