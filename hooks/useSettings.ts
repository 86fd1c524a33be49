import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Settings } from '@/src/plan/settings';
import { createFormatter, type Formatter } from '@/src/plan/units/format';

import { useRuntime } from './useRuntime';

const FORMATTERS = { metric: createFormatter('metric'), imperial: createFormatter('imperial') };

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore.state);
}

export function useUpdateSettings() {
  return useMutation({ mutationFn: useRuntime().settingsStore.update });
}

export function useFormatter(): Formatter {
  return FORMATTERS[useSettings().units];
}
