import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { HistoryDirection } from '@/src/plan/cueHistory';

import { useRuntime } from './useRuntime';

export function useCueHistory(planId: string) {
  const { cueHistory } = useRuntime();
  const stacks = useStore(cueHistory.stacksByPlanId, (state) => state[planId]);
  const { mutate } = useMutation({
    mutationFn: (direction: HistoryDirection) => cueHistory.restoreSnapshot(planId, direction),
  });

  return {
    canUndo: Boolean(stacks?.undo.length),
    canRedo: Boolean(stacks?.redo.length),
    undoEdit: () => mutate('undo'),
    redoEdit: () => mutate('redo'),
  };
}
